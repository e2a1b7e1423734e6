import { attachFileToDraft, sendMessageDraft, updateMessageDraft } from '@/store/message-drafts';
import { deleteUnsentMessage, selectThread, selectUnsentMessages } from '@/store/messages-slice';
import { endSession } from '@/store/session-thunks';
import { startAttachmentCleanup } from '@/sync/attachment-cleanup';
import { createMessagesSubscription } from '@/sync/messages-subscriptions';
import { openListener } from '@/sync/open-listener';

import { buildUser, PATIENT_ID, PATIENT_PATH } from '../../support/sample-study';
import { advanceTime, holdNextCall, startStore, stopStores } from '../../support/start-store';
import { createError } from '../../support/stub-firebase';
import { createStubServices } from '../../support/stub-services';

const ADDRESS = { ownerId: 'margaret', patientId: PATIENT_ID };

let firebase;
let services;
let store;

// As the rules do, this denies a write to an existing message.
async function createDocument(path, fields) {
  if (firebase.getDocument(path)) {
    throw createError('permission-denied');
  }

  firebase.setDocument(path, { ...fields, sentAt: services.clock.getTime() });
}

const rejectAsOffline = () => Promise.reject(createError('unknown'));

beforeEach(async () => {
  services = createStubServices('patient');
  ({ firebase } = services);
  firebase.writeDocument.mockImplementation(createDocument);
  jest.spyOn(services.mediaStore, 'put').mockImplementation(async () => {});
  ({ store } = await startStore(services));
  startAttachmentCleanup({ services, store });
});

const loseNextAcknowledgement = () =>
  firebase.writeDocument.mockImplementationOnce((path, fields) => createDocument(path, fields).then(rejectAsOffline));

const getUnsentMessages = () => selectUnsentMessages(store.getState(), PATIENT_ID);

/** Lists each stored message's body, or its kind when it has none, in the order of writing. */
async function listStoredMessages() {
  const messages = await firebase.readDocuments({ collection: `${PATIENT_PATH}/messages` });

  return messages.map(({ body, kind }) => body ?? kind);
}

async function sendText(text) {
  store.dispatch(updateMessageDraft(ADDRESS, { text }));
  await store.dispatch(sendMessageDraft(ADDRESS));
  await advanceTime();
}

async function sendPhoto() {
  await store.dispatch(
    attachFileToDraft(ADDRESS, await services.mediaPicker.pickMedia({ source: 'library', kind: 'photo' })),
  );
  await sendText('');
}

describe('a text', () => {
  test('takes one request', async () => {
    await sendText('Hello');

    expect(firebase.writeDocument).toHaveBeenCalledTimes(1);
    expect(firebase.readDocument).not.toHaveBeenCalled();
  });

  test('is sent once when Send is pressed twice', async () => {
    await Promise.all([sendText('Hello'), store.dispatch(sendMessageDraft(ADDRESS))]);

    expect(await listStoredMessages()).toEqual(['Hello']);
  });

  test('stays in the thread between its acknowledgement and its snapshot', async () => {
    await sendText('Hello');

    expect(selectThread(store.getState(), PATIENT_ID).acknowledgedMessages).toMatchObject([{ body: 'Hello' }]);
  });

  test('fails after 3 attempts in 15 s', async () => {
    firebase.writeDocument.mockImplementation(rejectAsOffline);
    await sendText('Hello');
    await advanceTime(15_000);

    expect(firebase.writeDocument).toHaveBeenCalledTimes(3);
    expect(getUnsentMessages()).toMatchObject([{ sendError: { code: 'unknown' } }]);
  });

  test('is stored once when the connection drops before its acknowledgement', async () => {
    loseNextAcknowledgement();
    await sendText('Hello');
    await advanceTime(5000);

    expect(await listStoredMessages()).toEqual(['Hello']);
    expect(getUnsentMessages()).toEqual([]);
  });

  test('that has failed becomes sent when the listener delivers it', async () => {
    loseNextAcknowledgement().mockImplementation(rejectAsOffline);
    await sendText('Hello');
    await advanceTime(15_000);
    openListener({ services, store }, createMessagesSubscription(PATIENT_ID));
    await advanceTime();

    expect(getUnsentMessages()).toEqual([]);
    expect(selectThread(store.getState(), PATIENT_ID)).toMatchObject({
      acknowledgedMessages: [],
      newestPage: [{ body: 'Hello' }],
    });
  });

  test('carries the new name of a sender who was renamed while it was queued', async () => {
    firebase.writeDocument.mockImplementationOnce(rejectAsOffline);
    await sendText('Hello');
    firebase.setDocuments(buildUser('margaret', { displayName: 'Margaret Shaw' }));
    await advanceTime(5000);

    expect(firebase.writeDocument.mock.lastCall[1]).toMatchObject({ senderName: 'Margaret Shaw' });
  });
});

