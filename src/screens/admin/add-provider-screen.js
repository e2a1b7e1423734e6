import { addProviderSchema } from '@bendwell/domain/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addProvider } from '@/api/admin-api';
import { AdminFormScreen } from '@/components/admin/admin-form-screen';
import { ProviderFields } from '@/components/admin/form-fields';
import { useAdminForm } from '@/hooks/use-admin-form';
import { createId } from '@/utils/create-id';

export function AddProviderScreen() {
  const { t } = useTranslation('admin');
  const [userId] = useState(createId);

  const adminForm = useAdminForm({
    defaultValues: { displayName: '', email: '', jobTitle: '', userId },
    schema: addProviderSchema,
    sendRequest: addProvider,
  });

  return (
    <AdminFormScreen adminForm={adminForm} title={t('staff.add')}>
      <ProviderFields control={adminForm.control} />
    </AdminFormScreen>
  );
}
