import { MINUTE_MS } from '@bendwell/domain/time';
import { randomUUID } from 'node:crypto';

import {
  cancelConsultation,
  completeConsultation,
  declineConsultation,
} from '../../functions/src/calls/close-consultation';
import { requestConsultation } from '../../functions/src/calls/request-consultation';
import { scheduleConsultation } from '../../functions/src/calls/schedule-consultation';
import { createStudy } from '../support/create-study';
import { expectRefusal } from '../support/server-helpers';
import { writeCareTeam } from '../support/write-care-team';

const toInstant = (time) => Date.parse(`2027-03-18T${time}Z`);

const NOW = toInstant('08:00');
const REQUEST = { preferredDate: '2027-03-19', window: 'morning', reason: 'My knee is stiff' };

const study = createStudy();
const { database } = study;
let team;
let consultationId;

const callAs = (user, handler, input, now = NOW) =>
  handler(study.getContext(user, { now }), { consultationId, patientId: team.patientId, ...input });

const sendRequest = (input) => callAs(team.patient, requestConsultation, { ...REQUEST, ...input });

const scheduleCall = (time, input, user = team.provider) =>
  callAs(user, scheduleConsultation, { durationMin: 30, startAt: toInstant(time), ...input });

const scheduleOtherCall = (time, input, user) => scheduleCall(time, { consultationId: randomUUID(), ...input }, user);

const readConsultation = () => database.readDocument(`consultations/${consultationId}`);

const assignAdminToo = () =>
  database.updateDocument(`patients/${team.patientId}`, { providerUserIds: [team.provider.id, team.admin.id] });

beforeEach(async () => {
  team = await writeCareTeam(database, { timeZone: 'Europe/London' });
  consultationId = randomUUID();
});

afterAll(() => study.close());

describe('requestConsultation', () => {
  test('stores the request for the whole care team', async () => {
    await sendRequest();

    expect(await readConsultation()).toMatchObject({
      ...REQUEST,
      status: 'requested',
      requestedBy: team.patient.id,
      memberUserIds: [team.patient.id, team.family.id, team.provider.id],
    });
  });

  test('a late retry does not undo the approval', async () => {
    await sendRequest();
    await scheduleCall('10:00');
    await sendRequest();

    expect(await readConsultation()).toMatchObject({ status: 'scheduled' });
  });

  test.each(['family', 'provider'])('is refused for the %s role', async (role) => {
    await expectRefusal(callAs(team[role], requestConsultation, REQUEST), 'common.notAllowed');
  });

  test.each([
    [{ preferredDate: '2027-03-17' }, 'calls.dateInPast'],
    [{ window: 'night' }, 'common.invalidInput'],
    [{ reason: '  ' }, 'common.invalidInput'],
  ])('refuses %j', async (input, reason) => {
    await expectRefusal(sendRequest(input), reason);
  });

  test('is refused for a withdrawn patient', async () => {
    await database.updateDocument(`patients/${team.patientId}`, { status: 'withdrawn' });

    await expectRefusal(sendRequest(), 'common.readOnly');
  });

  test('refuses a fourth waiting request', async () => {
    for (const id of [randomUUID(), randomUUID(), randomUUID()]) {
      await sendRequest({ consultationId: id });
    }

    await expectRefusal(sendRequest(), 'calls.tooManyRequests');
  });
});

