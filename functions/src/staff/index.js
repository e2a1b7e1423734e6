import { createCallable } from '../shared/cloud-functions.js';
import { addProvider } from './add-provider.js';
import { setAdmin } from './set-admin.js';
import { setProviderActive } from './set-provider-active.js';
import { updateProvider } from './update-provider.js';

export const createStaffFunctions = (dependencies) => ({
  addProvider: createCallable(dependencies, addProvider),
  setAdmin: createCallable(dependencies, setAdmin),
  setProviderActive: createCallable(dependencies, setProviderActive),
  updateProvider: createCallable(dependencies, updateProvider),
});
