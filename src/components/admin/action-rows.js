import { useTranslation } from 'react-i18next';

import { ACCESS_CHANGES } from '@/components/admin/access-changes';
import { MenuRow } from '@/components/admin/menu-row';
import { ROUTES } from '@/navigation/routes';

// These take onNavigate(routeName, params), because inside a Sheet there is no navigation context.

/** changeName is a key of ACCESS_CHANGES. `subject` is { displayName } with the request's patientId, userId or both. */
export function AccessChangeRow({ changeName, subject, onNavigate }) {
  const { t } = useTranslation('admin');
  const { icon, isDestructive } = ACCESS_CHANGES[changeName];

  return (
    <MenuRow
      icon={icon}
      isDestructive={isDestructive}
      title={t(`accessChanges.${changeName}.title`)}
      onPress={() => onNavigate(ROUTES.accessChange, { changeName, subject })}
    />
  );
}

export function NewPasswordRow({ user: { displayName, email, id }, onNavigate }) {
  const { t } = useTranslation('admin');

  return (
    <MenuRow
      icon="lock-reset"
      title={t('newPassword.title')}
      onPress={() => onNavigate(ROUTES.newPassword, { displayName, email, userId: id })}
    />
  );
}
