import { updateProviderSchema } from '@bendwell/domain/accounts';
import { useTranslation } from 'react-i18next';

import { updateProvider } from '@/api/admin-api';
import { AdminFormScreen } from '@/components/admin/admin-form-screen';
import { ProviderFields, ReasonField } from '@/components/admin/form-fields';
import { useAdminForm } from '@/hooks/use-admin-form';

export function EditProviderScreen({ route }) {
  const { t } = useTranslation('admin');
  const { displayName, email, id: userId, jobTitle } = route.params.provider;

  const adminForm = useAdminForm({
    defaultValues: { displayName, email, jobTitle, reason: '', userId },
    schema: updateProviderSchema,
    sendRequest: updateProvider,
    successMessage: t('form.detailsSaved'),
  });

  return (
    <AdminFormScreen
      adminForm={adminForm}
      submitLabel={t('form.save')}
      subtitle={displayName}
      title={t('form.correctDetails')}
    >
      <ProviderFields control={adminForm.control} />
      <ReasonField control={adminForm.control} />
    </AdminFormScreen>
  );
}
