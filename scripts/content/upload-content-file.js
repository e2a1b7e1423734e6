import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { putObject } from '../../functions/src/media/object-store.js';

/** Stores the file at relativePath for the document at documentPath. Returns its key, or null without relativePath. */
export async function uploadContentFile(urlSigner, { contentDirectory, documentPath, relativePath }) {
  if (!relativePath) {
    return null;
  }

  const key = `${documentPath}/${path.basename(relativePath)}`;

  await putObject(urlSigner, key, await readFile(path.join(contentDirectory, relativePath)));

  return key;
}
