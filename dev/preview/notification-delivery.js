import { HOST, PROJECT_ID } from '../environments';
import { persistValue } from './browser-storage';

const POLL_INTERVAL_MS = 1000;

// The emulator gives the token "owner" the Admin SDK's access, so the rules need no entry for the queue.
const requestEmulator = (ports, resourceName, method) =>
  fetch(`http://${HOST}:${ports.firestore}/v1/${resourceName}`, { headers: { Authorization: 'Bearer owner' }, method });

/** Delivers and deletes the pushes that dev/functions/fake-messaging.js has queued for this phone's token. */
async function deliverQueuedPushes(pushMessaging, ports) {
  const queuePath = `fakePushTokens/${pushMessaging.getCurrentToken()}/pushes`;
  const queueName = `projects/${PROJECT_ID}/databases/(default)/documents/${queuePath}`;
  const response = await requestEmulator(ports, `${queueName}?orderBy=sentAt`, 'GET');
  const { documents = [] } = await response.json();

  for (const { fields, name } of documents) {
    await requestEmulator(ports, name, 'DELETE');
    pushMessaging.deliverForegroundPush(JSON.parse(fields.json.stringValue));
  }
}

/** Does the operating system's part: it keeps the permission and token across a reload, and delivers what is due. */
export function startNotificationDelivery({ appName, ports, services }) {
  const { localNotifications, networkMonitor, permissions, pushMessaging } = services;

  async function deliverNotifications() {
    localNotifications.deliverDueNotifications();

    if (pushMessaging.getCurrentToken() && networkMonitor.isOnline()) {
      await deliverQueuedPushes(pushMessaging, ports).catch((error) => console.info('Push delivery failed:', error));
    }

    setTimeout(deliverNotifications, POLL_INTERVAL_MS);
  }

  persistValue(`${appName}/push-token`, pushMessaging.setToken, pushMessaging.subscribeToTokenChanges);
  persistValue(
    `${appName}/notification-permission`,
    (status) => permissions.setStatus('notifications', status),
    (storeStatus) => permissions.subscribeToStatuses(() => storeStatus(permissions.getStatus('notifications'))),
  );
  services.clock.subscribeToOffset(localNotifications.deliverDueNotifications);
  deliverNotifications();
}
