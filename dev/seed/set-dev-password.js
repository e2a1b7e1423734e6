import { changePassword } from '../../functions/src/accounts/change-password.js';
import { DEV_PASSWORD } from './logins.js';

export const setDevPassword = (context, { userId }) =>
  changePassword({ ...context, callerId: userId, signedInAt: Date.now() }, { newPassword: DEV_PASSWORD });
