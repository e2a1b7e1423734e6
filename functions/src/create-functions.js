import { createFlagFunctions } from './flags/index.js';
import { createPlanFunctions } from './plans/index.js';

/** Returns every Cloud Function by name. The entry point supplies `dependencies`, which each handler receives. */
export const createFunctions = (dependencies) => ({
  ...createFlagFunctions(dependencies),
  ...createPlanFunctions(dependencies),
});
