import { getNotificationId } from '@bendwell/domain/notifications';
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useSelector } from 'react-redux';

import { captureFault } from '@/errors/capture-fault';
import { isThreadRoute } from '@/navigation/notification-routes';
import { removeCancelledReminder } from '@/notifications/cancelled-reminders';
import { useServices } from '@/services/services-context';
import { selectUser } from '@/store/session-slice';

/** Displays each push that arrives while the app is open, except a message in the thread that is on screen. */
export function useForegroundPushes() {
  const services = useServices();
  const container = useContext(NavigationContainerRefContext);
  const { id: userId, role } = useSelector(selectUser);

  useEffect(() => {
    const isAlreadyVisible = ({ kind, patientId }) =>
      kind === 'newMessage' && isThreadRoute(container.getCurrentRoute(), { patientId, role });

    async function handlePush({ data, notification }) {
      await removeCancelledReminder(services, { data });

      if (notification && data.userId === userId && !isAlreadyVisible(data)) {
        const { body, title } = notification;

        await services.localNotifications.displayNotification({ id: getNotificationId(data), title, body, data });
      }
    }

    return services.pushMessaging.subscribeToPushes((push) =>
      handlePush(push).catch((error) => captureFault(services, error, 'foregroundPush')),
    );
  }, [container, role, services, userId]);
}
