import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { RESOURCE_TYPE } from '../../functions/src/library/resources.js';
import { storeItem } from '../../functions/src/library/store-item.js';
import { authorizeOperator, importCollection } from './import-collection.js';
import { readContentList } from './read-content-list.js';
import { uploadContentFile } from './upload-content-file.js';

export async function importResources(context, contentDirectory) {
  const resources = await readContentList(contentDirectory, 'resources.json');

  return importCollection(context.database, 'resources', resources, async (resource, index) => {
    const uploadFile = (relativePath) =>
      uploadContentFile(context.urlSigner, {
        contentDirectory,
        documentPath: `resources/${resource.id}`,
        relativePath,
      });

    const input = {
      durationSec: null,
      ...resource,
      baseUpdatedAt: null,
      body: await readFile(path.join(contentDirectory, 'resources', `${resource.id}.md`), 'utf8'),
      mediaKey: await uploadFile(resource.mediaFile),
      posterKey: await uploadFile(resource.posterFile),
    };

    // Learn sorts by publishedAt, newest first, so this offset keeps the order of the list.
    await storeItem(
      { ...context, now: context.now - index },
      { authorize: authorizeOperator, input, type: RESOURCE_TYPE },
    );
  });
}
