import { HttpsError } from 'firebase-functions/v2/https';

/** `reason` is "<namespace>.<name>". It selects the user's text in the app, and `values` fill that text in. */
export const createRefusal = (code, message, reason, values = {}) =>
  new HttpsError(code, message, { ...values, reason });
