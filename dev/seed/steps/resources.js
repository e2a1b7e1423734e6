import { DAY_MS } from '@bendwell/domain/time';

import { STAFF } from '../people.js';

const AUTHORS = [STAFF.nurse, STAFF.surgeon, STAFF.physiotherapist];
const PUBLICATION_INTERVAL_DAYS = 2;
const NEW_RESOURCE_COUNT = 2;

/** Spreads the imported articles over recent days, and leaves the newest ones unseen by patients and family. */
export async function seedResources({ database, now }, { patients }) {
  const resources = await database.readDocuments({ collection: 'resources', orderBy: [['publishedAt', 'desc']] });
  const readers = patients.flatMap((patient) => [patient, ...patient.family]);
  const getPublishedAt = (index) => now - (1 + index * PUBLICATION_INTERVAL_DAYS) * DAY_MS;

  for (const [index, { id }] of resources.entries()) {
    const author = AUTHORS[index % AUTHORS.length];

    await database.updateDocument(`resources/${id}`, {
      authorName: author.displayName,
      authorJobTitle: author.jobTitle,
      publishedAt: getPublishedAt(index),
    });
  }

  await Promise.all(
    readers.map(({ userId }) =>
      database.writeDocument(`resourceViews/${userId}`, { lastSeenAt: getPublishedAt(NEW_RESOURCE_COUNT) }),
    ),
  );
}
