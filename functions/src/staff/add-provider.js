import { addProviderSchema } from '@bendwell/domain/accounts';

import { createAccount } from '../accounts/create-account.js';
import { parseInput } from '../shared/parse-input.js';

export async function addProvider(context, input) {
  const account = { ...parseInput(addProviderSchema, input), role: 'provider' };

  return createAccount(context, { account, action: 'providerAdded' });
}
