import { HOUR_MS, MINUTE_MS } from '@bendwell/domain/time';

import { diaryRecords, saveDiaryEntry, selectDiaryEntries, selectDiaryEntry } from '@/store/diary-slice';
import { outboxItemRetried, selectOwnOutboxItems } from '@/store/outbox-slice';
import { markThreadRead } from '@/store/read-cursors-slice';

import { buildDiaryEntry, NOW, PATIENT_ID, PATIENT_PATH, TODAY } from '../../support/sample-study';
import { advanceTime, holdNextCall, startStore, stopStores } from '../../support/start-store';
import { createError } from '../../support/stub-firebase';
import { createStubServices } from '../../support/stub-services';

const ENTRY_PATH = `${PATIENT_PATH}/diaryEntries/${TODAY}`;

async function startPatient(documents) {
  const services = createStubServices('patient', documents);
  const { store } = await startStore(services);

  return {
    ...services,
    services,
    store,
    getEntry: () => selectDiaryEntry(store.getState(), PATIENT_ID, TODAY),
    async savePain(pain, date = TODAY) {
      await store.dispatch(
        saveDiaryEntry({ date, answers: { pain, walkMinutes: 10, steps: null, functionScores: [1, 1, 1, 1, 1] } }),
      );
      await advanceTime();
    },
    async switchAccount(userId) {
      services.firebase.setUserId(userId);
      await advanceTime();
    },
  };
}

test.each([
  ['2027-03-19', 'diary.futureDate'],
  ['2027-03-15', 'diary.dateTooOld'],
])('a new entry for %s is refused on 18 March as %s', async (date, reason) => {
  const { savePain } = await startPatient();

  await expect(savePain(6, date)).rejects.toMatchObject({ details: { reason } });
});

describe('a failed write', () => {
  test('stays queued however often the network fails', async () => {
    const { firebase, getEntry, savePain } = await startPatient();

    firebase.writeDocument.mockRejectedValue(createError('unknown'));
    await savePain(6);
    await advanceTime(HOUR_MS);

    expect(getEntry()).toMatchObject({ pain: 6, syncState: 'local' });
  });

  test('is repeated after 5 s', async () => {
    const { firebase, getEntry, savePain } = await startPatient();

    firebase.writeDocument.mockRejectedValueOnce(createError('unknown'));
    await savePain(6);
    await advanceTime(5000);

    expect(getEntry().syncState).toBe('synced');
  });

  test('is repeated at once when the connection returns', async () => {
    const { firebase, getEntry, networkMonitor, savePain } = await startPatient();

    firebase.writeDocument.mockRejectedValueOnce(createError('unknown'));
    await savePain(6);
    networkMonitor.setOnline(false);
    networkMonitor.setOnline(true);
    await advanceTime();

    expect(getEntry().syncState).toBe('synced');
  });

  test('reconnects the listeners once it succeeds', async () => {
    const { firebase, savePain } = await startPatient();

    firebase.writeDocument.mockRejectedValueOnce(createError('unknown'));
    await savePain(6);
    await advanceTime(5000);

    expect(firebase.reconnectListeners).toHaveBeenCalledTimes(1);
  });
});

describe('a refused write', () => {
  test('is kept as failed, with the reason', async () => {
    const { firebase, getEntry, savePain } = await startPatient();

    firebase.writeDocument.mockRejectedValue(createError('permission-denied'));
    await savePain(6);

    expect(getEntry()).toMatchObject({ pain: 6, syncState: 'failed', syncError: { code: 'permission-denied' } });
  });

  test('is sent by Retry', async () => {
    const { firebase, getEntry, savePain, store } = await startPatient();

    firebase.writeDocument
      .mockRejectedValueOnce(createError('permission-denied'))
      .mockRejectedValueOnce(createError('permission-denied'));
    await savePain(6);
    store.dispatch(outboxItemRetried(getEntry().outboxKey));
    await advanceTime();

    expect(firebase.getDocument(ENTRY_PATH).pain).toBe(6);
  });

  test('is repeated with the server time when the phone clock is ahead', async () => {
    const { firebase, savePain } = await startPatient();

    firebase.refreshToken.mockResolvedValue(NOW - HOUR_MS);
    firebase.writeDocument.mockRejectedValueOnce(createError('permission-denied'));
    await savePain(6);

    expect(firebase.getDocument(ENTRY_PATH)).toMatchObject({ createdAt: NOW - HOUR_MS, updatedAt: NOW - HOUR_MS });
  });
});

