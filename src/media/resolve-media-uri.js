import { parseMediaKey } from '@bendwell/domain/media';
import { Image } from 'expo-image';

import { AppError } from '@/errors/app-error';

export const DOWNLOADS_DIRECTORY = 'downloads';

export const getDownloadName = (key) => `${DOWNLOADS_DIRECTORY}/${key}`;

async function findLocalUri(fileSystem, key) {
  const downloadedFile = await fileSystem.getFile(getDownloadName(key));

  if (downloadedFile) {
    return downloadedFile.uri;
  }

  const cachePath = parseMediaKey(key)?.kind === 'photo' ? await Image.getCachePathAsync(key) : null;

  return cachePath ? `file://${cachePath}` : null;
}

/** Returns the URI of the downloaded file or cached image for `key`, and otherwise a signed URL. */
export async function resolveMediaUri({ fileSystem, mediaStore }, key, { isOnline }) {
  const localUri = await findLocalUri(fileSystem, key);

  if (!localUri && !isOnline) {
    throw new AppError('offline', 'No local file exists for key, and the device is offline');
  }

  return localUri ?? mediaStore.getUrl(key);
}
