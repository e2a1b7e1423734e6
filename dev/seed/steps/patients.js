import { enrolPatient } from '../../../functions/src/participants/enrol-patient.js';
import { linkFamilyMember } from '../../../functions/src/participants/link-family-member.js';
import { setDevPassword } from '../set-dev-password.js';

const ENROLMENT_DAY = -7;

export async function seedPatients(context, { adminId, patients }) {
  for (const patient of patients) {
    const getAdminContext = (time) => ({
      ...context,
      callerId: adminId,
      now: patient.getPastInstant(ENROLMENT_DAY, time),
    });

    await enrolPatient(getAdminContext('10:15'), patient);
    await setDevPassword(context, patient);

    for (const familyMember of patient.family) {
      await linkFamilyMember(getAdminContext('10:25'), { ...familyMember, patientId: patient.patientId });
      await setDevPassword(context, familyMember);
    }
  }
}
