import { linkFamilyMemberSchema } from '@bendwell/domain/participants';

import { createAccount } from '../accounts/create-account.js';
import { parseInput } from '../shared/parse-input.js';
import { requireDocument } from '../shared/require-document.js';
import { readConsultations } from './consultations.js';
import { listMembers, writeMembers } from './members.js';

export async function linkFamilyMember(context, input) {
  const account = { ...parseInput(linkFamilyMemberSchema, input), role: 'family' };
  const { patientId } = account;

  async function addMember(transaction, user) {
    const patient = await requireDocument(transaction, `patients/${patientId}`);
    const consultations = await readConsultations(transaction, patientId);

    writeMembers({ ...context, transaction }, { consultations, members: [...listMembers(patient), user], patientId });
  }

  return createAccount(context, { account, action: 'familyMemberLinked', addRelatedDocuments: addMember });
}
