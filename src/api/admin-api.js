import { EXPORT_TIMEOUT_SEC } from '@bendwell/domain/study-export';
import { SECOND_MS } from '@bendwell/domain/time';

import { AppError } from '@/errors/app-error';

const TIMEOUT_ERROR_CODES = ['functions/deadline-exceeded', 'timeout'];

export const ALL_PATIENTS_QUERY = { collection: 'patients' };
export const ALL_USERS_QUERY = { collection: 'users' };

const createCaller = (functionName) => (firebase, input) => firebase.callFunction(functionName, input);

export const addProvider = createCaller('addProvider');
export const assignProviders = createCaller('assignProviders');
export const enrolPatient = createCaller('enrolPatient');
export const issueTemporaryPassword = createCaller('issueTemporaryPassword');
export const linkFamilyMember = createCaller('linkFamilyMember');
export const saveStudySettings = createCaller('saveStudySettings');
export const setAdmin = createCaller('setAdmin');
export const setPatientStatus = createCaller('setPatientStatus');
export const setProviderActive = createCaller('setProviderActive');
export const unlinkFamilyMember = createCaller('unlinkFamilyMember');
export const updateFamilyMember = createCaller('updateFamilyMember');
export const updatePatient = createCaller('updatePatient');
export const updateProvider = createCaller('updateProvider');

/** Returns { key, patientCount } once the zip is in the media store. */
export async function exportStudy(firebase) {
  try {
    return await firebase.callFunction('exportStudy', {}, { timeoutMs: EXPORT_TIMEOUT_SEC * SECOND_MS });
  } catch (error) {
    throw TIMEOUT_ERROR_CODES.includes(error.code)
      ? new AppError('timeout', `exportStudy exceeded ${EXPORT_TIMEOUT_SEC} s`, { reason: 'admin.exportTimedOut' })
      : error;
  }
}
