import { addDays, MINUTE_MS } from '@bendwell/domain/time';
import * as fc from 'fast-check';

import { saveDiaryEntry } from '@/store/diary-slice';
import { sendMessageDraft, updateMessageDraft } from '@/store/message-drafts';
import { outboxItemRetried, selectOwnOutboxItems } from '@/store/outbox-slice';

import { PATIENT_ID, PATIENT_PATH, TODAY } from '../../support/sample-study';
import { advanceTime, startStore, stopStores } from '../../support/start-store';
import { createError } from '../../support/stub-firebase';
import { createStubServices } from '../../support/stub-services';

const RESPONSE_DELAY_MS = 300;
const USER_IDS = ['margaret', 'helen'];

const stepArbitrary = fc.oneof(
  fc.tuple(fc.constant('sendMessage')),
  fc.tuple(fc.constant('saveDiary'), fc.constantFrom(TODAY, addDays(TODAY, -1)), fc.nat(10)),
  fc.tuple(fc.constant('failWrites'), fc.constantFrom('drop', 'lostAcknowledgement', 'refusal'), fc.nat(4)),
  fc.tuple(fc.constant('setOnline'), fc.boolean()),
  fc.tuple(fc.constant('switchAccount'), fc.constantFrom(...USER_IDS)),
  fc.tuple(fc.constant('restartApp')),
  fc.tuple(fc.constant('advanceTime'), fc.constantFrom(100, 400, 6000, 20_000)),
);

/** Makes each write slow, and subject to the next of `faults`. Like the rules, it never replaces a message. */
function injectWriteFaults(firebase, { faults, onStored }) {
  const storeDocument = firebase.writeDocument.getMockImplementation();

  firebase.writeDocument.mockImplementation(async (path, fields, options) => {
    const fault = path.includes('/messages/') && firebase.getDocument(path) ? 'refusal' : faults.shift();

    if (!fault || fault === 'lostAcknowledgement') {
      storeDocument(path, fields, options);
      onStored(fields);
    }

    await new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS));

    if (fault) {
      throw createError(fault === 'refusal' ? 'permission-denied' : 'unknown');
    }
  });
}

/** Runs `steps`, then lets each user retry on a good connection. Returns what was entered and what the server has. */
async function runSteps(steps) {
  const services = createStubServices('patient');
  const { firebase, networkMonitor } = services;
  const entered = { bodies: [], painByDate: {} };
  const faults = [];
  const writes = [];
  let userId = 'margaret';
  let { store } = await startStore(services);

  const actions = {
    advanceTime,
    failWrites: (fault, count) => faults.push(...Array(count).fill(fault)),
    setOnline: networkMonitor.setOnline,
    async restartApp() {
      stopStores();
      ({ store } = await startStore(services));
    },
    async saveDiary(date, pain) {
      await actions.switchAccount('margaret');
      await store.dispatch(saveDiaryEntry({ date, answers: { pain, functionScores: [] } }));
      entered.painByDate[date] = pain;
    },
    async sendMessage() {
      const address = { ownerId: userId, patientId: PATIENT_ID };
      const text = `${userId} ${entered.bodies.length}`;

      store.dispatch(updateMessageDraft(address, { text }));
      await store.dispatch(sendMessageDraft(address));
      entered.bodies.push(text);
    },
    async switchAccount(nextUserId) {
      userId = nextUserId;
      firebase.setUserId(userId);
      await advanceTime();
    },
  };

  injectWriteFaults(firebase, {
    faults,
    onStored: (fields) => writes.push({ authorId: fields.body?.split(' ')[0] ?? 'margaret', signedInUserId: userId }),
  });

  for (const [actionName, ...parameters] of steps) {
    await actions[actionName](...parameters);
    await advanceTime(5);
  }

  faults.length = 0;
  networkMonitor.setOnline(true);

  for (const nextUserId of USER_IDS) {
    await actions.switchAccount(nextUserId);
    await advanceTime(MINUTE_MS);
    selectOwnOutboxItems(store.getState()).forEach((item) => store.dispatch(outboxItemRetried(item.key)));
    await advanceTime(MINUTE_MS);
  }

  stopStores();

  return {
    entered,
    writes,
    readCollection: (name) => firebase.readDocuments({ collection: `${PATIENT_PATH}/${name}` }),
  };
}

const assertForAnySteps = (checkResult) =>
  fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 40, size: 'max' }), async (steps) =>
      checkResult(await runSteps(steps)),
    ),
    { numRuns: 100, seed: 20270318 },
  );

describe('through drops, lost acknowledgements, refusals, restarts and account switches', () => {
  test('every message is stored exactly once', () =>
    assertForAnySteps(async ({ entered, readCollection }) => {
      const messages = await readCollection('messages');

      expect(messages.map((message) => message.body).sort()).toEqual(entered.bodies.sort());
    }));

  test('the last edit of every diary entry is stored', () =>
    assertForAnySteps(async ({ entered, readCollection }) => {
      const entries = await readCollection('diaryEntries');

      expect(Object.fromEntries(entries.map(({ date, pain }) => [date, pain]))).toEqual(entered.painByDate);
    }));

  test('nothing is written as another user', () =>
    assertForAnySteps(({ writes }) => {
      expect(writes.filter(({ authorId, signedInUserId }) => authorId !== signedInUserId)).toEqual([]);
    }));
});
