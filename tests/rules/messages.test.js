import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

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

const PATH = 'patients/p1/messages/m1';
const THREAD_QUERY = { collection: 'patients/p1/messages', orderBy: [['sentAt', 'desc']], limit: 50 };

const buildMessage = (senderId, { role = 'patient' } = {}) => ({
  senderId,
  senderName: `A ${role}`,
  senderRole: role,
  kind: 'text',
  body: 'Is this much swelling normal?',
  mediaKey: null,
  durationSec: null,
  sentAt: SERVER_TIME,
});

const sendAsPatient = (fields) => getClient('patient').set(PATH, { ...buildMessage('patient'), ...fields });

setUpRulesEnvironment();

test('members get a message, even one that does not exist', async () => {
  expect(await listAllowedCallers((client) => client.get(PATH))).toEqual(MEMBERS);
});

test.each(['active', 'withdrawn', 'completed'])('members list the thread of a patient who is %s', async (status) => {
  await writeAsServer('patients/p1', { ...PATIENT, status });

  expect(await listAllowedCallers((client) => client.list(THREAD_QUERY))).toEqual(MEMBERS);
});

test('members send as themselves', async () => {
  expect(await listAllowedWriters(PATH, buildMessage)).toEqual(MEMBERS);
});

test.each(['withdrawn', 'completed'])('nobody sends in the thread of a patient who is %s', async (status) => {
  await writeAsServer('patients/p1', { ...PATIENT, status });

  expect(await listAllowedWriters(PATH, buildMessage)).toEqual([]);
});

test('nobody changes a sent message', async () => {
  expect(await listAllowedWriters(PATH, buildMessage, buildMessage('patient'))).toEqual([]);
});

test('nobody deletes a sent message', async () => {
  await sendAsPatient({});

  expect(await listAllowedCallers((client) => client.delete(PATH))).toEqual([]);
});

test('accepts 4,000 characters', async () => {
  await assertSucceeds(sendAsPatient({ body: 'é'.repeat(4000) }));
});

test('refuses 4,001 characters', async () => {
  await assertFails(sendAsPatient({ body: 'a'.repeat(4001) }));
});

test('counts an emoji as two characters', async () => {
  await assertFails(sendAsPatient({ body: '🙂'.repeat(2001) }));
});

test.each([
  { kind: 'photo', mediaKey: 'patients/p1/patient/m1.jpg' },
  { kind: 'photo', mediaKey: 'patients/p1/patient/m1.jpg', body: 'Is this bruise normal?' },
  { kind: 'voice', mediaKey: 'patients/p1/patient/m1.m4a', durationSec: 120 },
  { kind: 'video', mediaKey: 'patients/p1/patient/m1.mov', durationSec: 60 },
])('accepts %j', async (fields) => {
  await assertSucceeds(sendAsPatient({ body: null, ...fields }));
});

test.each([
  { senderId: 'provider' },
  { senderName: 'A provider' },
  { senderRole: 'provider' },
  { sentAt: 0 },
  { body: '  ' },
  { state: 'sent' },
  { kind: 'photo', mediaKey: null },
  { kind: 'photo', mediaKey: 'patients/p2/patient/m1.jpg' },
  { kind: 'photo', mediaKey: 'patients/p1/family/m1.jpg' },
  { kind: 'photo', mediaKey: 'patients/p1/patient/m2.jpg' },
  { kind: 'photo', mediaKey: 'patients/p1/patient/m1.mp4' },
  { kind: 'voice', mediaKey: 'patients/p1/patient/m1.m4a', durationSec: 121 },
  { kind: 'video', mediaKey: 'patients/p1/patient/m1.mp4', durationSec: 61 },
])('refuses %j', async (fields) => {
  await assertFails(sendAsPatient(fields));
});
