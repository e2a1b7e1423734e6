import { createOverrideScene } from '../override-documents.mjs';
import { pressInOrder } from '../press-in-order.mjs';

const LIBRARY_TAB = ['Library', 'tab'];
const RESOURCES = [LIBRARY_TAB, ['Resources', 'tab']];
const EXERCISE_EDITOR = [LIBRARY_TAB, 'Heel slides', /^Edit$/];
const RESOURCE_EDITOR = [...RESOURCES, 'Easing swelling', /^Edit$/];

const createUploadScene = (mode, expectedText) => ({
  name: `upload-${mode}`,
  expectedConsole: /Failed to load resource/,
  fault: { kind: 'stall', pattern: 'saveExercise' },
  async steps(phone) {
    await pressInOrder(...EXERCISE_EDITOR, 'Remove video', 'Choose video')(phone);
    await phone.waitForText('Remove video');
    await phone.page.evaluate((storeMode) => window.bendwell.services.mediaStore.setMode(storeMode), mode);
    await phone.pressControl('Save changes');
    await phone.waitForText(expectedText);
  },
});

async function searchWithoutMatch({ page, pressControl }) {
  await pressControl(...LIBRARY_TAB);
  await page.getByLabel('Search exercises').fill('Lunges');
}

const ARCHIVED = { exercises: { isArchived: true } };
const LONG_NAME = 'Seated knee extension with a resistance band and slow lowering';

const overrideScenes = [
  { name: 'exercises-empty', overrides: { exercises: null }, steps: pressInOrder(LIBRARY_TAB) },
  { name: 'exercises-archived', overrides: ARCHIVED, steps: pressInOrder(LIBRARY_TAB) },
  { name: 'exercise-archived', overrides: ARCHIVED, steps: pressInOrder(LIBRARY_TAB, 'Heel slides') },
  {
    name: 'exercises-long-text',
    overrides: { exercises: { name: LONG_NAME, posterKey: null, videoKey: null } },
    steps: pressInOrder(LIBRARY_TAB),
  },
].map((scene) => createOverrideScene({ ...scene, login: 'admin' }));

export const scenes = [
  ...overrideScenes,
  { name: 'exercises-no-match', steps: searchWithoutMatch },
  { name: 'exercises', steps: pressInOrder(LIBRARY_TAB) },
  { name: 'exercise', steps: pressInOrder(LIBRARY_TAB, 'Heel slides') },
  { name: 'exercise-read-only', login: 'provider', steps: pressInOrder(LIBRARY_TAB, 'Heel slides') },
  { name: 'exercise-new', steps: pressInOrder(LIBRARY_TAB, /^Add$/) },
  { name: 'resources', steps: pressInOrder(...RESOURCES) },
  { name: 'resources-loading', fault: { kind: 'stall', pattern: 'resources' }, steps: pressInOrder(...RESOURCES) },
  { name: 'resource', steps: pressInOrder(...RESOURCES, 'Easing swelling') },
  { name: 'resource-invalid', steps: pressInOrder(...RESOURCES, /^Add$/, /^Publish$/) },
  { name: 'resource-editor', steps: pressInOrder(...RESOURCE_EDITOR) },
  { name: 'resource-preview', steps: pressInOrder(...RESOURCE_EDITOR, ['Preview', 'tab']) },
  createUploadScene('slow', 'Uploading the video'),
  createUploadScene('fail', 'is not responding'),
  createUploadScene('refuse', 'turned this down'),
].map((scene) => ({ login: 'admin', ...scene }));
