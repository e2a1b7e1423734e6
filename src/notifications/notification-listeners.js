import { CHANNEL_IDS_BY_KIND } from '@bendwell/domain/notifications';

import { captureFault } from '@/errors/capture-fault';
import { i18n } from '@/i18n';
import { notificationPermissionChanged, notificationTapped } from '@/store/notifications-slice';
import { subscribeToForeground } from '@/utils/subscribe-to-foreground';

const listChannels = () =>
  [...new Set(Object.values(CHANNEL_IDS_BY_KIND))].map((id) => ({ id, name: i18n.t(`notifications:channels.${id}`) }));

/** Creates the Android channels, and records the notification permission and each tap in the store. */
export function startNotificationListeners({ services, store }) {
  const { localNotifications, permissions, pushMessaging } = services;
  const tapSources = [localNotifications, pushMessaging];
  const reportFault = (error) => captureFault(services, error, 'notifications');

  const refreshPermission = () =>
    permissions
      .checkPermission('notifications')
      .then((status) => store.dispatch(notificationPermissionChanged(status)), reportFault);

  function recordTap(data) {
    if (data) {
      store.dispatch(notificationTapped(data));
    }
  }

  localNotifications.createChannels(listChannels()).catch(reportFault);
  refreshPermission();
  tapSources.forEach((source) => source.getLaunchTap().then(recordTap, reportFault));

  const stopFunctions = [
    ...tapSources.map((source) => source.subscribeToTaps(recordTap)),
    subscribeToForeground(refreshPermission),
  ];

  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
