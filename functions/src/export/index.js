import { EXPORT_TIMEOUT_SEC } from '@bendwell/domain/study-export';

import { createCallable, createSchedule } from '../shared/cloud-functions.js';
import { exportStudy, removeExpiredExports } from './export-study.js';

export const createExportFunctions = (dependencies) => ({
  exportStudy: createCallable(dependencies, exportStudy, { concurrency: 1, timeoutSeconds: EXPORT_TIMEOUT_SEC }),
  removeExpiredExports: createSchedule(dependencies, '30 * * * *', removeExpiredExports),
});
