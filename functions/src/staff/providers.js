import { createRefusal } from '../shared/refusals.js';
import { createNotFoundRefusal } from '../shared/require-document.js';

export async function readProvider(transaction, userId) {
  const user = await transaction.readDocument(`users/${userId}`);

  if (user?.role !== 'provider') {
    throw createNotFoundRefusal(`User ${userId} is not a provider.`);
  }

  return user;
}

/** Every admin is active, because deactivation clears isAdmin. */
export const readAdmins = (transaction) =>
  transaction.readDocuments({ collection: 'users', where: [['isAdmin', '==', true]] });

export const readAssignedPatients = (transaction, userId) =>
  transaction.readDocuments({ collection: 'patients', where: [['providerUserIds', 'array-contains', userId]] });

export async function requireOtherAdmin(transaction, userId) {
  const admins = await readAdmins(transaction);

  if (admins.every((admin) => admin.id === userId)) {
    throw createRefusal('failed-precondition', `User ${userId} is the last admin.`, 'admin.lastAdmin');
  }
}
