import { setPatientStatus } from '../../../functions/src/participants/set-patient-status.js';

export async function seedStatuses(context, { adminId, patients }) {
  for (const { exit, getPastInstant, lastDay, patientId } of patients.filter((patient) => patient.exit)) {
    const now = getPastInstant(lastDay + 1, '11:00');

    await setPatientStatus({ ...context, callerId: adminId, now }, { ...exit, patientId });
  }
}
