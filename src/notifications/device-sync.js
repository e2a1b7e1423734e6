import { registerDevice, unregisterDevice } from '@/api/devices-api';
import { createTaskRunner } from '@/notifications/create-task-runner';
import { selectAuthUserId, selectIsOnline } from '@/store/connection-slice';
import {
  deviceRegistrationStarted,
  deviceUnregistered,
  selectDisabledKinds,
  selectInstallationId,
  selectLocalReminderConsultationIds,
  selectNotificationPermission,
  selectRegisteredUserId,
} from '@/store/notifications-slice';
import { observeStore } from '@/store/observe-store';
import { selectUser } from '@/store/session-slice';
import { applyTimeout } from '@/utils/apply-timeout';
import { createId } from '@/utils/create-id';
import { subscribeToForeground } from '@/utils/subscribe-to-foreground';

const TOKEN_TIMEOUT_MS = 20_000;

/** The user whose pushes this phone should receive, or null. */
function selectRecipientId(state) {
  const user = selectUser(state);

  return user && !user.mustChangePassword && selectNotificationPermission(state) === 'granted' ? user.id : null;
}

const INPUT_SELECTORS = [
  selectAuthUserId,
  selectDisabledKinds,
  selectIsOnline,
  selectLocalReminderConsultationIds,
  selectRecipientId,
];

const unregisterPreviousUser =
  () =>
  async (dispatch, getState, { firebase, pushMessaging }) => {
    const device = { installationId: selectInstallationId(getState()), userId: selectRegisteredUserId(getState()) };

    // Either step stops the pushes, so neither waits for the other.
    await Promise.all([
      unregisterDevice(firebase, device),
      applyTimeout(pushMessaging.deleteToken(), TOKEN_TIMEOUT_MS),
    ]);
    dispatch(deviceUnregistered());
  };

const sendRegistration =
  (registration) =>
  async (dispatch, getState, { firebase, flushStore }) => {
    // Stored first, so that sign-out also undoes a registration whose response was lost.
    dispatch(deviceRegistrationStarted(registration));
    await flushStore();
    await registerDevice(firebase, registration);
  };

/** Returns the input of registerDevice, or null when there is no recipient, ID token or push token. */
async function buildRegistration({ services, store }) {
  const userId = selectRecipientId(store.getState());

  if (!userId || userId !== selectAuthUserId(store.getState())) {
    return null;
  }

  const pushToken = await applyTimeout(services.pushMessaging.getToken(), TOKEN_TIMEOUT_MS);
  const state = store.getState();

  if (!pushToken || userId !== selectRecipientId(state)) {
    return null;
  }

  return {
    installationId: selectInstallationId(state) ?? createId(),
    userId,
    pushToken,
    disabledKinds: selectDisabledKinds(state),
    localReminderConsultationIds: selectLocalReminderConsultationIds(state),
  };
}

/**
 * Keeps the server's record of this phone in step with the session. It follows the store, so no sign-out waits for it,
 * and it finishes an offline sign-out when the connection returns, after a restart too.
 */
export function startDeviceSync({ services, store }) {
  let acknowledgedJson = null;

  async function syncDevice() {
    const state = store.getState();
    const registeredUserId = selectRegisteredUserId(state);

    if (!selectIsOnline(state)) {
      return;
    }

    if (registeredUserId && registeredUserId !== selectRecipientId(state)) {
      acknowledgedJson = null;
      await store.dispatch(unregisterPreviousUser());
    }

    const registration = await buildRegistration({ services, store });

    if (registration && JSON.stringify(registration) !== acknowledgedJson) {
      acknowledgedJson = null;
      await store.dispatch(sendRegistration(registration));
      acknowledgedJson = JSON.stringify(registration);
    }
  }

  const { requestRun, stopRunner } = createTaskRunner({ services, source: 'deviceSync' }, syncDevice);
  const stopFunctions = [
    ...INPUT_SELECTORS.map((selectInput) => observeStore(store, selectInput, requestRun)),
    services.pushMessaging.subscribeToTokenChanges(requestRun),
    subscribeToForeground(requestRun),
    stopRunner,
  ];

  return () => stopFunctions.forEach((stopFunction) => stopFunction());
}
