import { findChanges } from '../audit/changes.js';
import { writeAuditEvent } from '../audit/write-audit-event.js';
import { requireAdmin } from '../shared/authorization.js';
import { createRefusal } from '../shared/refusals.js';
import { findAuthUser, issueCredentials, requireAvailableEmail } from './credentials.js';

const getCreationEventId = (userId) => `account-${userId}`;

export const createIdRefusal = (id) =>
  createRefusal('already-exists', `Id ${id} was used by a different request.`, 'admin.alreadyCreated');

export const buildUser = (
  { displayName, email, isAdmin = false, jobTitle = null, patientId = null, role, userId },
  now,
) => ({
  id: userId,
  authSubject: userId,
  role,
  isAdmin,
  isActive: true,
  mustChangePassword: true,
  sessionsRevokedAt: null,
  displayName,
  email,
  jobTitle,
  patientId,
  createdAt: now,
});

const getAuditedValues = ({ patientId, userId, ...values }) => values;

// A retry replaces the password, so it must repeat the same admin's request for an account that nobody has used.
async function requireRetry(transaction, { account, actor, storedUser }) {
  const event = await transaction.readDocument(`auditEvents/${getCreationEventId(storedUser.id)}`);
  const isSameRequest = event.actorId === actor.id && !findChanges(event.newValues, getAuditedValues(account));

  if (!isSameRequest || !storedUser.mustChangePassword) {
    throw createIdRefusal(storedUser.id);
  }
}

/** Writes a user document and its audit event. addRelatedDocuments(transaction, user) runs before either write. */
export async function writeNewUser({ auth, now, transaction }, { account, action, actor, addRelatedDocuments }) {
  const user = buildUser(account, now);

  if (await findAuthUser(auth, { uid: user.id })) {
    throw createIdRefusal(user.id);
  }

  await requireAvailableEmail({ auth, transaction }, user);
  await addRelatedDocuments?.(transaction, user);

  transaction.writeDocument(`users/${user.id}`, user);
  writeAuditEvent(transaction, {
    id: getCreationEventId(user.id),
    action,
    actor,
    subject: user,
    changes: { newValues: getAuditedValues(account) },
    createdAt: now,
  });

  return user;
}

/**
 * Creates request.account for an admin caller, and returns { temporaryPassword }.
 * Documents come first, so a refused request leaves no Auth account, and a retry completes an interrupted one.
 */
export async function createAccount({ auth, callerId, database, now }, request) {
  const user = await database.runTransaction(async (transaction) => {
    const actor = await requireAdmin(transaction, callerId);
    const storedUser = await transaction.readDocument(`users/${request.account.userId}`);

    if (!storedUser) {
      return writeNewUser({ auth, now, transaction }, { ...request, actor });
    }

    await requireRetry(transaction, { account: request.account, actor, storedUser });
    return storedUser;
  });

  return issueCredentials(auth, user);
}
