import { draftSaved, selectOwnDrafts } from '@/store/drafts-slice';
import { attachFileToDraft, sendMessageDraft, updateMessageDraft } from '@/store/message-drafts';
import { selectOwnOutboxItems } from '@/store/outbox-slice';
import { markPatientOpened, receivePatients } from '@/store/patients-slice';
import { endSession, signIn } from '@/store/session-thunks';
import { startAttachmentCleanup } from '@/sync/attachment-cleanup';
import { startUnsentMessageCleanup } from '@/sync/unsent-message-cleanup';

import { PATIENT_ID } from '../../support/sample-study';
import { advanceTime, startStore } from '../../support/start-store';
import { createError } from '../../support/stub-firebase';
import { createStubServices } from '../../support/stub-services';

const ADDRESS = { ownerId: 'priya', patientId: PATIENT_ID };

let services;
let store;

beforeEach(async () => {
  services = createStubServices('provider');
  ({ store } = await startStore(services));
  startAttachmentCleanup({ services, store });
  startUnsentMessageCleanup({ services, store });
  store.dispatch(receivePatients([{ id: PATIENT_ID }]));
  store.dispatch(updateMessageDraft(ADDRESS, { text: 'How is the knee?' }));
});

const listDrafts = () => Object.values(selectOwnDrafts(store.getState()));

async function signOutAndIn() {
  await store.dispatch(endSession());
  await store.dispatch(signIn({ email: 'priya@example.test', password: 'any-password' }));
}

describe('losing access to a patient', () => {
  test('deletes the message draft and no other draft', () => {
    store.dispatch(draftSaved({ ownerId: 'priya', key: 'form', value: { text: 'Unrelated' } }));
    store.dispatch(receivePatients([]));

    expect(listDrafts()).toEqual([{ text: 'Unrelated' }]);
  });

  test('deletes a failed message with its file', async () => {
    const photo = await services.mediaPicker.pickMedia({ source: 'library', kind: 'photo' });

    jest.spyOn(services.mediaStore, 'put').mockRejectedValue(createError('functions/permission-denied'));
    await store.dispatch(attachFileToDraft(ADDRESS, photo));
    await store.dispatch(sendMessageDraft(ADDRESS));
    await advanceTime();
    store.dispatch(receivePatients([]));
    await advanceTime();

    expect(selectOwnOutboxItems(store.getState())).toEqual([]);
    expect(await services.fileSystem.listFileNames()).toEqual([]);
  });

  test('while signed out deletes the draft at the next sign-in', async () => {
    await signOutAndIn();
    store.dispatch(receivePatients([]));

    expect(listDrafts()).toEqual([]);
  });
});

describe("an assigned patient's draft", () => {
  test('outlasts a sign-out', async () => {
    await signOutAndIn();
    store.dispatch(receivePatients([{ id: PATIENT_ID }]));

    expect(listDrafts()).toMatchObject([{ text: 'How is the knee?' }]);
  });

  test("outlasts the eviction of the patient's cached records", () => {
    [PATIENT_ID, 'b', 'c', 'd', 'e', 'f'].forEach((patientId) => store.dispatch(markPatientOpened(patientId)));

    expect(listDrafts()).toMatchObject([{ text: 'How is the knee?' }]);
  });
});
