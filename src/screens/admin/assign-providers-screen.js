import { assignProvidersSchema } from '@bendwell/domain/participants';
import { useTranslation } from 'react-i18next';

import { assignProviders } from '@/api/admin-api';
import { AdminFormScreen } from '@/components/admin/admin-form-screen';
import { AssignedProvidersField, ReasonField } from '@/components/admin/form-fields';
import { Notice } from '@/components/notice';
import { useAdminForm } from '@/hooks/use-admin-form';
import { getFirstName } from '@/utils/names';

export function AssignProvidersScreen({ route }) {
  const { t } = useTranslation('admin');
  const { displayName, id: patientId, providerUserIds } = route.params.patient;
  const name = getFirstName(displayName);

  const adminForm = useAdminForm({
    defaultValues: { patientId, providerUserIds, reason: '' },
    schema: assignProvidersSchema,
    sendRequest: assignProviders,
    successMessage: t('assign.saved', { name }),
  });

  return (
    <AdminFormScreen
      adminForm={adminForm}
      submitLabel={t('form.save')}
      subtitle={displayName}
      title={t('assign.title')}
    >
      <AssignedProvidersField control={adminForm.control} />
      <Notice message={t('assign.effect', { name })} tone="primary" />
      <ReasonField control={adminForm.control} />
    </AdminFormScreen>
  );
}
