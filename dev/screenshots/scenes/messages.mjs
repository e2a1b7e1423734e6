import { editSnapshots } from '../edit-snapshots.mjs';
import { lengthenTexts } from '../lengthen-texts.mjs';
import { pressInOrder } from '../press-in-order.mjs';

const MESSAGES_TAB = ['Messages', 'tab'];
const ATTACH = [MESSAGES_TAB, 'Add a photo or video'];
// Opening a thread would otherwise mark the shared study's messages as read.
const STALL_CURSOR_WRITES = { kind: 'stall', pattern: 'readCursors/' };

/** Calls services[serviceName][methodName] in the page, then presses `controls`. */
const pressWithFake =
  ([serviceName, methodName, ...parameters], ...controls) =>
  async (phone) => {
    await phone.page.evaluate(
      ([service, method, values]) => window.bendwell.services[service][method](...values),
      [serviceName, methodName, parameters],
    );
    await pressInOrder(...controls)(phone);
  };

async function writeMessage({ page, pressControl }, text) {
  await pressControl(...MESSAGES_TAB);
  await page.getByLabel('Write a message').fill(text);
}

async function recordVoice(phone) {
  await pressInOrder(MESSAGES_TAB, 'Record a voice message')(phone);
  await phone.waitForText('0:04');
}

const openInbox = pressInOrder(MESSAGES_TAB, 'Not now');

const createEditedScene = ({ editDocuments, login = 'patient', name, steps = pressInOrder(MESSAGES_TAB) }) => ({
  name,
  login: null,
  async steps(phone) {
    await editSnapshots(phone.page, editDocuments);
    await phone.signIn(login);
    await steps(phone);
  },
});

const convertAttachmentsToVideos = (documents) =>
  documents.map((entry) => (entry.senderId && entry.mediaKey ? { ...entry, kind: 'video', durationSec: 24 } : entry));

const completePatients = (documents) =>
  documents.map((entry) => (entry.studyId ? { ...entry, status: 'completed' } : entry));

export const scenes = [
  { name: 'thread', steps: pressInOrder(MESSAGES_TAB) },
  { name: 'thread-family', login: 'family', steps: pressInOrder(MESSAGES_TAB) },
  { name: 'members', steps: pressInOrder(MESSAGES_TAB, 'With your care team') },
  { name: 'loading', fault: { kind: 'stall', pattern: '/messages' }, steps: pressInOrder(MESSAGES_TAB) },
  { name: 'empty', login: 'norma.whitfield@bendwell.test', steps: pressInOrder(MESSAGES_TAB) },
  { name: 'read-only', login: 'stanley.hughes@bendwell.test', steps: pressInOrder(MESSAGES_TAB) },
  {
    name: 'read-only-draft',
    async steps(phone) {
      await writeMessage(phone, 'Thank you all for your help over these twelve weeks.');
      await editSnapshots(phone.page, completePatients);
      // Signing in again opens new listeners, and keeps the draft.
      await phone.page.evaluate(() => window.bendwell.services.firebase.signOut());
      await phone.signIn('patient');
      await phone.pressControl(...MESSAGES_TAB);
    },
  },
  createEditedScene({ name: 'thread-long-text', editDocuments: lengthenTexts }),
  createEditedScene({ name: 'thread-videos', editDocuments: convertAttachmentsToVideos }),
  {
    name: 'offline-failed',
    async steps(phone) {
      await phone.setOnline(false);
      await writeMessage(phone, 'Much better since using the ice.');
      await phone.pressControl(/^Send$/);
      await phone.waitForText('Failed. Tap to retry');
      await writeMessage(phone, 'See you at half past two.');
      await phone.pressControl(/^Send$/);
    },
  },
  {
    name: 'draft',
    steps: (phone) => writeMessage(phone, 'Much better since using the ice. I managed the stairs twice today as well.'),
  },
  { name: 'attach', steps: pressInOrder(...ATTACH) },
  { name: 'photo-draft', steps: pressInOrder(...ATTACH, 'Take a photo') },
  {
    name: 'video-uploading',
    fault: { kind: 'stall', pattern: 'readCursors/|signMediaUpload' },
    steps: pressInOrder(...ATTACH, 'Choose a video', /^Send$/),
  },
  {
    name: 'video-too-long',
    steps: pressWithFake(['mediaPicker', 'setResult', 'tooLong'], ...ATTACH, 'Choose a video'),
  },
  {
    name: 'microphone-denied',
    steps: pressWithFake(
      ['permissions', 'setPromptAnswer', 'microphone', 'denied'],
      MESSAGES_TAB,
      'Record a voice message',
    ),
  },
  { name: 'recording', steps: recordVoice },
  {
    name: 'voice-draft',
    async steps(phone) {
      await recordVoice(phone);
      await phone.pressControl('Stop recording');
    },
  },
  { name: 'photo-viewer', steps: pressInOrder(MESSAGES_TAB, 'Open photo') },
  { name: 'video-viewer', steps: pressInOrder(...ATTACH, 'Choose a video', 'Play video') },
  { name: 'inbox', login: 'provider', steps: openInbox },
  createEditedScene({ name: 'inbox-long-text', editDocuments: lengthenTexts, login: 'provider', steps: openInbox }),
  { name: 'thread-provider', login: 'provider', steps: pressInOrder(MESSAGES_TAB, 'Dennis Hartley') },
].map((scene) => ({ login: 'patient', fault: STALL_CURSOR_WRITES, ...scene }));
