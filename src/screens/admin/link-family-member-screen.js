import { linkFamilyMemberSchema } from '@bendwell/domain/participants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { linkFamilyMember } from '@/api/admin-api';
import { AdminFormScreen } from '@/components/admin/admin-form-screen';
import { AccountFields } from '@/components/admin/form-fields';
import { Notice } from '@/components/notice';
import { useAdminForm } from '@/hooks/use-admin-form';
import { createId } from '@/utils/create-id';
import { getFirstName } from '@/utils/names';

export function LinkFamilyMemberScreen({ route }) {
  const { t } = useTranslation('admin');
  const { patient } = route.params;
  const [userId] = useState(createId);
  const name = getFirstName(patient.displayName);

  const adminForm = useAdminForm({
    defaultValues: { displayName: '', email: '', patientId: patient.id, userId },
    schema: linkFamilyMemberSchema,
    sendRequest: linkFamilyMember,
  });

  return (
    <AdminFormScreen adminForm={adminForm} subtitle={patient.displayName} title={t('family.link')}>
      <AccountFields control={adminForm.control} />
      <Notice message={t('family.accessMessage')} title={t('family.accessTitle', { name })} tone="primary" />
    </AdminFormScreen>
  );
}
