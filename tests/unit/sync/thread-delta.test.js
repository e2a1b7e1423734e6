import { DAY_MS } from '@bendwell/domain/time';

import { selectThread } from '@/store/messages-slice';
import { createMessagesSubscription } from '@/sync/messages-subscriptions';
import { openListener } from '@/sync/open-listener';

import { buildThread } from '../../support/sample-messages';
import { PATIENT_ID } from '../../support/sample-study';
import { advanceTime, startStore } from '../../support/start-store';
import { createStubServices } from '../../support/stub-services';

const SUBSCRIPTION = createMessagesSubscription(PATIENT_ID);

const listDailyMessages = (dayCount) =>
  Array.from({ length: dayCount }, (_, index) => ({ body: `Day ${index + 1}`, sentAt: (index + 1) * DAY_MS }));

const listBodies = (messages) => messages.map(({ body }) => body);

/** Stores storedMessages on the phone, then opens a new listener on a thread of serverMessages. */
async function reopenThread({ serverMessages, storedMessages }) {
  const services = createStubServices('patient', buildThread(storedMessages));
  const { store } = await startStore(services);
  const closeListener = openListener({ services, store }, SUBSCRIPTION);

  await advanceTime();
  closeListener();
  services.firebase.setDocuments(buildThread(serverMessages));

  const readMessages = await services.firebase.readDocuments(SUBSCRIPTION.getQuery(store.getState()));

  openListener({ services, store }, SUBSCRIPTION);
  await advanceTime();

  return { newestPage: selectThread(store.getState(), PATIENT_ID).newestPage, readMessages };
}

test('a reopened listener reads from the newest stored message onwards', async () => {
  const { readMessages } = await reopenThread({
    storedMessages: listDailyMessages(30),
    serverMessages: listDailyMessages(31),
  });

  expect(listBodies(readMessages)).toEqual(['Day 31', 'Day 30']);
});

test('new messages join the stored ones', async () => {
  const { newestPage } = await reopenThread({
    storedMessages: listDailyMessages(2),
    serverMessages: listDailyMessages(3),
  });

  expect(listBodies(newestPage)).toEqual(['Day 3', 'Day 2', 'Day 1']);
});

test('more than a page of new messages replaces the stored page, leaving no gap', async () => {
  const serverMessages = listDailyMessages(60);
  const { newestPage } = await reopenThread({ storedMessages: listDailyMessages(2), serverMessages });

  expect(listBodies(newestPage)).toEqual(listBodies(serverMessages.slice(10)).reverse());
});

test('a message that became visible after a later one is not missed', async () => {
  const { newestPage } = await reopenThread({
    storedMessages: listDailyMessages(2),
    serverMessages: [...listDailyMessages(2), { body: 'Delayed', sentAt: 2 * DAY_MS - 1 }],
  });

  expect(listBodies(newestPage)).toEqual(['Day 2', 'Delayed', 'Day 1']);
});