describe('scheduleConsultation', () => {
  test('approves a request and keeps its reason', async () => {
    await sendRequest();
    await scheduleCall('10:00');

    expect(await readConsultation()).toMatchObject({
      status: 'scheduled',
      reason: REQUEST.reason,
      providerUserId: team.provider.id,
      startAt: toInstant('10:00'),
      endAt: toInstant('10:30'),
    });
  });

  test('a retry does not conflict with itself', async () => {
    await scheduleCall('10:00');

    await expect(scheduleCall('10:00')).resolves.toBeUndefined();
  });

  test.each([
    [{ startAt: NOW }, 'calls.startInPast'],
    [{ durationMin: 14 }, 'common.invalidInput'],
    [{ durationMin: 61 }, 'common.invalidInput'],
  ])('refuses %j', async (input, reason) => {
    await expectRefusal(scheduleCall('10:00', input), reason);
  });

  test.each(['patient', 'family', 'admin'])('is refused for the %s, who is not an assigned provider', async (name) => {
    await expectRefusal(scheduleCall('10:00', {}, team[name]), 'common.notAllowed');
  });

  test("names the time of the provider's conflicting call", async () => {
    const { patientId } = await writeCareTeam(database);

    await database.updateDocument(`patients/${patientId}`, { providerUserIds: [team.provider.id] });
    await scheduleCall('10:00');

    await expectRefusal(scheduleOtherCall('10:15', { patientId }), 'calls.providerBusy', {
      startAt: toInstant('10:00'),
      endAt: toInstant('10:30'),
    });
  });

  test('two providers cannot book one patient at the same time', async () => {
    await assignAdminToo();
    await scheduleCall('10:00');

    await expectRefusal(scheduleOtherCall('10:15', {}, team.admin), 'calls.patientBusy');
  });

  test.each(['09:30', '10:30'])('accepts a call at %s, back to back with one at 10:00', async (time) => {
    await scheduleOtherCall('10:00');
    await scheduleCall(time);

    expect(await readConsultation()).toMatchObject({ status: 'scheduled' });
  });

  test('a cancelled call frees its time', async () => {
    await scheduleCall('10:00');
    await callAs(team.patient, cancelConsultation);

    await expect(scheduleOtherCall('10:00')).resolves.toBeUndefined();
  });

  test('of 20 simultaneous overlapping bookings exactly one succeeds', async () => {
    const startTimes = Array.from({ length: 20 }, (value, index) => toInstant('10:00') + index * MINUTE_MS);
    const results = await Promise.allSettled(startTimes.map((startAt) => scheduleOtherCall('10:00', { startAt })));
    const query = { collection: 'consultations', where: [['patientId', '==', team.patientId]] };

    expect(results.filter(({ reason }) => reason?.details?.reason === 'calls.providerBusy')).toHaveLength(19);
    expect(await database.readDocuments(query)).toHaveLength(1);
  });

  test('refuses a request that a colleague has already scheduled', async () => {
    await assignAdminToo();
    await sendRequest();
    await scheduleCall('10:00');

    await expectRefusal(scheduleCall('11:00', {}, team.admin), 'calls.statusChanged', { context: 'scheduled' });
  });

  test("refuses the id of another patient's request", async () => {
    const { patientId, provider } = await writeCareTeam(database);

    await sendRequest();

    await expectRefusal(scheduleCall('10:00', { patientId }, provider), 'common.notAllowed');
  });
});

describe('declineConsultation', () => {
  const declineNote = 'Please phone the ward';

  beforeEach(() => sendRequest());

  test('stores the note', async () => {
    await callAs(team.provider, declineConsultation, { declineNote });

    expect(await readConsultation()).toMatchObject({ status: 'declined', declineNote, closedAt: NOW });
  });

  test.each(['patient', 'family', 'admin'])('is refused for the %s, who is not an assigned provider', async (name) => {
    await expectRefusal(callAs(team[name], declineConsultation, { declineNote }), 'common.notAllowed');
  });

  test('needs a note', async () => {
    await expectRefusal(callAs(team.provider, declineConsultation, { declineNote: ' ' }), 'common.invalidInput');
  });

  test('refuses a second note, which the patient would never see', async () => {
    await callAs(team.provider, declineConsultation, { declineNote });

    await expectRefusal(callAs(team.provider, declineConsultation, { declineNote: 'Other' }), 'calls.statusChanged');
  });
});

describe('a scheduled call', () => {
  beforeEach(() => scheduleCall('10:00'));

  test.each(['patient', 'provider'])('is cancelled by the %s', async (role) => {
    await callAs(team[role], cancelConsultation);

    expect(await readConsultation()).toMatchObject({ status: 'cancelled', cancelledBy: team[role].id });
  });

  test.each(['family', 'admin'])('cannot be cancelled by the %s user', async (name) => {
    await expectRefusal(callAs(team[name], cancelConsultation), 'common.notAllowed');
  });

  test('keeps the first of two cancellations', async () => {
    await callAs(team.patient, cancelConsultation);
    await callAs(team.provider, cancelConsultation);

    expect(await readConsultation()).toMatchObject({ cancelledBy: team.patient.id });
  });

  test('is completed when the provider ends it', async () => {
    await callAs(team.provider, completeConsultation, {}, toInstant('10:20'));

    expect(await readConsultation()).toMatchObject({ status: 'completed' });
  });

  test.each(['patient', 'family', 'admin'])('cannot be ended by the %s user', async (name) => {
    await expectRefusal(callAs(team[name], completeConsultation, {}, toInstant('10:20')), 'common.notAllowed');
  });

  test('cannot be ended before Join opens', async () => {
    await expectRefusal(callAs(team.provider, completeConsultation, {}, toInstant('09:49')), 'calls.notOpen');
  });
});
