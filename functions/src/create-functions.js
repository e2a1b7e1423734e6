import { createAccountFunctions } from './accounts/index.js';
import { createFlagFunctions } from './flags/index.js';
import { createMediaFunctions } from './media/index.js';
import { createParticipantFunctions } from './participants/index.js';
import { createPlanFunctions } from './plans/index.js';
import { createSettingsFunctions } from './settings/index.js';
import { createStaffFunctions } from './staff/index.js';

/** Returns every Cloud Function by name. The entry point supplies `dependencies`, which each handler receives. */
export const createFunctions = (dependencies) => ({
  ...createAccountFunctions(dependencies),
  ...createFlagFunctions(dependencies),
  ...createParticipantFunctions(dependencies),
  ...createMediaFunctions(dependencies),
  ...createPlanFunctions(dependencies),
  ...createSettingsFunctions(dependencies),
  ...createStaffFunctions(dependencies),
});
