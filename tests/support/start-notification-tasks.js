import { startDeviceSync } from '@/notifications/device-sync';
import { startNotificationListeners } from '@/notifications/notification-listeners';
import { startReminderSync } from '@/notifications/reminder-sync';
import { selectUser } from '@/store/session-slice';
import { createAccountSubscriptions } from '@/sync/account-subscriptions';
import { createSubscriptionRegistry } from '@/sync/subscription-registry';

import { advanceTime, startStore, stopStores } from './start-store';
import { createStubServices } from './stub-services';

const stopFunctions = [];

const stopTasks = () => stopFunctions.splice(0).forEach((stopTask) => stopTask());

afterEach(stopTasks);

async function launchTasks(services) {
  const { flushStore, store } = await startStore(services);
  const context = { services, store };
  const registry = createSubscriptionRegistry(context);
  const user = selectUser(store.getState());

  stopFunctions.push(
    ...(user ? createAccountSubscriptions(user) : []).map((subscription) => registry.retain(user.id, subscription)),
    ...[startNotificationListeners, startReminderSync, startDeviceSync].map((startTask) => startTask(context)),
  );
  await advanceTime();

  return {
    ...services,
    store,

    async dispatchAction(action) {
      await store.dispatch(action);
      await advanceTime();
    },

    /** whileClosed runs between the two launches. */
    async restartApp(whileClosed) {
      await flushStore();
      stopTasks();
      stopStores();
      await whileClosed?.();

      return launchTasks(services);
    },
  };
}

/** Runs the notification tasks with no screens and the permission granted. prepareServices runs before the launch. */
export function startNotificationTasks(role, documents, prepareServices) {
  const services = createStubServices(role, documents);

  services.permissions.setStatus('notifications', 'granted');
  prepareServices?.(services);

  return launchTasks(services);
}

export const getCallableInputs = ({ firebase }, name) =>
  firebase.callFunction.mock.calls.filter(([calledName]) => calledName === name).map(([, input]) => input);
