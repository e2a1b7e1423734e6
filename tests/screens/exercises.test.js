import { fireEvent, waitFor } from '@testing-library/react-native';

import { openApp } from '../support/open-app';
import {
  buildExercise,
  buildExerciseLog,
  buildPatient,
  buildPlan,
  buildPlanItem,
  NOW,
  PATIENT_PATH,
  TODAY,
  toInstant,
} from '../support/sample-study';
import { createError } from '../support/stub-firebase';

const VIDEO_URL = 'data:video/mp4;base64,AAAA';
const DOCUMENTS = {
  ...buildPlan(),
  ...buildExercise('Heel slides', { videoKey: 'exercises/heel-slides/video.mp4' }),
  ...buildExercise('Quad sets', { videoKey: 'exercises/quad-sets/video.mp4' }),
};

async function openExercises(documents, role = 'patient') {
  const app = await openApp(role, { ...DOCUMENTS, ...documents });

  jest.spyOn(app.services.mediaStore, 'getUrl').mockResolvedValue(VIDEO_URL);
  await app.pressControl('Exercises', 'tab');

  return app;
}

const openHeelSlides = async (app) => fireEvent.press(await app.findByLabelText(/^Heel slides, 3 sets/));

describe('Exercises tab', () => {
  test('an exercise that is marked as done moves below those left to do', async () => {
    const app = await openExercises();

    await app.pressControl('Mark as done: Heel slides');
    await app.findByLabelText('Start: Quad sets');

    expect(app.getAllByLabelText(/, 3 sets of 10, /).at(-1)).toHaveAccessibleName(/^Heel slides.*Done$/);
  });

  test('a double press of Mark as done does not mark the exercise that moves up', async () => {
    const app = await openExercises();

    jest.spyOn(app.services.clock, 'getTime').mockReturnValue(NOW);
    await app.pressControl('Mark as done: Heel slides');
    await app.pressControl('Mark as done: Quad sets');

    expect(await app.findByLabelText('Start: Quad sets')).toBeOnTheScreen();
  });

  test('Undo after Mark as done restores the earlier sets', async () => {
    const app = await openExercises(buildExerciseLog(TODAY, { setsDoneByItemId: { 'heel-slides': 2 } }));

    await app.pressControl('Mark as done: Heel slides');
    await app.findByText('Heel slides marked as done');
    await app.pressControl('Undo');

    expect(await app.findByText('2 of 6 sets')).toBeOnTheScreen();
  });

  test('Undo asks before it clears counted sets', async () => {
    const log = buildExerciseLog(TODAY, { doneItemIds: ['heel-slides'], setsDoneByItemId: { 'heel-slides': 6 } });
    const app = await openExercises(log);

    await app.pressControl('Undo');
    await app.findByText(/removes the 6 sets of Heel slides/);
    await app.pressControl('Clear sets');

    expect(await app.findByLabelText('Mark as done: Heel slides')).toBeOnTheScreen();
  });

  test('a finished day has a confirmation and no Start button', async () => {
    const app = await openExercises(buildExerciseLog(TODAY, { doneItemIds: ['heel-slides', 'quad-sets'] }));

    expect(await app.findByText('All done for today')).toBeOnTheScreen();
    expect(app.queryByLabelText(/^Start: /)).toBeNull();
  });

  test('a card shows the provider’s note', async () => {
    const app = await openExercises(buildPlan({ items: [buildPlanItem('Heel slides', { note: 'Use a towel.' })] }));

    expect(await app.findByText('Use a towel.')).toBeOnTheScreen();
  });

  test('without a plan there is a way to message the team, and no week selector', async () => {
    const app = await openExercises({ [`${PATIENT_PATH}/plans/plan-1`]: null });

    expect(await app.findByLabelText('Message your care team')).toBeOnTheScreen();
    expect(app.queryByLabelText(/^Monday/)).toBeNull();
  });

  test('a day before the first plan says when the plan began', async () => {
    const app = await openExercises(buildPlan({ createdAt: toInstant('2027-03-17T09:00') }));

    await app.pressControl(/^Monday/, 'tab');

    expect(await app.findByText('The exercise plan began on Wednesday 17 March.')).toBeOnTheScreen();
  });

  test.each([
    ['a family member', {}, 'family'],
    ['a withdrawn patient', buildPatient({ status: 'withdrawn' }), 'patient'],
  ])('%s sees the exercises and cannot mark them', async (description, documents, role) => {
    const app = await openExercises(documents, role);

    expect(await app.findByLabelText(/^Heel slides, 3 sets/)).toBeOnTheScreen();
    expect(app.queryByText('Mark as done')).toBeNull();
  });
});

describe('downloads', () => {
  test('a refused download shows its reason and can be retried', async () => {
    const app = await openExercises();

    app.services.mediaStore.getUrl.mockRejectedValueOnce(createError('refused', { reason: 'media.notAllowed' }));
    await app.pressControl('Download: Heel slides');
    await app.findByText('This file is not available to your account.');
    await app.pressControl('Retry download: Heel slides');

    expect(await app.findByText('Downloaded')).toBeOnTheScreen();
  });

  test('Remove deletes one of the videos that Download all saved', async () => {
    const app = await openExercises();

    await app.pressControl('Settings');
    await app.pressControl('Download all');
    await app.pressControl('2 of 2 on this phone');
    await app.pressControl('Remove: Heel slides');

    expect(await app.findByText('Using 1 KB of space')).toBeOnTheScreen();
    expect(await app.services.fileSystem.listFileNames()).toEqual(['downloads/exercises/quad-sets/video.mp4']);
  });
});

describe('video screen', () => {
  test('a downloaded video plays from its file while offline', async () => {
    const app = await openExercises();

    await app.pressControl('Download: Heel slides');
    await app.findByText('Downloaded');
    app.services.networkMonitor.setOnline(false);
    await openHeelSlides(app);

    expect((await app.findByTestId('video')).props.src.uri).toMatch(/^file:.*heel-slides\/video\.mp4$/);
  });

  test('a video that is opened offline loads when the connection returns', async () => {
    const app = await openExercises();

    app.services.networkMonitor.setOnline(false);
    await openHeelSlides(app);
    await app.findByText('This video needs a connection');
    app.services.networkMonitor.setOnline(true);

    expect((await app.findByTestId('video')).props.src.uri).toBe(VIDEO_URL);
  });

  test('Retry reloads a video that failed to play', async () => {
    const app = await openExercises();

    await openHeelSlides(app);
    fireEvent(await app.findByTestId('video'), 'videoError', { nativeEvent: { error: {} } });
    await app.findByText('This video did not load');
    await app.pressControl('Retry');

    expect(await app.findByTestId('video')).toBeOnTheScreen();
  });

  test('the player unmounts when another screen covers it', async () => {
    const app = await openExercises();

    await openHeelSlides(app);
    await app.findByTestId('video');
    await app.pressControl('Start guided session');

    await waitFor(() => expect(app.queryByTestId('video', { includeHiddenElements: true })).toBeNull());
  });

  test('an exercise that leaves the plan while it is open shows an explanation', async () => {
    const app = await openExercises();
    const [newPlan] = Object.entries(buildPlan({ version: 2, items: [buildPlanItem('Quad sets')] }));

    await openHeelSlides(app);
    await app.findByText('Lie on your back.');
    app.services.firebase.setDocument(...newPlan);

    expect(await app.findByText('The plan has changed')).toBeOnTheScreen();
  });
});
