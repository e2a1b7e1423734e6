import { isNetworkError, isRefusal } from '@/errors/error-codes';
import { i18n } from '@/i18n';

const MESSAGE_KEYS_BY_CODE = {
  'auth/invalid-credential': 'auth:errors.wrongCredentials',
  'auth/invalid-email': 'auth:errors.wrongCredentials',
  'auth/too-many-requests': 'auth:errors.tooManyAttempts',
  'auth/user-disabled': 'auth:endReasons.deactivated',
  'auth/user-not-found': 'auth:errors.wrongCredentials',
  'auth/wrong-password': 'auth:errors.wrongCredentials',
};

export const getReasonKey = (reason) => reason.replace('.', ':refusals.');

function getGeneralKey(error) {
  if (isNetworkError(error)) {
    return 'errors.offline';
  }

  return MESSAGE_KEYS_BY_CODE[error.code] ?? (isRefusal(error) ? 'errors.refused' : 'errors.unexpected');
}

/** Returns the text that a user reads for an error, or for its stored { code, details }. */
export function describeError(error) {
  const reasonKeys = error.details?.reason ? [getReasonKey(error.details.reason)] : [];

  return i18n.t([...reasonKeys, getGeneralKey(error)], { ...error.details });
}
