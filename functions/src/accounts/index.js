import { createCallable } from '../shared/cloud-functions.js';
import { changePassword } from './change-password.js';
import { issueTemporaryPassword } from './issue-temporary-password.js';

export const createAccountFunctions = (dependencies) => ({
  changePassword: createCallable(dependencies, changePassword),
  issueTemporaryPassword: createCallable(dependencies, issueTemporaryPassword),
});
