import { updateFamilyMemberSchema } from '@bendwell/domain/participants';

import { updateAccount } from '../accounts/update-account.js';
import { parseInput } from '../shared/parse-input.js';

export async function updateFamilyMember(context, input) {
  const request = parseInput(updateFamilyMemberSchema, input);

  await updateAccount(context, { ...request, action: 'familyMemberUpdated', role: 'family' });
}