describe('order', () => {
  test('a text waits for the write before it', async () => {
    const releaseWrite = holdNextCall(firebase.writeDocument);

    await sendText('First');
    await sendText('Second');
    releaseWrite();
    await advanceTime();

    expect(await listStoredMessages()).toEqual(['First', 'Second']);
  });

  test('a text follows a photo that uploads quickly', async () => {
    setTimeout(holdNextCall(services.mediaStore.put), 1000);
    await sendPhoto();
    await sendText('Is this normal?');
    await advanceTime(1000);

    expect(await listStoredMessages()).toEqual(['photo', 'Is this normal?']);
  });

  test('a text does not wait for a slow upload', async () => {
    holdNextCall(services.mediaStore.put);
    await sendPhoto();
    await advanceTime(1500);
    await sendText('Is this normal?');

    expect(await listStoredMessages()).toEqual(['Is this normal?']);
  });
});

describe('a photo', () => {
  test('leaves app storage once it is sent', async () => {
    await sendPhoto();

    expect(await services.fileSystem.listFileNames()).toEqual([]);
  });

  test('is queued without its absolute path, and is sent from app storage after a restart', async () => {
    services.mediaStore.put.mockImplementationOnce(rejectAsOffline);
    await sendPhoto();
    expect(services.keyValueStorage.getValuesByKey()['bendwell:outbox']).not.toContain('file://');

    stopStores();
    await startStore(services);
    expect(services.mediaStore.put.mock.lastCall[0].uri).toMatch('file:///app-storage/outbox/');
    expect(await listStoredMessages()).toEqual(['photo']);
  });

  test('whose file is missing fails alone', async () => {
    services.mediaStore.put.mockImplementationOnce(rejectAsOffline);
    await sendPhoto();
    await services.fileSystem.removeDirectory('outbox');
    await sendText('Is this normal?');
    await advanceTime(5000);

    expect(getUnsentMessages()).toMatchObject([{ sendError: { details: { reason: 'media.fileMissing' } } }]);
    expect(await listStoredMessages()).toEqual(['Is this normal?']);
  });

  test('is sent when its upload is refused because an earlier attempt wrote the message', async () => {
    loseNextAcknowledgement();
    await sendPhoto();
    services.mediaStore.put.mockRejectedValue(
      createError('functions/failed-precondition', { reason: 'media.alreadySent' }),
    );
    await advanceTime(5000);

    expect(getUnsentMessages()).toEqual([]);
  });

  test('is not sent when it is deleted during its upload', async () => {
    const finishUpload = holdNextCall(services.mediaStore.put);

    await sendPhoto();
    store.dispatch(deleteUnsentMessage(getUnsentMessages()[0]));
    finishUpload();
    await advanceTime();

    expect(await listStoredMessages()).toEqual([]);
  });

  test('keeps its file when its sender signs out', async () => {
    services.mediaStore.put.mockImplementation(rejectAsOffline);
    await sendPhoto();
    await store.dispatch(endSession());

    expect(await services.fileSystem.listFileNames()).toHaveLength(1);
  });
});
