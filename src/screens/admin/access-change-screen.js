import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ACCESS_CHANGES } from '@/components/admin/access-changes';
import { AdminFormScreen } from '@/components/admin/admin-form-screen';
import { EffectsCard } from '@/components/admin/effects-card';
import { ReasonField } from '@/components/admin/form-fields';
import { Notice } from '@/components/notice';
import { useAdminForm } from '@/hooks/use-admin-form';
import { selectUserId } from '@/store/session-slice';
import { getFirstName } from '@/utils/names';

export function AccessChangeScreen({ route }) {
  const { t } = useTranslation('admin');
  const { changeName, subject } = route.params;
  const { icon, input, isDestructive, schema, sendRequest } = ACCESS_CHANGES[changeName];
  const isOwnAccount = useSelector(selectUserId) === subject.userId;
  const texts = t(`accessChanges.${changeName}`, { name: getFirstName(subject.displayName), returnObjects: true });

  const adminForm = useAdminForm({
    defaultValues: { ...subject, ...input, reason: '' },
    schema,
    sendRequest,
    successMessage: texts.success,
  });

  return (
    <AdminFormScreen
      adminForm={adminForm}
      isDestructive={isDestructive}
      submitLabel={texts.submit}
      subtitle={subject.displayName}
      title={texts.title}
    >
      {isOwnAccount ? (
        <Notice icon="alert-outline" message={t('staff.ownAccountMessage')} title={t('staff.ownAccountTitle')} />
      ) : null}
      <EffectsCard
        effects={texts.effects}
        icon={icon}
        title={t('form.effects')}
        tone={isDestructive ? 'danger' : 'primary'}
      />
      <ReasonField control={adminForm.control} />
    </AdminFormScreen>
  );
}
