import { issueTemporaryPasswordSchema } from '@bendwell/domain/accounts';
import { useTranslation } from 'react-i18next';

import { issueTemporaryPassword } from '@/api/admin-api';
import { AdminFormScreen } from '@/components/admin/admin-form-screen';
import { EffectsCard } from '@/components/admin/effects-card';
import { useAdminForm } from '@/hooks/use-admin-form';
import { getFirstName } from '@/utils/names';

export function NewPasswordScreen({ route }) {
  const { t } = useTranslation('admin');
  const { displayName, email, userId } = route.params;
  const effects = t('newPassword.effects', { name: getFirstName(displayName), returnObjects: true });

  const adminForm = useAdminForm({
    defaultValues: { displayName, email, userId },
    schema: issueTemporaryPasswordSchema,
    sendRequest: issueTemporaryPassword,
  });

  return (
    <AdminFormScreen
      adminForm={adminForm}
      submitLabel={t('newPassword.submit')}
      subtitle={displayName}
      title={t('newPassword.title')}
    >
      <EffectsCard effects={effects} icon="lock-reset" title={t('form.effects')} />
    </AdminFormScreen>
  );
}
