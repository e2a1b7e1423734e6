import { createAccountFunctions } from './accounts/index.js';
import { createAuditFunctions } from './audit/index.js';
import { createCallFunctions } from './calls/index.js';
import { createExportFunctions } from './export/index.js';
import { createFlagFunctions } from './flags/index.js';
import { createLibraryFunctions } from './library/index.js';
import { createMediaFunctions } from './media/index.js';
import { createMessageFunctions } from './messages/index.js';
import { createNotificationFunctions } from './notifications/index.js';
import { createParticipantFunctions } from './participants/index.js';
import { createPlanFunctions } from './plans/index.js';
import { createSettingsFunctions } from './settings/index.js';
import { createStaffFunctions } from './staff/index.js';

/** Returns every Cloud Function by name. The entry point supplies `dependencies`, which each handler receives. */
export const createFunctions = (dependencies) => ({
  ...createAccountFunctions(dependencies),
  ...createAuditFunctions(dependencies),
  ...createCallFunctions(dependencies),
  ...createExportFunctions(dependencies),
  ...createFlagFunctions(dependencies),
  ...createLibraryFunctions(dependencies),
  ...createMediaFunctions(dependencies),
  ...createMessageFunctions(dependencies),
  ...createNotificationFunctions(dependencies),
  ...createParticipantFunctions(dependencies),
  ...createPlanFunctions(dependencies),
  ...createSettingsFunctions(dependencies),
  ...createStaffFunctions(dependencies),
});
