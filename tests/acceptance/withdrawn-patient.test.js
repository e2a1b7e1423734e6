import { buildCallTimes } from '@bendwell/domain/consultations';
import { DAY_MS, MINUTE_MS } from '@bendwell/domain/time';
import { randomUUID } from 'node:crypto';

import { getLocalDate } from '@/utils/local-dates';

import { setPatientStatus } from '../../functions/src/participants/set-patient-status';
import { pressTexts } from '../support/admin-steps';
import { buildCall } from '../support/sample-consultations';
import { buildResource } from '../support/sample-resources';
import { startDevice } from '../support/start-device';
import { createCareTeam, createExercise, createPlan, getContext, writeDocument } from '../support/study-fixtures';

const ARTICLE_TITLE = `Stairs ${randomUUID().slice(0, 8)}`;

let team;

function buildHistory({ patient, patientId, provider }) {
  const now = Date.now();
  const date = getLocalDate(now);
  const record = { createdAt: now, syncedAt: now, updatedAt: now, utcOffsetMinutes: 0 };
  const sender = { senderId: provider.id, senderName: provider.displayName, senderRole: 'provider' };
  const members = { memberUserIds: [patient.id, provider.id], patientId, providerUserId: provider.id };

  return {
    [`patients/${patientId}/diaryEntries/${date}`]: {
      ...record,
      date,
      pain: 4,
      walkMinutes: 25,
      steps: 1850,
      functionScores: [2, 2, 2, 2, 2],
      functionTotal: 10,
    },
    [`patients/${patientId}/romReadings/reading`]: {
      ...record,
      knee: 'right',
      motion: 'flexion',
      angleDeg: 96,
      takenAt: now,
      discardedAt: null,
    },
    [`patients/${patientId}/messages/message`]: {
      ...sender,
      kind: 'text',
      body: 'Keep going',
      mediaKey: null,
      durationSec: null,
      sentAt: now,
    },
    ...buildCall('10:00', { ...buildCallTimes(now + DAY_MS, 30), ...members, id: randomUUID() }),
    // Every test file shares Learn, which lists the newest first.
    ...buildResource(ARTICLE_TITLE, { body: 'Hold the rail.', publishedAt: now - MINUTE_MS }),
  };
}

beforeAll(async () => {
  team = await createCareTeam();

  await createPlan(team, [await createExercise()]);
  await Promise.all(Object.entries(buildHistory(team)).map(([path, fields]) => writeDocument(path, fields)));
  await setPatientStatus(getContext(team.admin), {
    patientId: team.patientId,
    status: 'withdrawn',
    reason: 'Moved away',
  });
});

async function openFromHome(controlName, role) {
  const patient = await startDevice(team.patient);

  await patient.findByText('You have left the study');
  await patient.pressControl(controlName, role);

  return patient;
}

test('the plan can be read, and no exercise can be marked as done', async () => {
  const patient = await openFromHome('Exercises', 'tab');

  await pressTexts(patient, 'Heel slides');

  expect(await patient.findByText('Slide your heel towards you.')).toBeOnTheScreen();
  expect(patient.queryByText('Mark as done')).not.toBeOnTheScreen();
});

test('today’s diary entry can be read and not edited', async () => {
  const patient = await openFromHome('Diary');

  expect(await patient.findByText('1,850')).toBeOnTheScreen();
  expect(patient.queryByText('Save changes')).not.toBeOnTheScreen();
});

test('knee readings can be read', async () => {
  const patient = await openFromHome('Progress', 'tab');

  expect(await patient.findByLabelText(/chart\. One value: 96/)).toBeOnTheScreen();
});

test('no knee reading can be taken', async () => {
  const patient = await openFromHome('Measure');

  expect(await patient.findByLabelText('Back')).toBeOnTheScreen();
  expect(patient.queryByText('Set to zero')).not.toBeOnTheScreen();
});

test('messages can be read and not sent', async () => {
  const patient = await openFromHome(/^Messages/, 'tab');

  expect(await patient.findByText('Keep going')).toBeOnTheScreen();
  expect(patient.queryByLabelText('Write a message')).not.toBeOnTheScreen();
});

test('the scheduled call shows as cancelled, and none can be requested', async () => {
  const patient = await openFromHome('Calls');

  expect(await patient.findByText('Cancelled')).toBeOnTheScreen();
  expect(patient.queryByText('Request consultation')).not.toBeOnTheScreen();
});

test('articles can be read', async () => {
  const patient = await openFromHome(/^Learn/, 'tab');

  await pressTexts(patient, ARTICLE_TITLE);

  expect(await patient.findByText('Hold the rail.')).toBeOnTheScreen();
});
