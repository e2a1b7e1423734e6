import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/services/services-context';
import { notificationPermissionChanged, selectNotificationPermission } from '@/store/notifications-slice';
import { selectUser } from '@/store/session-slice';
import { useErrorToast, useToast } from '@/toast/toast-provider';

/** Shows the system's prompt, or opens system settings once the permission has been denied. */
export function AllowNotificationsButton(props) {
  const { t } = useTranslation('notifications');
  const { permissions } = useServices();
  const dispatch = useDispatch();
  const showError = useErrorToast();
  const showToast = useToast();
  const { role } = useSelector(selectUser);
  const isDenied = useSelector(selectNotificationPermission) === 'denied';

  async function requestPermission() {
    const status = await permissions.requestPermission('notifications');

    dispatch(notificationPermissionChanged(status));

    if (status === 'granted') {
      showToast(t('allowed', { context: role }));
    }
  }

  const { isBusy, run } = useAsyncAction(isDenied ? permissions.openSettings : requestPermission, {
    onError: showError,
  });
  const title = isDenied ? t('actions.openSystemSettings') : t('allow', { context: role });

  return <Button isBusy={isBusy} size="small" title={title} onPress={run} {...props} />;
}
