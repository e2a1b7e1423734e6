import { buildCallTimes, COMPLETION_DELAY_MS, JOIN_LEAD_MS } from '@bendwell/domain/consultations';
import { MINUTE_MS } from '@bendwell/domain/time';
import { assertFails } from '@firebase/rules-unit-testing';
import { randomUUID } from 'node:crypto';

import { createClosedConsultationsQuery, createOpenConsultationsQuery } from '../../src/api/consultations-api';
import { createInboxQuery, createPresenceQuery } from '../../src/api/signaling-api';
import {
  getClient,
  listAllowedCallers,
  listAllowedWriters,
  MEMBERS,
  PATIENT,
  SERVER_TIME,
  setUpRulesEnvironment,
  writeAsServer,
} from '../support/rules-environment';

const CALL_PATH = 'consultations/c1';
const PRESENCE_PATH = `${CALL_PATH}/participants/patient`;
const MESSAGE_PATH = `${CALL_PATH}/signalingMessages/m1`;
const PRESENCE = { sessionId: randomUUID(), isMuted: false, updatedAt: SERVER_TIME };
const MESSAGE = {
  senderId: 'patient',
  senderSessionId: randomUUID(),
  recipientId: 'provider',
  recipientSessionId: randomUUID(),
  sequenceNumber: 1,
  payload: '{}',
};

const buildCall = ({ startOffsetMs = 0, status = 'scheduled' } = {}) => ({
  ...buildCallTimes(Date.now() + startOffsetMs, 30),
  memberUserIds: [PATIENT.userId, ...PATIENT.familyUserIds, ...PATIENT.providerUserIds],
  status,
});

setUpRulesEnvironment();

beforeEach(() => writeAsServer(CALL_PATH, buildCall()));

test('only members read a consultation', async () => {
  expect(await listAllowedCallers((client) => client.get(CALL_PATH))).toEqual(MEMBERS);
});

test.each([
  ['open', createOpenConsultationsQuery('family')],
  ['closed', createClosedConsultationsQuery({ limit: 10, patientId: 'p1', userId: 'family' })],
])("only that user lists a user's %s consultations", async (description, query) => {
  expect(await listAllowedCallers((client) => client.list(query))).toEqual(['family']);
});

test.each([
  ['creates', undefined],
  ['updates', buildCall()],
])('nobody %s a consultation', async (operation, storedFields) => {
  expect(await listAllowedWriters(CALL_PATH, () => buildCall({ status: 'cancelled' }), storedFields)).toEqual([]);
});

test('only members see who is in the call', async () => {
  expect(await listAllowedCallers((client) => client.list(createPresenceQuery('c1')))).toEqual(MEMBERS);
});

test('only members write their own presence', async () => {
  const writePresence = (client, caller) => client.set(`${CALL_PATH}/participants/${caller}`, PRESENCE);

  expect(await listAllowedCallers(writePresence)).toEqual(MEMBERS);
});

test("only the patient updates the patient's presence", async () => {
  expect(await listAllowedWriters(PRESENCE_PATH, () => PRESENCE, PRESENCE)).toEqual(['patient']);
});

test('only members send a signalling message', async () => {
  expect(await listAllowedWriters(MESSAGE_PATH, (senderId) => ({ ...MESSAGE, senderId }))).toEqual(MEMBERS);
});

test("only the patient sends in the patient's name", async () => {
  expect(await listAllowedWriters(MESSAGE_PATH, () => MESSAGE)).toEqual(['patient']);
});

test('nobody changes a signalling message', async () => {
  expect(await listAllowedWriters(MESSAGE_PATH, (senderId) => ({ ...MESSAGE, senderId }), MESSAGE)).toEqual([]);
});

test.each([
  ['provider', ['provider']],
  ['otherPatient', []],
])('the inbox of %s is read by %j', async (userId, expectedCallers) => {
  const query = createInboxQuery({ roomName: 'c1', sessionId: MESSAGE.recipientSessionId, userId });

  expect(await listAllowedCallers((client) => client.list(query))).toEqual(expectedCallers);
});

test.each([CALL_PATH, PRESENCE_PATH, MESSAGE_PATH])('nobody deletes %s', async (path) => {
  expect(await listAllowedCallers((client) => client.delete(path))).toEqual([]);
});

test.each([
  ['a recipient who is not a member', { recipientId: 'otherPatient' }],
  ['an oversized payload', { payload: 'x'.repeat(32_001) }],
  ['an extra field', { note: 'extra' }],
])('a signalling message cannot have %s', async (description, fields) => {
  await assertFails(getClient('patient').set(MESSAGE_PATH, { ...MESSAGE, ...fields }));
});

describe.each([
  ['presence', PRESENCE_PATH, PRESENCE],
  ['a signalling message', MESSAGE_PATH, MESSAGE],
])('%s', (name, path, fields) => {
  test.each([
    ['just before Join opens', [], { startOffsetMs: JOIN_LEAD_MS + MINUTE_MS }],
    ['just after Join opens', ['patient'], { startOffsetMs: JOIN_LEAD_MS - MINUTE_MS }],
    ['just before Join closes', ['patient'], { startOffsetMs: -COMPLETION_DELAY_MS - 29 * MINUTE_MS }],
    ['just after Join closes', [], { startOffsetMs: -COMPLETION_DELAY_MS - 31 * MINUTE_MS }],
    ['after the call has been ended', [], { status: 'completed' }],
  ])('%s is written by %j', async (description, expectedCallers, callOptions) => {
    await writeAsServer(CALL_PATH, buildCall(callOptions));

    expect(await listAllowedCallers((client) => client.set(path, fields))).toEqual(expectedCallers);
  });
});
