/** Returns { url, headers }, or null when an earlier attempt has already stored the file. */
export const signMediaUpload = (firebase, { key, contentType, size }) =>
  firebase.callFunction('signMediaUpload', { key, contentType, size });

/** Returns one URL for each key, in order, with null for a key that the user may not read. */
export const signMediaDownloads = (firebase, keys) => firebase.callFunction('signMediaDownloads', { keys });

export const removeMedia = (firebase, key) => firebase.callFunction('removeMedia', { key });
