import { randomUUID } from 'node:crypto';

import { completeOverdueCalls, sendCallReminders } from '../../functions/src/calls/call-schedules';
import { getCallCredentials } from '../../functions/src/calls/get-call-credentials';
import { handleConsultationChange } from '../../functions/src/calls/handle-consultation-change';
import { scheduleConsultation } from '../../functions/src/calls/schedule-consultation';
import { createStudy } from '../support/create-study';
import { registerTestDevice } from '../support/register-test-device';
import { expectRefusal } from '../support/server-helpers';
import { writeCareTeam } from '../support/write-care-team';

const toInstant = (time) => Date.parse(`2027-03-18T${time}Z`);

const study = createStudy();
const { database } = study;
let team;
let call;
let callPath;

const getContextAt = (time, user, overrides) => study.getContext(user, { now: toInstant(time), ...overrides });

const registerPhone = (role) => registerTestDevice(study.getContext(team[role]));

async function changeCall(fields) {
  await database.updateDocument(callPath, fields);
  await handleConsultationChange(getContextAt('09:00'), { before: call, after: { ...call, ...fields } });
}

// Each test starts with a call from 10:00 to 10:30.
beforeEach(async () => {
  const consultationId = randomUUID();

  team = await writeCareTeam(database);
  callPath = `consultations/${consultationId}`;
  await scheduleConsultation(getContextAt('08:00', team.provider), {
    consultationId,
    patientId: team.patientId,
    startAt: toInstant('10:00'),
    durationMin: 30,
  });
  call = await database.readDocument(callPath);
});

afterEach(() => database.deleteDocument(callPath));

afterAll(() => study.close());

describe('pushes', () => {
  test.each([
    ['patient', ['callScheduled']],
    ['family', ['callScheduled']],
    ['provider', []],
  ])('scheduling sends the %s %j', async (role, expectedKinds) => {
    const phone = await registerPhone(role);

    await handleConsultationChange(getContextAt('08:00'), { before: null, after: call });

    expect(await phone.readPushedKinds()).toEqual(expectedKinds);
  });

  test('a scheduling event that arrives after the cancellation announces nothing', async () => {
    const phone = await registerPhone('patient');

    await changeCall({ status: 'cancelled' });
    await handleConsultationChange(getContextAt('09:01'), { before: null, after: call });

    expect(await phone.readPushedKinds()).toEqual(['callCancelled']);
  });

  test('an event for an erased patient succeeds, so that it is not retried', async () => {
    await database.deleteDocument(`patients/${team.patientId}`);

    await expect(
      handleConsultationChange(getContextAt('08:00'), { before: null, after: call }),
    ).resolves.toBeUndefined();
  });

  test('only an unlinked relative loses their reminder', async () => {
    const phones = [await registerPhone('patient'), await registerPhone('family')];

    await changeCall({ memberUserIds: [team.patient.id, team.provider.id] });

    expect(await Promise.all(phones.map((phone) => phone.readPushedKinds()))).toEqual([[], ['callCancelled']]);
  });

  test.each([
    ['09:49', []],
    ['09:50', ['callReminder']],
    ['10:05', []],
  ])('a reminder run at %s sends %j', async (time, expectedKinds) => {
    const phone = await registerPhone('provider');

    await sendCallReminders(getContextAt(time));

    expect(await phone.readPushedKinds()).toEqual(expectedKinds);
  });

  test('overlapping and later runs send one reminder', async () => {
    const phone = await registerPhone('patient');

    await Promise.all([sendCallReminders(getContextAt('09:50')), sendCallReminders(getContextAt('09:50'))]);
    await sendCallReminders(getContextAt('09:51'));

    expect(await phone.readPushedKinds()).toEqual(['callReminder']);
  });
});

describe('completion', () => {
  test.each([
    ['10:59', 'scheduled'],
    ['11:00', 'completed'],
  ])('at %s the call is %s', async (time, status) => {
    await completeOverdueCalls(getContextAt(time));

    expect(await database.readDocument(callPath)).toMatchObject({ status });
  });

  test.each(['completed', 'cancelled'])('a %s call loses its signalling documents', async (status) => {
    const paths = [`${callPath}/participants/first`, `${callPath}/signalingMessages/first`];

    await Promise.all(paths.map((path) => database.writeDocument(path, { payload: 'address' })));
    await changeCall({ status });

    expect(await Promise.all(paths.map(database.readDocument))).toEqual([null, null]);
  });
});

describe('getCallCredentials', () => {
  const TURN_SETTINGS = { TURN_SECRET: 'secret', TURN_URLS: 'turn:turn.example.test, turns:turn.example.test:443' };

  const getCredentials = (time, user, turnSettings = TURN_SETTINGS) =>
    getCallCredentials(getContextAt(time, user, { turnSettings }), { consultationId: call.id });

  test('gives a member credentials that expire when Join closes', async () => {
    expect(await getCredentials('09:50', team.family)).toMatchObject({
      iceServers: [
        {
          urls: ['turn:turn.example.test', 'turns:turn.example.test:443'],
          username: `${toInstant('11:00') / 1000}:${team.family.id}`,
        },
      ],
    });
  });

  test.each(['09:49', '11:00'])('is refused at %s', async (time) => {
    await expectRefusal(getCredentials(time, team.patient), 'calls.notOpen');
  });

  test('is refused for a non-member', async () => {
    await expectRefusal(getCredentials('10:00', team.admin), 'common.notAllowed');
  });

  test.each([
    ['TURN_URLS, TURN_SECRET', {}],
    ['TURN_URLS', { ...TURN_SETTINGS, TURN_URLS: 'https://turn.example.test' }],
  ])('names %s as missing from the settings %j', async (missingSettings, turnSettings) => {
    await expectRefusal(getCredentials('10:00', team.patient, turnSettings), 'calls.notConfigured', {
      missingSettings,
    });
  });
});
