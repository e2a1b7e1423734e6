import { createRefusal } from '../shared/refusals.js';

/** Every admin is active, because deactivation clears isAdmin. */
export const readAdmins = (transaction) =>
  transaction.readDocuments({ collection: 'users', where: [['isAdmin', '==', true]] });

export async function requireOtherAdmin(transaction, userId) {
  const admins = await readAdmins(transaction);

  if (admins.every((admin) => admin.id === userId)) {
    throw createRefusal('failed-precondition', `User ${userId} is the last admin.`, 'admin.lastAdmin');
  }
}
