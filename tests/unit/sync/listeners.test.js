import { MINUTE_MS } from '@bendwell/domain/time';

import { selectDiaryEntries } from '@/store/diary-slice';
import { markPatientOpened } from '@/store/patients-slice';
import { createSubscriptionRegistry } from '@/sync/subscription-registry';
import { createCaseloadSubscriptions, createDiarySubscriptions } from '@/sync/subscriptions';

import { buildDiaryEntry, NOW, PATIENT_ID, PATIENT_PATH, TODAY } from '../../support/sample-study';
import { advanceTime, startStore } from '../../support/start-store';
import { createError } from '../../support/stub-firebase';
import { createStubServices } from '../../support/stub-services';

const [DIARY_SUBSCRIPTION] = createDiarySubscriptions(PATIENT_ID);

async function startProvider() {
  const services = createStubServices('provider', buildDiaryEntry(TODAY, { syncedAt: NOW }));
  const { store } = await startStore(services);
  const registry = createSubscriptionRegistry({ services, store });

  createCaseloadSubscriptions('priya').forEach((subscription) => registry.retain('priya', subscription));

  const release = registry.retain('priya', DIARY_SUBSCRIPTION);

  await advanceTime();

  return {
    firebase: services.firebase,
    registry,
    release,
    store,
    getDiaryListeners: () =>
      services.firebase.getListeners().filter(({ query }) => query.collection === `${PATIENT_PATH}/diaryEntries`),
    getEntries: () => selectDiaryEntries(store.getState(), PATIENT_ID),
  };
}

test('two screens share one listener', async () => {
  const { getDiaryListeners, registry } = await startProvider();

  registry.retain('priya', DIARY_SUBSCRIPTION);

  expect(getDiaryListeners()).toHaveLength(1);
});

test('the last release closes the listener', async () => {
  const { getDiaryListeners, release } = await startProvider();

  release();

  expect(getDiaryListeners()).toEqual([]);
});

test('a later listener asks only for records synced from 5 minutes before the cursor', async () => {
  const { getDiaryListeners, registry, release } = await startProvider();

  release();
  registry.retain('priya', DIARY_SUBSCRIPTION);

  expect(getDiaryListeners()[0].query.where).toEqual([['syncedAt', '>', NOW - 5 * MINUTE_MS]]);
});

test('a failing listener re-subscribes with back-off from 1 s to 60 s', async () => {
  const { firebase, getDiaryListeners } = await startProvider();
  const attemptTimes = [Date.now()];

  jest.spyOn(firebase, 'subscribeToDocuments').mockImplementation((query, onDocuments, onError) => {
    attemptTimes.push(Date.now());
    onError(createError('unavailable'));

    return () => {};
  });
  getDiaryListeners()[0].onError(createError('unavailable'));
  await advanceTime(183_000);

  expect(attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1000)).toEqual([
    1, 2, 4, 8, 16, 32, 60, 60,
  ]);
});

test('a denied listener deletes the cache when the loss of access is confirmed', async () => {
  const { firebase, getDiaryListeners, getEntries } = await startProvider();

  firebase.readDocument.mockRejectedValue(createError('permission-denied'));
  getDiaryListeners()[0].onError(createError('permission-denied'));
  await advanceTime();

  expect(getEntries()).toEqual([]);
});

test('a denied listener keeps the cache when access cannot be checked', async () => {
  const { firebase, getDiaryListeners, getEntries } = await startProvider();

  firebase.readDocument.mockRejectedValue(createError('unknown'));
  getDiaryListeners()[0].onError(createError('permission-denied'));
  await advanceTime();

  expect(getEntries()).toHaveLength(1);
});

test("another user's sign-in leaves none of the earlier user's data, even after a late snapshot", async () => {
  const { firebase, getEntries } = await startProvider();

  firebase.setDocument(...Object.entries(buildDiaryEntry('2027-03-17'))[0]);
  firebase.setUserId('helen');
  await advanceTime();

  expect(getEntries()).toEqual([]);
});

test.each([
  [4, 1],
  [5, 0],
])('after %i other patients are opened, %i entries of the first stay cached', async (otherCount, entryCount) => {
  const { getEntries, store } = await startProvider();

  [PATIENT_ID, ...'abcde'.slice(0, otherCount)].forEach((patientId) => store.dispatch(markPatientOpened(patientId)));

  expect(getEntries()).toHaveLength(entryCount);
});
