import { randomUUID } from 'node:crypto';

import { buildEmptySummary } from '../../functions/src/flags/patient-summary';
import { summarizeThread } from '../../functions/src/messages/summarize-thread';
import { createStudy } from '../support/create-study';

const SENT_AT_BY_ID = { a: 1000, b: 2000, c: 2000 };

const { close, database } = createStudy();
let patientId;

beforeEach(async () => {
  patientId = randomUUID();
  await database.writeDocument(`patientSummaries/${patientId}`, buildEmptySummary(['priya']));
});
afterAll(close);

const readSummary = () => database.readDocument(`patientSummaries/${patientId}`);

function deliverEvent(id) {
  const sender = { senderId: 'margaret', senderName: 'Margaret Ellison' };
  const after = { ...sender, id, kind: 'text', body: 'Is this normal?', sentAt: SENT_AT_BY_ID[id] };

  return summarizeThread({ database }, { after, params: { patientId } });
}

test('the summary holds the time, sender and preview of the last message', async () => {
  await deliverEvent('a');

  expect(await readSummary()).toMatchObject({
    lastMessageAt: 1000,
    lastMessage: { senderId: 'margaret', senderName: 'Margaret Ellison', kind: 'text', preview: 'Is this normal?' },
  });
});

test.each(['abc', 'acb', 'bac', 'bca', 'cab', 'cba', 'abcab'])(
  'events in the order %s leave the newest message',
  async (order) => {
    for (const id of order) {
      await deliverEvent(id);
    }

    expect(await readSummary()).toMatchObject({ lastMessageAt: 2000, lastMessage: { id: 'c' } });
  },
);

test('an event for an erased patient creates no summary', async () => {
  await database.deleteDocument(`patientSummaries/${patientId}`);
  await deliverEvent('a');

  expect(await readSummary()).toBeNull();
});
