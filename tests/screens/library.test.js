import { openApp } from '../support/open-app';
import { buildResource } from '../support/sample-resources';
import { buildExercise, NOW } from '../support/sample-study';
import { createError } from '../support/stub-firebase';

async function openLibrary(role, documents) {
  const app = await openApp(role, documents);

  await app.pressControl('Library', 'tab');

  return app;
}

async function openExercise(role) {
  const app = await openLibrary(role);

  await app.pressControl('Heel slides');

  return app;
}

async function openExerciseEditor() {
  const app = await openExercise('admin');

  await app.pressControl('Edit');

  return app;
}

async function saveNewVideo(app) {
  await app.pressControl('Choose video');
  await app.findByText('Remove video');
  await app.pressControl('Save changes');
}

async function openResource() {
  const app = await openLibrary('admin', buildResource('Using stairs'));

  await app.pressControl('Resources', 'tab');
  await app.pressControl('Using stairs');

  return app;
}

const expectRequest = (app, name, input) =>
  expect(app.services.firebase.callFunction).toHaveBeenCalledWith(name, expect.objectContaining(input));

test('an empty section says what will appear there', async () => {
  const app = await openLibrary('provider');

  await app.pressControl('Resources', 'tab');

  expect(await app.findByText('No resources yet')).toBeOnTheScreen();
});

test('a search without a match says so', async () => {
  const app = await openLibrary('provider');

  await app.enterText('Search exercises', 'lunges');

  expect(await app.findByText('Nothing matches')).toBeOnTheScreen();
});

test('an admin restores an exercise from under the Archived heading', async () => {
  const app = await openLibrary('admin', buildExercise('Heel slides', { isArchived: true }));

  await app.findByText('Archived');
  await app.pressControl('Heel slides');
  await app.pressControl('Restore');
  await app.pressControl('Yes, restore');
  await app.findByText('Exercise restored');

  expectRequest(app, 'setExerciseArchived', { id: 'heel-slides', isArchived: false });
});

test('an exercise is read-only for a provider who is not an admin', async () => {
  const app = await openExercise('provider');

  expect(await app.findByText('Lie on your back.')).toBeOnTheScreen();
  expect(app.queryByText('Edit')).toBeNull();
});

test('an admin archives an exercise after confirming', async () => {
  const app = await openExercise('admin');

  await app.pressControl('Archive');
  await app.pressControl('Yes, archive');
  await app.findByText('Exercise archived');

  expectRequest(app, 'setExerciseArchived', { id: 'heel-slides', isArchived: true });
});

test('an admin unpublishes a resource after confirming', async () => {
  const app = await openResource();

  await app.pressControl('Unpublish');
  await app.pressControl('Yes, unpublish');
  await app.findByText('Removed from Learn');

  expectRequest(app, 'setResourcePublished', { id: 'using-stairs', isPublished: false });
});

test('the preview formats the typed Markdown', async () => {
  const app = await openResource();

  await app.pressControl('Edit');
  await app.enterText('Text', '# Going down');
  await app.pressControl('Preview', 'tab');

  expect(await app.findByRole('heading', { name: 'Going down' })).toBeOnTheScreen();
});

test("an admin can replace a colleague's newer edit after a warning", async () => {
  const app = await openExerciseEditor();
  const conflict = createError('functions/failed-precondition', { reason: 'library.editConflict', updatedAt: NOW + 1 });

  await app.enterText('Name', 'Heel glides');
  app.services.firebase.callFunction.mockRejectedValueOnce(conflict);
  await app.pressControl('Save changes');
  await app.pressControl('Save my version');
  await app.findByText('Changes saved');

  expectRequest(app, 'saveExercise', { name: 'Heel glides', baseUpdatedAt: NOW + 1 });
});

describe('uploads', () => {
  test('an oversized video is refused when it is picked', async () => {
    const app = await openExerciseEditor();

    app.services.mediaPicker.setResult('tooLarge');
    await app.pressControl('Choose video');

    expect(await app.findByText(/100 MB or less/)).toBeOnTheScreen();
  });

  test('a denied camera links to the system settings', async () => {
    const app = await openExerciseEditor();

    app.services.permissions.setStatus('camera', 'denied');
    await app.pressControl('Record video');

    expect(await app.findByText('Open phone settings')).toBeOnTheScreen();
  });

  test('a slow upload shows its progress until it is cancelled', async () => {
    const app = await openExerciseEditor();

    jest.spyOn(app.services.mediaStore, 'put').mockImplementation((file, key, { onProgress, signal }) => {
      onProgress(0.4);

      return new Promise((resolve, reject) => signal.addEventListener('abort', () => reject(createError('cancelled'))));
    });
    await saveNewVideo(app);
    await app.findByText('40%');
    await app.pressControl('Cancel upload');

    expect(await app.findByText('Save changes')).toBeOnTheScreen();
  });

  test.each([
    ['failed', createError('unavailable', { reason: 'media.storeUnavailable' }), /is not responding/],
    ['refused', createError('refused', { reason: 'media.storeRefused' }), /turned this down/],
  ])('Retry completes a %s upload', async (outcome, error, expectedMessage) => {
    const app = await openExerciseEditor();
    const put = jest.spyOn(app.services.mediaStore, 'put').mockRejectedValueOnce(error).mockResolvedValue();

    await saveNewVideo(app);
    await app.findByText(expectedMessage);
    await app.pressControl('Retry');
    await app.findByText('Changes saved');

    expectRequest(app, 'saveExercise', { videoKey: put.mock.lastCall[1], durationSec: 6 });
  });
});
