import { selectOwnOutboxItems } from '@/store/outbox-slice';
import { markThreadRead } from '@/store/read-cursors-slice';
import { selectUser } from '@/store/session-slice';
import { selectUnreadCount } from '@/store/unread-messages';
import { createAccountSubscriptions } from '@/sync/account-subscriptions';
import { openListener } from '@/sync/open-listener';
import { startUnreadCounter } from '@/sync/unread-counter';

import { buildNumberedThread, buildReadCursor, buildThread } from '../../support/sample-messages';
import { PATIENT_ID } from '../../support/sample-study';
import { advanceTime, startStore } from '../../support/start-store';
import { createError } from '../../support/stub-firebase';
import { createStubServices } from '../../support/stub-services';

const MESSAGES = [
  { senderId: 'margaret', sentAt: 1000 },
  { senderId: 'priya', sentAt: 2000 },
  { senderId: 'helen', sentAt: 3000 },
];

async function startAccount(role, documents) {
  const services = createStubServices(role, documents);
  const { store } = await startStore(services);

  startUnreadCounter({ services, store });
  createAccountSubscriptions(selectUser(store.getState())).forEach((subscription) =>
    openListener({ services, store }, subscription),
  );
  await advanceTime();

  return { firebase: services.firebase, getUnreadCount: () => selectUnreadCount(store.getState(), PATIENT_ID), store };
}

test.each(['patient', 'family', 'provider'])("a %s's own messages are not unread", async (role) => {
  const { getUnreadCount } = await startAccount(role, buildThread(MESSAGES));

  expect(getUnreadCount()).toBe(2);
});

test('a count goes beyond the newest page', async () => {
  const { getUnreadCount } = await startAccount('patient', buildNumberedThread(70));

  expect(getUnreadCount()).toBe(70);
});

test('a provider opens no listener on a thread to count it', async () => {
  const { firebase } = await startAccount('provider', buildThread(MESSAGES));

  expect(firebase.getListeners().filter(({ query }) => query.collection?.startsWith('patients/'))).toEqual([]);
});

test('a thread with no message after its cursor is not counted', async () => {
  const { firebase } = await startAccount('provider', { ...buildThread(MESSAGES), ...buildReadCursor('priya', 3000) });

  expect(firebase.countDocuments).not.toHaveBeenCalled();
});

test('a new message is counted, even when the first request fails', async () => {
  const { firebase, getUnreadCount } = await startAccount('provider', buildThread(MESSAGES));

  firebase.countDocuments.mockRejectedValueOnce(createError('unknown'));
  firebase.setDocuments(buildThread([...MESSAGES, { senderId: 'margaret', sentAt: 4000 }]));
  await advanceTime(2000);

  expect(getUnreadCount()).toBe(3);
});

test('reading on another phone clears the count', async () => {
  const { firebase, getUnreadCount } = await startAccount('provider', buildThread(MESSAGES));

  firebase.setDocuments(buildReadCursor('priya', 3000));
  await advanceTime();

  expect(getUnreadCount()).toBe(0);
});

test('an older cursor from the server does not bring back messages that were read offline', async () => {
  const { firebase, getUnreadCount, store } = await startAccount('patient', buildThread(MESSAGES));

  firebase.writeDocument.mockRejectedValue(createError('unknown'));
  store.dispatch(markThreadRead(PATIENT_ID, 3000));
  firebase.setDocuments(buildReadCursor('margaret', 1000));
  await advanceTime();

  expect(getUnreadCount()).toBe(0);
});

test('a cursor that is denied because the stored one is later leaves the outbox', async () => {
  const { firebase, store } = await startAccount('patient', buildThread(MESSAGES));

  firebase.writeDocument.mockRejectedValue(createError('permission-denied'));
  store.dispatch(markThreadRead(PATIENT_ID, 2000));
  firebase.setDocuments(buildReadCursor('margaret', 3000));
  await advanceTime();

  expect(selectOwnOutboxItems(store.getState())).toEqual([]);
});