describe('concurrent edits', () => {
  test('an edit made during a send is sent after it', async () => {
    const { firebase, savePain } = await startPatient();
    const releaseWrite = holdNextCall(firebase.writeDocument);

    await savePain(6);
    await savePain(2);
    releaseWrite();
    await advanceTime();

    expect(firebase.writeDocument.mock.calls.map(([, fields]) => fields.pain)).toEqual([6, 2]);
  });

  test('a snapshot of the stored entry leaves one row, with the unsent edit', async () => {
    const { networkMonitor, savePain, store } = await startPatient();
    const storedEntry = { ...buildDiaryEntry(TODAY, { pain: 4 })[ENTRY_PATH], id: TODAY };

    networkMonitor.setOnline(false);
    await savePain(6);
    store.dispatch(diaryRecords.slice.actions.recordsReceived({ patientId: PATIENT_ID, records: [storedEntry] }));

    expect(selectDiaryEntries(store.getState(), PATIENT_ID)).toMatchObject([{ pain: 6, syncState: 'local' }]);
  });

  test('a newer entry on the server wins', async () => {
    const { getEntry, savePain } = await startPatient(buildDiaryEntry(TODAY, { pain: 9, updatedAt: NOW + MINUTE_MS }));

    await savePain(6);

    expect(getEntry()).toMatchObject({ pain: 9, syncState: 'synced' });
  });

  test('replacing an older entry on the server keeps its createdAt', async () => {
    const { firebase, savePain } = await startPatient(buildDiaryEntry(TODAY, { createdAt: NOW - HOUR_MS }));

    await savePain(6);

    expect(firebase.getDocument(ENTRY_PATH)).toMatchObject({ pain: 6, createdAt: NOW - HOUR_MS });
  });

  test('an edit wins after the phone clock steps back', async () => {
    const { clock, firebase, savePain } = await startPatient();

    await savePain(6);
    clock.advanceTime(-HOUR_MS);
    await savePain(2);

    expect(firebase.getDocument(ENTRY_PATH).pain).toBe(2);
  });

  test('a stuck item blocks no other', async () => {
    const { firebase, getEntry, savePain } = await startPatient();

    holdNextCall(firebase.writeDocument);
    await savePain(5, '2027-03-17');
    await savePain(6);

    expect(getEntry().syncState).toBe('synced');
  });
});

test('queueing an item of another kind does not rebuild the diary', async () => {
  const { savePain, store } = await startPatient();

  await savePain(6);

  const entries = selectDiaryEntries(store.getState(), PATIENT_ID);

  store.dispatch(markThreadRead(PATIENT_ID, NOW));

  expect(selectDiaryEntries(store.getState(), PATIENT_ID)).toBe(entries);
});

describe('accounts', () => {
  test('no attempt is used before Firebase has restored the user', async () => {
    const { firebase, networkMonitor, savePain, services } = await startPatient();

    networkMonitor.setOnline(false);
    await savePain(6);
    stopStores();

    const { store } = await startStore({ ...services, firebase: { ...firebase, subscribeToUserId: () => () => {} } });

    networkMonitor.setOnline(true);
    await advanceTime(MINUTE_MS);

    expect(selectOwnOutboxItems(store.getState())).toMatchObject([{ attemptCount: 0, status: 'pending' }]);
  });

  test("the patient's unsent entry is not sent while family is signed in", async () => {
    const { firebase, networkMonitor, savePain, switchAccount } = await startPatient();

    networkMonitor.setOnline(false);
    await savePain(6);
    await switchAccount('helen');
    networkMonitor.setOnline(true);
    await advanceTime(MINUTE_MS);

    expect(firebase.writeDocument).not.toHaveBeenCalled();
  });

  test("the patient's unsent entry is sent at their next sign-in", async () => {
    const { firebase, networkMonitor, savePain, switchAccount } = await startPatient();

    networkMonitor.setOnline(false);
    await savePain(6);
    await switchAccount('helen');
    networkMonitor.setOnline(true);
    await switchAccount('margaret');

    expect(firebase.getDocument(ENTRY_PATH).pain).toBe(6);
  });

  test('an acknowledgement that arrives after another user signs in is dropped', async () => {
    const { firebase, getEntry, savePain, switchAccount } = await startPatient();
    const releaseWrite = holdNextCall(firebase.writeDocument);

    await savePain(6);
    await switchAccount('helen');
    releaseWrite();
    await advanceTime();

    expect(getEntry()).toBeNull();
  });
});
