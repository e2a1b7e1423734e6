import { buildCallTimes } from '@bendwell/domain/consultations';
import { randomUUID } from 'node:crypto';

import { createDevDependencies } from '../../dev/functions/dev-dependencies.js';

const { auth, database } = createDevDependencies();

async function createUser(role) {
  // The prefix fixes the order of ids, and so who sends each offer: family, then patient, then provider.
  const user = { id: `${role}-${randomUUID()}`, email: `${randomUUID()}@example.test`, password: randomUUID() };

  await auth.createUser({ uid: user.id, email: user.email, password: user.password });
  await auth.setCustomUserClaims(user.id, { role });
  await database.writeDocument(`users/${user.id}`, { isActive: true, role });

  return user;
}

/** Stores a call that starts now. Returns { roomName, users }: a patient, a relative and a provider. */
export async function createCall() {
  const users = await Promise.all(['patient', 'family', 'provider'].map(createUser));
  const memberUserIds = users.map(({ id }) => id);
  const [userId, familyUserId, providerUserId] = memberUserIds;
  const patientId = randomUUID();
  const roomName = randomUUID();

  await database.writeDocument(`patients/${patientId}`, {
    userId,
    familyUserIds: [familyUserId],
    providerUserIds: [providerUserId],
  });
  await database.writeDocument(`consultations/${roomName}`, {
    ...buildCallTimes(Date.now(), 30),
    memberUserIds,
    patientId,
    providerUserId,
    status: 'scheduled',
  });

  return { roomName, users };
}
