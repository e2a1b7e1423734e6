import { randomUUID } from 'node:crypto';

import { buildUser } from '../../functions/src/accounts/create-account';
import { buildEmptySummary } from '../../functions/src/flags/patient-summary';
import { buildPatient } from '../../functions/src/participants/enrol-patient';
import { buildEnrolment, createEmail } from './create-study';

const buildMember = (account) => buildUser({ userId: randomUUID(), email: createEmail(), ...account }, Date.now());

/** As createCareTeam, in one write and without Auth accounts, for a handler that reads only documents. */
export async function writeCareTeam(database, { enrolledAt = Date.now(), ...fields } = {}) {
  const enrolment = buildEnrolment(fields);
  const { patientId } = enrolment;
  const patient = buildUser({ ...enrolment, role: 'patient' }, enrolledAt);
  const family = buildMember({ role: 'family', displayName: 'Helen Ellison', patientId });
  const provider = buildMember({ role: 'provider', displayName: 'Priya Nair', jobTitle: 'Physiotherapist' });
  const admin = buildMember({ role: 'provider', displayName: 'Tom Okafor', jobTitle: 'Nurse', isAdmin: true });

  await database.runTransaction(async (transaction) => {
    transaction.writeDocument(`patients/${patientId}`, buildPatient(enrolment, patient, [family, provider]));
    transaction.writeDocument(`patientSummaries/${patientId}`, buildEmptySummary([provider.id]));

    for (const user of [patient, family, provider, admin]) {
      transaction.writeDocument(`users/${user.id}`, { ...user, mustChangePassword: false });
    }
  });

  return { patientId, patient, family, provider, admin };
}
