import { createOverrideScene } from '../override-documents.mjs';
import { pressInOrder } from '../press-in-order.mjs';

const DAY_MS = 86_400_000;
const EXERCISES_TAB = ['Exercises', 'tab'];
const HEEL_SLIDES = /^Heel slides, 3 sets/;
const FAILED_REQUEST = /Failed to load resource/;

const runInOrder =
  (...steps) =>
  async (preview) => {
    for (const step of steps) {
      await step(preview);
    }
  };

const setMediaMode = (mode) => (preview) =>
  preview.page.evaluate((value) => window.bendwell.services.mediaStore.setMode(value), mode);

const waitForText = (text) => (preview) => preview.waitForText(text);

async function disconnect({ setOnline, waitUntilIdle }) {
  // The plan's posters start to download after sign-in has settled.
  await waitUntilIdle();
  await setOnline(false);
}

/** Restarts the app as if it had been closed during Heel slides, at repIndex of the first set. */
const restartAtRep = (repIndex) => async (preview) => {
  const checkpoint = { date: new Date().toLocaleDateString('en-CA'), itemId: 'heel-slides', repIndex, setsDone: 0 };

  await preview.page.evaluate(
    (value) => window.bendwell.services.keyValueStorage.setItem('bendwell:guidedSession', value),
    JSON.stringify({ checkpoint: JSON.stringify(checkpoint) }),
  );
  await preview.restartApp();
  await preview.pressControl('Continue exercises');
};

const openList = pressInOrder(EXERCISES_TAB);
const openVideo = pressInOrder(EXERCISES_TAB, HEEL_SLIDES);

async function markAllDone({ page, pressControl }) {
  for (const name of ['Heel slides', 'Seated knee bend', 'Sit to stand']) {
    await pressControl(`Mark as done: ${name}`);
    // A press straight after another counts as a double press.
    await page.evaluate(() => window.bendwell.services.clock.advanceTime(1000));
  }
}

const countUntilHold = runInOrder(
  ({ setFault }) => setFault({ kind: 'stall', pattern: 'exerciseLogs' }),
  pressInOrder('I’m ready'),
  waitForText('Hold it there'),
);
const countUntilRest = runInOrder(restartAtRep(9), countUntilHold, waitForText('Have a rest'));

// Postpones the count's one-second timer, so that every variant shows the same step.
const suspendCount = ({ page }) =>
  page.evaluate(() => {
    const { setTimeout } = window;

    window.setTimeout = (callback, delayMs) => setTimeout(callback, delayMs === 1000 ? 600_000 : delayMs);
  });

async function showDayBeforePlan({ page, pressControl, restartApp }) {
  // This patient's plan began two days ago. With the clock set back, Monday precedes it on any day of the week.
  await page.clock.setSystemTime(Date.now() - 3 * DAY_MS);
  await restartApp();
  await pressControl(...EXERCISES_TAB);
  await pressControl('Monday', 'tab');
}

const downloadTwo = pressInOrder(EXERCISES_TAB, 'Download: Heel slides', 'Download: Quad sets');
const skipExercise = pressInOrder('Skip this exercise');

const patientScenes = [
  { name: 'list', steps: openList },
  { name: 'list-loading', fault: { kind: 'stall', pattern: 'plans' }, steps: openList },
  { name: 'list-offline', steps: runInOrder(disconnect, openList, pressInOrder('Download: Heel slides')) },
  { name: 'list-all-done', steps: runInOrder(disconnect, openList, markAllDone) },
  { name: 'list-clear-sets', steps: pressInOrder(EXERCISES_TAB, /^Undo/) },
  { name: 'list-other-day', steps: pressInOrder(EXERCISES_TAB, ['Monday', 'tab']) },
  { name: 'download-slow', steps: runInOrder(setMediaMode('slow'), openList, pressInOrder('Download all')) },
  {
    name: 'download-failed',
    expectedConsole: FAILED_REQUEST,
    steps: runInOrder(setMediaMode('fail'), openList, pressInOrder('Download: Heel slides')),
  },
  { name: 'downloads-settings', steps: runInOrder(downloadTwo, pressInOrder('Settings')) },
  {
    name: 'downloads-list',
    expectedConsole: FAILED_REQUEST,
    steps: runInOrder(
      downloadTwo,
      pressInOrder('2 of 5 on this phone'),
      setMediaMode('refuse'),
      pressInOrder('Download: Seated'),
    ),
  },
  { name: 'video', steps: pressInOrder(EXERCISES_TAB, 'Download: Heel slides', HEEL_SLIDES) },
  {
    name: 'video-slow',
    steps: runInOrder(
      ({ setFault }) => setFault({ kind: 'stall', pattern: 'signMediaDownloads' }),
      openVideo,
      waitForText('Still loading'),
    ),
  },
  { name: 'video-failed', expectedConsole: FAILED_REQUEST, steps: runInOrder(setMediaMode('fail'), openVideo) },
  { name: 'video-offline', steps: runInOrder(disconnect, openVideo) },
  { name: 'guided-introduction', steps: pressInOrder('Start exercises') },
  { name: 'guided-hold', steps: runInOrder(restartAtRep(3), countUntilHold, suspendCount) },
  { name: 'guided-rest', steps: runInOrder(countUntilRest, suspendCount) },
  { name: 'guided-continuation', steps: restartAtRep(3) },
  { name: 'guided-paused', steps: pressInOrder('Start exercises', 'I’m ready', 'Pause') },
  {
    name: 'guided-summary',
    steps: runInOrder(countUntilRest, pressInOrder('Skip rest'), skipExercise, skipExercise, skipExercise),
  },
];

const LONG_ITEM = {
  name: 'Seated knee extension with a resistance band and slow lowering',
  instructions: 'Sit well back on a firm chair with the band looped around your ankle and the opposite chair leg.',
  note: 'Use the yellow band this week. If the back of your knee aches for more than an hour afterwards, leave it off.',
  sets: 10,
  reps: 50,
  holdSec: 120,
  timesPerDay: 5,
};
const LONG_ITEMS = ['heel-slides', 'sit-to-stand'].map((id) => ({ ...LONG_ITEM, exerciseId: id, id }));

const longTextScenes = [
  { name: 'list-long-text', steps: openList },
  { name: 'video-long-text', steps: pressInOrder(EXERCISES_TAB, 'See how to do') },
  { name: 'guided-long-text', steps: pressInOrder(EXERCISES_TAB, /^Start: /, 'I’m ready', 'Pause') },
].map((scene) => createOverrideScene({ ...scene, login: 'patient', overrides: { plans: { items: LONG_ITEMS } } }));

export const scenes = [
  ...longTextScenes,
  ...patientScenes.map((scene) => ({ ...scene, login: 'patient' })),
  { name: 'list-family', login: 'family', steps: openList },
  { name: 'list-no-plan', login: 'norma.whitfield@bendwell.test', steps: openList },
  { name: 'list-before-plan', login: 'trevor.lindsay@bendwell.test', steps: showDayBeforePlan },
  { name: 'list-read-only', login: 'stanley.hughes@bendwell.test', steps: openList },
  {
    name: 'downloads-empty',
    login: 'norma.whitfield@bendwell.test',
    steps: pressInOrder('Settings', 'None on this phone'),
  },
];
