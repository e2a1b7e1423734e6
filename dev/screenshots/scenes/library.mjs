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

export const scenes = [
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
