import { CHANNEL_IDS_BY_KIND, getNotificationId } from '@bendwell/domain/notifications';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@bendwell/domain/time';

// The text passes through Google and Apple and shows on a locked screen, so it has no name, message or health data.
// A kind without `notification` wakes the app and shows nothing.
const PUSH_TYPES_BY_KIND = {
  newMessage: {
    lifetimeMs: 7 * DAY_MS,
    notification: { title: 'You have a new message', body: 'Tap to open it.' },
  },
  callScheduled: {
    lifetimeMs: 7 * DAY_MS,
    notification: { title: 'A video call has been scheduled', body: 'Tap to see the day and time.' },
  },
  callReminder: {
    lifetimeMs: 10 * MINUTE_MS,
    notification: { title: 'Your video call starts within 10 minutes', body: 'Tap when you are ready to join.' },
  },
  callCancelled: { lifetimeMs: 28 * DAY_MS },
};

const buildVisibleMessage = ({ data, expirationHeader, lifetimeMs, notification }) => ({
  notification,
  android: {
    priority: 'high',
    ttl: lifetimeMs,
    notification: { channelId: CHANNEL_IDS_BY_KIND[data.kind], sound: 'default', tag: getNotificationId(data) },
  },
  apns: {
    headers: { ...expirationHeader, 'apns-collapse-id': getNotificationId(data) },
    payload: { aps: { sound: 'default' } },
  },
});

const buildSilentMessage = ({ expirationHeader, lifetimeMs }) => ({
  // Doze would hold a message of normal priority until after the exact alarm that it has to cancel.
  android: { priority: 'high', ttl: lifetimeMs },
  apns: {
    headers: { ...expirationHeader, 'apns-priority': '5', 'apns-push-type': 'background' },
    payload: { aps: { contentAvailable: true } },
  },
});

/** Returns a Firebase Messaging message. `data` has `kind`, and string values only. */
export function buildPushMessage({ data, now, pushToken }) {
  const { lifetimeMs, notification } = PUSH_TYPES_BY_KIND[data.kind];
  const expirationHeader = { 'apns-expiration': String(Math.floor((now + lifetimeMs) / SECOND_MS)) };
  const buildMessage = notification ? buildVisibleMessage : buildSilentMessage;

  return { token: pushToken, data, ...buildMessage({ data, expirationHeader, lifetimeMs, notification }) };
}
