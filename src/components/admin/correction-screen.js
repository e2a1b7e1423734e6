import { useTranslation } from 'react-i18next';

import { AdminFormScreen } from '@/components/admin/admin-form-screen';
import { ReasonField } from '@/components/admin/form-fields';
import { useAdminForm } from '@/hooks/use-admin-form';

/** The form that corrects a person's `details`, with a reason. Fields is a component that takes `control`. */
export function CorrectionScreen({ Fields, details, schema, sendRequest }) {
  const { t } = useTranslation('admin');

  const adminForm = useAdminForm({
    defaultValues: { ...details, reason: '' },
    schema,
    sendRequest,
    successMessage: t('form.detailsSaved'),
  });

  return (
    <AdminFormScreen
      adminForm={adminForm}
      submitLabel={t('form.save')}
      subtitle={details.displayName}
      title={t('form.correctDetails')}
    >
      <Fields control={adminForm.control} />
      <ReasonField control={adminForm.control} />
    </AdminFormScreen>
  );
}
