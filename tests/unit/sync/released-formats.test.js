// Values exactly as released versions stored them. Add a migration when one fails: never edit the value.
import { selectDraft } from '@/store/drafts-slice';

import { PATIENT_PATH } from '../../support/sample-study';
import { startStore } from '../../support/start-store';
import { createStubServices } from '../../support/stub-services';

const VERSION_1_ENTRY = {
  date: '2027-03-17',
  pain: 6,
  walkMinutes: 25,
  steps: null,
  functionScores: [2, 2, 2, 2, 2],
  functionTotal: 10,
  createdAt: 1805310000000,
  updatedAt: 1805310000000,
  utcOffsetMinutes: 0,
};

const VERSION_1_OUTBOX_ITEM = {
  key: 'margaret/diaryEntries/2027-03-17',
  revision: 'V1StGXR8_Z5jdHi6B-myT',
  ownerId: 'margaret',
  kind: 'diaryEntries',
  id: '2027-03-17',
  patientId: 'patient-margaret',
  fields: VERSION_1_ENTRY,
  status: 'pending',
  attemptCount: 0,
  error: null,
};

const VERSION_1_DRAFT = { text: 'Is this swelling normal?', attachment: null };

async function startWithVersion1Slice(sliceName, fieldName, value) {
  const services = createStubServices('patient');
  const storedSlice = { [fieldName]: JSON.stringify(value), _persist: '{"version":1,"rehydrated":true}' };

  await services.keyValueStorage.setItem(`bendwell:${sliceName}`, JSON.stringify(storedSlice));

  return { ...services, ...(await startStore(services)) };
}

test('an entry queued at format version 1 is sent whole', async () => {
  const { firebase } = await startWithVersion1Slice('outbox', 'itemsByKey', {
    [VERSION_1_OUTBOX_ITEM.key]: VERSION_1_OUTBOX_ITEM,
  });

  expect(firebase.getDocument(`${PATIENT_PATH}/diaryEntries/2027-03-17`)).toMatchObject(VERSION_1_ENTRY);
});

test('a message drafted at format version 1 opens whole', async () => {
  const { store } = await startWithVersion1Slice('drafts', 'byOwnerId', {
    margaret: { 'message/patient-margaret': VERSION_1_DRAFT },
  });

  expect(selectDraft(store.getState(), 'message/patient-margaret')).toEqual(VERSION_1_DRAFT);
});
