import { setAdminSchema, setProviderActiveSchema } from '@bendwell/domain/accounts';
import { setPatientStatusSchema, unlinkFamilyMemberSchema } from '@bendwell/domain/participants';

import { setAdmin, setPatientStatus, setProviderActive, unlinkFamilyMember } from '@/api/admin-api';

const STATUS_REQUEST = { schema: setPatientStatusSchema, sendRequest: setPatientStatus };
const UNLINK_REQUEST = { schema: unlinkFamilyMemberSchema, sendRequest: unlinkFamilyMember };
const ADMIN_REQUEST = { schema: setAdminSchema, sendRequest: setAdmin };
const ACTIVATION_REQUEST = { schema: setProviderActiveSchema, sendRequest: setProviderActive };

/** The changes that ask only for a reason. Each has its texts under "accessChanges" in admin.json. */
export const ACCESS_CHANGES = {
  completePatient: { ...STATUS_REQUEST, input: { status: 'completed' }, icon: 'flag-checkered' },
  reactivatePatient: { ...STATUS_REQUEST, input: { status: 'active' }, icon: 'account-reactivate-outline' },
  withdrawPatient: { ...STATUS_REQUEST, input: { status: 'withdrawn' }, icon: 'exit-to-app', isDestructive: true },
  unlinkFamilyMember: { ...UNLINK_REQUEST, input: {}, icon: 'link-variant-off', isDestructive: true },
  grantAdmin: { ...ADMIN_REQUEST, input: { isAdmin: true }, icon: 'shield-plus-outline' },
  revokeAdmin: { ...ADMIN_REQUEST, input: { isAdmin: false }, icon: 'shield-off-outline', isDestructive: true },
  reactivateProvider: { ...ACTIVATION_REQUEST, input: { isActive: true }, icon: 'account-reactivate-outline' },
  deactivateProvider: {
    ...ACTIVATION_REQUEST,
    input: { isActive: false },
    icon: 'account-off-outline',
    isDestructive: true,
  },
};
