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

const disconnect = ({ setOnline }) => setOnline(false);

const openList = pressInOrder(EXERCISES_TAB);
const openVideo = pressInOrder(EXERCISES_TAB, HEEL_SLIDES);

async function markAllDone({ pressControl }) {
  for (const name of ['Heel slides', 'Seated knee bend', 'Sit to stand']) {
    await pressControl(`Mark as done: ${name}`);
  }
}

// Runs the count's one-second timers at once for durationSec, then holds the next, so that each variant shows one step.
const countFor = (durationSec) => async (preview) => {
  await preview.pressControl('Start exercises');
  await preview.waitUntilIdle();
  await preview.page.evaluate((tickCount) => {
    const { setTimeout } = window;
    let remainingTickCount = tickCount;

    window.setTimeout = (callback, delayMs, ...parameters) => {
      const getTickDelay = () => (remainingTickCount-- > 0 ? 0 : 600_000);

      return setTimeout(callback, delayMs === 1000 ? getTickDelay() : delayMs, ...parameters);
    };
  }, durationSec);
  await preview.setFault({ kind: 'stall', pattern: 'exerciseLogs' });
  await preview.pressControl('I’m ready');
};

async function showDayBeforePlan({ page, pressControl, restartApp }) {
  // This patient's plan began two days ago. The clock goes back so that the day before is in the current week.
  await page.clock.setSystemTime(Date.now() - 3 * DAY_MS);
  await restartApp();
  await pressControl(...EXERCISES_TAB);
}

const downloadTwo = pressInOrder(EXERCISES_TAB, 'Download: Heel slides', 'Download: Quad sets');
const skipExercise = pressInOrder('Skip this exercise');

const patientScenes = [
  { name: 'list', steps: openList },
  { name: 'list-loading', fault: { kind: 'stall', pattern: 'plans' }, steps: openList },
  { name: 'list-offline', steps: runInOrder(disconnect, openList, pressInOrder('Download: Heel slides')) },
  { name: 'list-all-done', steps: runInOrder(disconnect, openList, markAllDone) },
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
  { name: 'guided-hold', steps: runInOrder(countFor(173), waitForText('Set 2'), waitForText('Rep 4')) },
  { name: 'guided-rest', steps: runInOrder(countFor(121), waitForText('Have a rest')) },
  { name: 'guided-paused', steps: pressInOrder('Start exercises', 'I’m ready', 'Pause') },
  {
    name: 'guided-summary',
    steps: runInOrder(countFor(375), waitForText('Get into position'), skipExercise, skipExercise),
  },
];

export const scenes = [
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
