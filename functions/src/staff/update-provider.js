import { updateProviderSchema } from '@bendwell/domain/accounts';

import { updateAccount } from '../accounts/update-account.js';
import { parseInput } from '../shared/parse-input.js';

export async function updateProvider(context, input) {
  const request = parseInput(updateProviderSchema, input);

  await updateAccount(context, { ...request, action: 'providerUpdated', role: 'provider' });
}
