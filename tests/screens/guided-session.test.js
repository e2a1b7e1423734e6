import { act, waitFor } from '@testing-library/react-native';

import { openApp, setAppState } from '../support/open-app';
import { renderApp } from '../support/render-app';
import { buildExerciseLog, buildPlan, buildPlanItem, PATIENT_PATH, TODAY } from '../support/sample-study';

const READY_SEC = 5;
const REP_SEC = 6;
const LOG_PATH = `${PATIENT_PATH}/exerciseLogs/${TODAY}`;

const buildShortItem = (name, fields) =>
  buildPlanItem(name, { sets: 1, reps: 1, holdSec: 0, timesPerDay: 2, ...fields });

async function openSession(items, documents) {
  const app = await openApp('patient', { ...buildPlan({ items }), ...documents });

  await app.pressControl('Start exercises');

  return app;
}

async function advanceSeconds(durationSec) {
  for (let second = 0; second < durationSec; second += 1) {
    await act(async () => jest.advanceTimersByTime(1000));
  }
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));

afterEach(() => {
  jest.useRealTimers();
  setAppState('active');
});

test('a counted set is recorded in the day’s log', async () => {
  const app = await openSession([buildShortItem('Heel slides', { sets: 3 })]);

  await app.pressControl('I’m ready');
  await advanceSeconds(READY_SEC + REP_SEC);

  await waitFor(() =>
    expect(app.services.firebase.getDocument(LOG_PATH)?.setsDoneByItemId).toEqual({ 'heel-slides': 1 }),
  );
});

test('after the first round of two, Home offers the second', async () => {
  const app = await openSession([buildShortItem('Heel slides')]);

  await app.pressControl('I’m ready');
  await advanceSeconds(READY_SEC + REP_SEC);
  await app.pressControl('Done');

  expect(await app.findByText('Round 2 of 2 today')).toBeOnTheScreen();
});

test('the last round finishes the day', async () => {
  const morningLog = buildExerciseLog(TODAY, { setsDoneByItemId: { 'heel-slides': 1 } });
  const app = await openSession([buildShortItem('Heel slides')], morningLog);

  await app.pressControl('I’m ready');
  await advanceSeconds(READY_SEC + REP_SEC);

  expect(await app.findByText('All done for today')).toBeOnTheScreen();
});

test('Skip opens the next exercise and records nothing', async () => {
  const app = await openSession([buildShortItem('Heel slides'), buildShortItem('Quad sets')]);

  await app.pressControl('Skip this exercise');

  expect(await app.findByText('Exercise 2 of 2')).toBeOnTheScreen();
  expect(app.services.firebase.getDocument(LOG_PATH)).toBeNull();
});

test('Skip rest starts the next set after a short countdown', async () => {
  const app = await openSession([buildShortItem('Heel slides', { sets: 2 })]);

  await app.pressControl('I’m ready');
  await advanceSeconds(READY_SEC + REP_SEC);
  await app.pressControl('Skip rest');
  await advanceSeconds(READY_SEC);

  expect(app.getByText('Move slowly')).toBeOnTheScreen();
});

test('the count pauses when the app leaves the foreground', async () => {
  const app = await openSession([buildShortItem('Heel slides')]);

  await app.pressControl('I’m ready');
  act(() => setAppState('background'));
  await advanceSeconds(READY_SEC + REP_SEC);

  expect(app.getByText('Paused')).toBeOnTheScreen();
  expect(app.services.speechSynthesizer.getSpokenTexts()).toEqual(['Get ready. Set 1 of 1.']);
});

test('nothing is spoken while the voice is off', async () => {
  const app = await openSession([buildShortItem('Heel slides')]);

  await app.pressControl('Turn the voice off');
  await app.pressControl('I’m ready');

  expect(app.services.speechSynthesizer.getSpokenTexts()).toEqual([]);
});

test('after a restart the session continues from the interrupted rep', async () => {
  const app = await openSession([buildShortItem('Heel slides', { reps: 10 })]);

  await app.pressControl('I’m ready');
  await advanceSeconds(READY_SEC + REP_SEC + 1);
  app.closeApp();

  const restartedApp = renderApp(app.services);

  await restartedApp.pressControl('Continue exercises');

  expect(await restartedApp.findByText('You will start from set 1, rep 2.')).toBeOnTheScreen();
});

test('a family member follows along and records nothing', async () => {
  const app = await openApp('family', buildPlan({ items: [buildShortItem('Heel slides')] }));

  await app.pressControl('Heel slides');
  await app.pressControl('Start guided session');
  await app.pressControl('I’m ready');
  await advanceSeconds(READY_SEC + REP_SEC);

  expect(await app.findByText('Session finished')).toBeOnTheScreen();
  expect(app.services.firebase.getDocument(LOG_PATH)).toBeNull();
});
