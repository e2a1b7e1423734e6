import { getMemberUserIds } from '@bendwell/domain/patients';

import { createRefusal } from '../shared/refusals.js';
import { buildCancellation, isConsultationOpen } from './consultations.js';

const ID_LIST_FIELDS_BY_ROLE = { family: 'familyUserIds', provider: 'providerUserIds' };

export const listMembers = (patient) => getMemberUserIds(patient).map((id) => ({ ...patient.membersByUserId[id], id }));

/** Returns the patient document's copies of its members' ids and names. */
export function buildMemberFields(members) {
  const listUserIds = (role) => members.filter((member) => member.role === role).map((member) => member.id);

  return {
    providerUserIds: listUserIds('provider'),
    familyUserIds: listUserIds('family'),
    membersByUserId: Object.fromEntries(
      members.map(({ displayName, id, jobTitle, role }) => [id, { displayName, role, jobTitle }]),
    ),
  };
}

export const replaceMember = (patient, user) =>
  buildMemberFields(listMembers(patient).map((member) => (member.id === user.id ? user : member)));

/** Returns the patients to whom a family member is linked, or a provider is assigned. */
export const readMemberPatients = (transaction, { id, role }) =>
  transaction.readDocuments({ collection: 'patients', where: [[ID_LIST_FIELDS_BY_ROLE[role], 'array-contains', id]] });

export const readActiveProviders = (transaction, userIds) =>
  Promise.all(
    userIds.map(async (userId) => {
      const user = await transaction.readDocument(`users/${userId}`);

      if (user?.role !== 'provider' || !user.isActive) {
        const message = `User ${userId} is not an active provider.`;

        throw createRefusal('failed-precondition', message, 'admin.providerUnavailable');
      }

      return user;
    }),
  );

/** Rewrites every copy of a patient's member list, and cancels the open calls of a provider who is no longer on it. */
export function writeMembers({ callerId, now, transaction }, { consultations, members, patientId }) {
  const memberFields = buildMemberFields(members);
  const memberUserIds = members.map((member) => member.id);

  transaction.updateDocument(`patients/${patientId}`, memberFields);
  transaction.updateDocument(`patientSummaries/${patientId}`, { providerUserIds: memberFields.providerUserIds });

  for (const consultation of consultations) {
    const hasLostProvider = consultation.providerUserId && !memberUserIds.includes(consultation.providerUserId);
    const cancellation =
      hasLostProvider && isConsultationOpen(consultation) ? buildCancellation({ callerId, now }) : {};

    transaction.updateDocument(`consultations/${consultation.id}`, { ...cancellation, memberUserIds });
  }
}
