// An item is an exercise or a resource. Its `type` is
// { collection, schema, nameField, fileFields, actions, getServerFields({ actor, fields, now, storedItem }) }.
import { saveRequestSchema } from '@bendwell/domain/library';
import { warn } from 'firebase-functions/logger';

import { findChanges } from '../audit/changes.js';
import { writeAuditEvent } from '../audit/write-audit-event.js';
import { getObjectSize, removeObject } from '../media/object-store.js';
import { parseInput } from '../shared/parse-input.js';
import { createRefusal } from '../shared/refusals.js';

const listFileKeys = (type, item) => type.fileFields.flatMap((fieldName) => item?.[fieldName] ?? []);

/** Returns the file keys that `item` has and otherItem lacks. Either may be null. */
const subtractFileKeys = (type, item, otherItem) =>
  listFileKeys(type, item).filter((key) => !listFileKeys(type, otherItem).includes(key));

async function requireOwnStoredFile(urlSigner, itemPath, key) {
  if (!key.startsWith(`${itemPath}/`)) {
    throw createRefusal('invalid-argument', `Key ${key} does not belong to ${itemPath}.`, 'common.invalidInput');
  }

  if ((await getObjectSize(urlSigner, key)) === null) {
    throw createRefusal('failed-precondition', `The object store has no object at key ${key}.`, 'library.fileMissing');
  }
}

function requireCurrentRevision({ id, updatedAt }, baseUpdatedAt) {
  if (updatedAt !== baseUpdatedAt) {
    const message = `Item ${id} has updatedAt ${updatedAt}, not baseUpdatedAt ${baseUpdatedAt}.`;

    throw createRefusal('failed-precondition', message, 'library.editConflict', { updatedAt });
  }
}

// The save has been committed, so a failed removal must not be reported as a failed save.
const removeReplacedFile = (urlSigner, key) =>
  removeObject(urlSigner, key).catch((error) => warn(`Replaced object ${key} was not removed: ${error.message}`));

/** Writes the item and its audit event. */
export function writeItem(transaction, type, { action, actor, changes, item, now }) {
  const subject = { id: item.id, displayName: item[type.nameField] };

  transaction.writeDocument(`${type.collection}/${item.id}`, { ...item, updatedAt: now });
  writeAuditEvent(transaction, { action, actor, changes, createdAt: now, subject });
}

/**
 * Creates or edits an item, then removes the files that it no longer uses. A repeated request changes nothing.
 * authorize(transaction, callerId) returns the actor of the audit event, or throws a refusal.
 */
export async function storeItem({ callerId, database, now, urlSigner }, { authorize, input, type }) {
  const { baseUpdatedAt, id } = parseInput(saveRequestSchema, input);
  const fields = parseInput(type.schema, input);
  const itemPath = `${type.collection}/${id}`;

  const replacedKeys = await database.runTransaction(async (transaction) => {
    const actor = await authorize(transaction, callerId);
    const storedItem = await transaction.readDocument(itemPath);
    const changes = storedItem && findChanges(storedItem, fields);
    const item = { ...storedItem, ...fields, ...type.getServerFields({ actor, fields, now, storedItem }), id };

    if (storedItem && !changes) {
      return [];
    }

    if (storedItem) {
      requireCurrentRevision(storedItem, baseUpdatedAt);
    }

    for (const key of subtractFileKeys(type, item, storedItem)) {
      await requireOwnStoredFile(urlSigner, itemPath, key);
    }

    writeItem(transaction, type, { action: type.actions[storedItem ? 'update' : 'create'], actor, changes, item, now });

    return subtractFileKeys(type, storedItem, item);
  });

  await Promise.all(replacedKeys.map((key) => removeReplacedFile(urlSigner, key)));
}
