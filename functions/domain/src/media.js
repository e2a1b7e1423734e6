import { z } from 'zod';

import { idSchema } from './schemas.js';

export const BYTES_PER_MB = 1_000_000;
export const MAX_SIZE_MB = { photo: 20, video: 100, voice: 10 };
export const MAX_MESSAGE_DURATION_SEC = { video: 60, voice: 120 };
export const MAX_KEYS_PER_REQUEST = 50;
export const DOWNLOAD_URL_LIFETIME_SEC = 15 * 60;

const MAX_KEY_LENGTH = 512;

const FORMATS = [
  { contentType: 'image/jpeg', extension: 'jpg', kind: 'photo' },
  { contentType: 'image/png', extension: 'png', kind: 'photo' },
  { contentType: 'image/gif', extension: 'gif', kind: 'photo' },
  { contentType: 'video/mp4', extension: 'mp4', kind: 'video' },
  { contentType: 'video/quicktime', extension: 'mov', kind: 'video' },
  { contentType: 'audio/mp4', extension: 'm4a', kind: 'voice' },
  { contentType: 'application/zip', extension: 'zip', kind: 'archive' },
];

// A key is its scope, then one path segment for each of idNames, then the format's extension.
const KEY_LAYOUTS = [
  { scope: 'patients', idNames: ['patientId', 'senderId', 'messageId'], kinds: ['photo', 'video', 'voice'] },
  { scope: 'exercises', idNames: ['exerciseId', 'fileId'], kinds: ['photo', 'video'] },
  { scope: 'resources', idNames: ['resourceId', 'fileId'], kinds: ['photo', 'video'] },
  { scope: 'exports', idNames: ['userId', 'fileId'], kinds: ['archive'] },
];

const findFormat = (fieldName, value) => FORMATS.find((format) => format[fieldName] === value);

const findLayout = (scope) => KEY_LAYOUTS.find((layout) => layout.scope === scope);

/** Returns { scope, kind, contentType, extension } with the scope's ids, or null when `key` is not a media key. */
export function parseMediaKey(key) {
  const [, path = '', extension] = /^([^.]+)\.(\w+)$/.exec(key) ?? [];
  const [scope, ...ids] = path.split('/');
  const layout = findLayout(scope);
  const format = findFormat('extension', extension);
  const isValid =
    layout?.kinds.includes(format?.kind) &&
    ids.length === layout.idNames.length &&
    ids.every((id) => idSchema.safeParse(id).success);

  if (!isValid) {
    return null;
  }

  return { scope, ...format, ...Object.fromEntries(layout.idNames.map((idName, index) => [idName, ids[index]])) };
}

/** The inverse of parseMediaKey. contentType must be one that getFileRefusal accepts, or application/zip. */
export function createMediaKey({ scope, contentType, ...ids }) {
  const segments = findLayout(scope).idNames.map((idName) => idSchema.parse(ids[idName]));

  return `${scope}/${segments.join('/')}.${findFormat('contentType', contentType).extension}`;
}

/** Returns { reason, ...values } when a user cannot upload the file, and null otherwise. */
export function getFileRefusal({ contentType, size }) {
  const maxSizeMb = MAX_SIZE_MB[findFormat('contentType', contentType)?.kind];

  if (!maxSizeMb) {
    return { reason: 'media.unsupportedType' };
  }

  if (!size) {
    return { reason: 'media.emptyFile' };
  }

  return size > maxSizeMb * BYTES_PER_MB ? { reason: 'media.tooLarge', maxSizeMb } : null;
}

/** As getFileRefusal, with the duration limit of a message. */
export function getAttachmentRefusal(file) {
  const maxDurationSec = MAX_MESSAGE_DURATION_SEC[findFormat('contentType', file.contentType)?.kind];

  // A recording that stops at the limit overruns it by a fraction of a second.
  return maxDurationSec && Math.floor(file.durationSec) > maxDurationSec
    ? { reason: 'media.tooLong', maxDurationSec }
    : getFileRefusal(file);
}

/** As getFileRefusal, and the file's content type must be the one that the extension of `key` names. */
export function getUploadRefusal(file, key) {
  const parsedKey = parseMediaKey(key);

  if (!parsedKey) {
    return { reason: 'media.notAllowed' };
  }

  return parsedKey.contentType === file.contentType ? getFileRefusal(file) : { reason: 'media.unsupportedType' };
}

export const mediaKeySchema = z
  .string()
  .max(MAX_KEY_LENGTH, { abort: true })
  .refine((key) => parseMediaKey(key) !== null);

export const mediaUploadSchema = z.object({ key: mediaKeySchema, contentType: z.string(), size: z.int().min(0) });

export const mediaDownloadsSchema = z.object({ keys: z.array(mediaKeySchema).min(1).max(MAX_KEYS_PER_REQUEST) });

export const mediaRemovalSchema = z.object({ key: mediaKeySchema });
