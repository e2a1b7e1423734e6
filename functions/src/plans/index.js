import { createCallable } from '../shared/cloud-functions.js';
import { savePlan } from './save-plan.js';

export const createPlanFunctions = (dependencies) => ({
  savePlan: createCallable(dependencies, savePlan),
});
