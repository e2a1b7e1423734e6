import { enrolPatientSchema } from '@bendwell/domain/participants';

import { createAccount, createIdRefusal } from '../accounts/create-account.js';
import { buildEmptySummary } from '../flags/patient-summary.js';
import { parseInput } from '../shared/parse-input.js';
import { buildMemberFields, readActiveProviders } from './members.js';
import { requireAvailableStudyId } from './study-ids.js';

export const buildPatient = ({ knee, studyId, surgeryDate, timeZone }, user, otherMembers) => ({
  userId: user.id,
  displayName: user.displayName,
  studyId,
  surgeryDate,
  knee,
  timeZone,
  status: 'active',
  statusChangedAt: user.createdAt,
  enrolledAt: user.createdAt,
  ...buildMemberFields([user, ...otherMembers]),
});

async function addPatient(transaction, user, enrolment) {
  const { patientId, providerUserIds, studyId } = enrolment;

  if (await transaction.readDocument(`patients/${patientId}`)) {
    throw createIdRefusal(patientId);
  }

  const providers = await readActiveProviders(transaction, providerUserIds);

  await requireAvailableStudyId(transaction, studyId, patientId);

  transaction.writeDocument(`studyIds/${studyId}`, { patientId });
  transaction.writeDocument(`patientSummaries/${patientId}`, buildEmptySummary(providerUserIds));
  transaction.writeDocument(`patients/${patientId}`, buildPatient(enrolment, user, providers));
}

export async function enrolPatient(context, input) {
  const enrolment = parseInput(enrolPatientSchema, input);

  return createAccount(context, {
    account: { ...enrolment, role: 'patient' },
    action: 'patientEnrolled',
    addRelatedDocuments: (transaction, user) => addPatient(transaction, user, enrolment),
  });
}
