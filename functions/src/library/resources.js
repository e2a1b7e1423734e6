import { resourceSchema, setResourcePublishedSchema } from '@bendwell/domain/resources';

import { requireAdmin } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { requireDocument } from '../shared/require-document.js';
import { storeItem, writeItem } from './store-item.js';

export const RESOURCE_TYPE = {
  collection: 'resources',
  schema: resourceSchema,
  nameField: 'title',
  fileFields: ['mediaKey', 'posterKey'],
  actions: { create: 'resourcePublished', update: 'resourceEdited' },
  getServerFields: getPublicationFields,
};

function getPublicationFields({ actor, fields, now, storedItem }) {
  if (!storedItem) {
    return {
      isPublished: true,
      publishedAt: now,
      authorName: actor?.displayName ?? null,
      authorJobTitle: actor?.jobTitle ?? null,
    };
  }

  // publishedAt drives the "New" badge, which readers who gain access would otherwise never see.
  const hasNewReaders = ![fields.audience, 'both'].includes(storedItem.audience);

  return { publishedAt: hasNewReaders ? now : storedItem.publishedAt };
}

/** Publishes a new resource. An edit leaves isPublished as it is. */
export const saveResource = (context, input) =>
  storeItem(context, { authorize: requireAdmin, input, type: RESOURCE_TYPE });

export async function setResourcePublished({ callerId, database, now }, input) {
  const { id, isPublished } = parseInput(setResourcePublishedSchema, input);
  const action = isPublished ? 'resourcePublished' : 'resourceUnpublished';

  await database.runTransaction(async (transaction) => {
    const actor = await requireAdmin(transaction, callerId);
    const resource = await requireDocument(transaction, `resources/${id}`);
    const publishedAt = isPublished ? now : resource.publishedAt;

    if (resource.isPublished !== isPublished) {
      writeItem(transaction, RESOURCE_TYPE, { action, actor, item: { ...resource, isPublished, publishedAt }, now });
    }
  });
}
