import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/services/services-context';
import { requestNotificationPermission, selectNotificationPermission } from '@/store/notifications-slice';
import { selectUser } from '@/store/session-slice';
import { useErrorToast } from '@/toast/toast-provider';

/** Shows the system's prompt, or opens system settings once the permission has been denied. */
export function AllowNotificationsButton(props) {
  const { t } = useTranslation('notifications');
  const { permissions } = useServices();
  const dispatch = useDispatch();
  const { role } = useSelector(selectUser);
  const isDenied = useSelector(selectNotificationPermission) === 'denied';

  const allowNotifications = () => (isDenied ? permissions.openSettings() : dispatch(requestNotificationPermission()));

  const { isBusy, run } = useAsyncAction(allowNotifications, { onError: useErrorToast() });
  const title = isDenied ? t('actions.openSystemSettings') : t('allow', { context: role });

  return <Button isBusy={isBusy} size="small" title={title} onPress={run} {...props} />;
}
