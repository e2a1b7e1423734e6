import { randomUUID } from 'node:crypto';

export const expectRefusal = (request, reason, values) =>
  expect(request).rejects.toMatchObject({ details: { reason, ...values } });

export const readAuditEvents = (database, action, subjectId) =>
  database.readDocuments({
    collection: 'auditEvents',
    where: [
      ['action', '==', action],
      ['subjectId', '==', subjectId],
    ],
  });

/** Stores a scheduled call for a care team, and returns its path. */
export async function writeConsultation(database, { family, patient, patientId, provider }, fields) {
  const path = `consultations/${randomUUID()}`;
  const memberUserIds = [patient.id, family.id, provider.id];

  await database.writeDocument(path, {
    patientId,
    memberUserIds,
    providerUserId: provider.id,
    status: 'scheduled',
    ...fields,
  });

  return path;
}

/** The Auth emulator signs in to its default project only, but its "hash" ends with the password in clear. */
export async function readEmulatorPassword(auth, userId) {
  const { users } = await auth.listUsers();

  return users.find((user) => user.uid === userId).passwordHash.split('password=')[1];
}
