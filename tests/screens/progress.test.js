import { measureBend } from '../support/measure-steps';
import { openApp } from '../support/open-app';
import { buildDiaryEntry, PATIENT_PATH, TODAY } from '../support/sample-study';
import { createError } from '../support/stub-firebase';

/** Taken at 09:00 on `date` in UTC+1. */
function buildReading(date, angleDeg, { motion = 'flexion', discardedAt = null } = {}) {
  const takenAt = Date.parse(`${date}T09:00+01:00`);
  const times = { takenAt, discardedAt, createdAt: takenAt, updatedAt: takenAt, syncedAt: takenAt };

  return {
    [`${PATIENT_PATH}/romReadings/${motion}-${date}`]: {
      knee: 'right',
      motion,
      angleDeg,
      utcOffsetMinutes: 60,
      ...times,
    },
  };
}

const READINGS = {
  ...buildReading('2027-03-10', 80),
  ...buildReading('2027-03-12', 8, { motion: 'extension' }),
  ...buildReading('2027-03-17', 92),
  ...buildReading(TODAY, 140, { discardedAt: Date.parse(`${TODAY}T09:01+01:00`) }),
};

/** Measures a bend that the server refuses, and opens Progress. */
async function refuseReading() {
  const app = await openApp('patient');

  app.services.firebase.writeDocument.mockRejectedValue(createError('permission-denied'));
  await measureBend(app, 90);
  await app.pressControl('See my progress');
  await app.findByLabelText(/^Right knee bend chart/);

  return app;
}

test('Home shows the latest reading that was not discarded', async () => {
  const app = await openApp('patient', READINGS);

  expect(await app.findByLabelText('Right knee bend: 92°, measured yesterday')).toBeOnTheScreen();
});

test('a family member has no reading on Home and no Progress tab', async () => {
  const app = await openApp('family', READINGS);

  expect(app.queryByText('Knee bend')).toBeNull();
  expect(app.queryByText('Progress')).toBeNull();
});

test('Progress shows the bend, pain, walking and function', async () => {
  const entry = buildDiaryEntry(TODAY, { functionTotal: 10, pain: 0, walkMinutes: 20 });
  const app = await openApp('patient', { ...READINGS, ...entry });

  await app.pressControl('Progress', 'tab');

  expect(await app.findByText('Up 12° since 10 Mar')).toBeOnTheScreen();
  expect(app.getByLabelText(/^Pain: 0 out of 10 today/)).toBeOnTheScreen();
  expect(app.getByLabelText(/^Walking: 20 minutes today/)).toBeOnTheScreen();
  expect(app.getByLabelText(/^Function: 10 out of 20 today/)).toBeOnTheScreen();
});

test('Progress invites a first measurement', async () => {
  const app = await openApp('patient');

  await app.pressControl('Progress', 'tab');
  await app.pressControl('Measure your knee');

  expect(await app.findByText('Which knee?')).toBeOnTheScreen();
});

test('Progress reports a reading that the server refused', async () => {
  const app = await refuseReading();

  expect(await app.findByText('A knee reading was not sent')).toBeOnTheScreen();
});

test('Home’s spoken label says that a refused reading was not sent', async () => {
  const app = await refuseReading();

  await app.pressControl('Home', 'tab');

  expect(await app.findByLabelText('Right knee bend: 90°, measured today. Not sent')).toBeOnTheScreen();
});

test('the provider’s table gives extension in words, at the patient’s time of day', async () => {
  const app = await openApp('provider', READINGS);

  await app.pressControl('Margaret Ellison');
  await app.pressControl('ROM', 'tab');
  await app.pressControl('Extension', 'tab');

  expect(await app.findByLabelText('12 Mar at 9:00: 8° short of straight')).toBeOnTheScreen();
});
