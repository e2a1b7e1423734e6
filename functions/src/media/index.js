import { createCallable } from '../shared/cloud-functions.js';
import { removeMedia } from './remove-media.js';
import { signMediaDownloads } from './sign-media-downloads.js';
import { signMediaUpload } from './sign-media-upload.js';

export const createMediaFunctions = (dependencies) => ({
  removeMedia: createCallable(dependencies, removeMedia),
  signMediaDownloads: createCallable(dependencies, signMediaDownloads),
  signMediaUpload: createCallable(dependencies, signMediaUpload),
});
