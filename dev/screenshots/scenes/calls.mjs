import { LOGINS } from '../../seed/logins.js';

/** Sets the phone's clock to minuteCount minutes after the start of Margaret's next call. */
async function setClockByCall({ page, restartApp }, login, minuteCount) {
  const query = {
    collection: 'consultations',
    where: [
      ['memberUserIds', 'array-contains', LOGINS[login].userId],
      ['patientId', '==', `patient-${LOGINS.patient.userId}`],
      ['status', '==', 'scheduled'],
    ],
  };
  const calls = await page.evaluate((value) => window.bendwell.services.firebase.readDocuments(value), query);
  const instant = Math.min(...calls.map(({ startAt }) => startAt)) + minuteCount * 60_000;

  await page.evaluate((value) => window.bendwell.services.clock.setTime(value), instant);
  await restartApp();
}

const openCalls = ({ pressControl }, login = 'patient') =>
  login === 'provider' ? pressControl('Calls', 'tab') : pressControl(/^Calls$/);

const createListScene = (name, login, steps) => ({
  name,
  login,
  async steps(preview) {
    await setClockByCall(preview, login, login === 'provider' ? -20 : -6);
    await openCalls(preview, login);
    await steps?.(preview);
  },
});

const createCallScene = (name, { afterJoin, beforeJoin, login = 'patient', scenario = 'connected' } = {}) => ({
  name,
  login,
  async steps(preview) {
    await setClockByCall(preview, login, 0);
    await preview.page.evaluate((value) => window.bendwell.services.callService.setScenario(value), scenario);
    await openCalls(preview, login);
    await beforeJoin?.(preview);
    await preview.pressControl('Join call');
    await afterJoin?.(preview);
  },
});

async function pickValue({ page, pressControl }, label, value) {
  await pressControl(label);
  await page.getByLabel('Picker value').fill(value);
  await pressControl(/^Done$/);
}

export const scenes = [
  { name: 'home', login: 'patient', steps: (preview) => setClockByCall(preview, 'patient', -20) },
  createListScene('list', 'patient'),
  createListScene('list-family', 'family'),
  createListScene('list-offline', 'patient', ({ setOnline }) => setOnline(false)),
  { name: 'list-declined', login: 'raymond.pike@bendwell.test', steps: openCalls },
  { name: 'list-empty', login: 'joan.adeyemi@bendwell.test', steps: openCalls },
  { name: 'list-read-only', login: 'pauline.webb@bendwell.test', steps: openCalls },
  { name: 'list-loading', login: 'patient', fault: { kind: 'stall', pattern: 'consultations' }, steps: openCalls },
  createListScene('detail', 'patient', ({ pressControl }) => pressControl(/Priya Nair.*Starts in/)),
  createListScene('cancel', 'patient', async ({ pressControl }) => {
    await pressControl(/Waiting for a reply/);
    await pressControl('Cancel request');
  }),
  createListScene('request', 'patient', async ({ page, pressControl }) => {
    await pressControl('Request consultation');
    await pressControl('Preferred date');
    await pressControl('Later');
    await pressControl(/^Done$/);
    await pressControl('Morning', 'radio');
    await page.getByLabel('What would you like to talk about?').fill('Moving from two sticks to one');
  }),
  createListScene('request-errors', 'patient', async ({ pressControl }) => {
    await pressControl('Request consultation');
    await pressControl('Send request');
  }),
  createListScene('provider-list', 'provider'),
  createListScene('approve', 'provider', ({ pressControl }) => pressControl('Approve and set time: Margaret')),
  createListScene('decline', 'provider', ({ pressControl }) => pressControl('Decline: Margaret')),
  createListScene('patient-picker', 'provider', async ({ pressControl }) => {
    await pressControl(/^Schedule$/);
    await pressControl('Choose a patient');
  }),
  createListScene('schedule-offline', 'provider', async (preview) => {
    await preview.pressControl(/^Schedule$/);
    await preview.pressControl('Choose a patient');
    await preview.pressControl('Joan Adeyemi');
    await pickValue(preview, 'Start time', '23:59');
    await preview.setOnline(false);
    await preview.pressControl('Schedule call');
  }),
  {
    name: 'patient-tab',
    login: 'provider',
    async steps({ pressControl }) {
      await pressControl(/^Margaret Ellison/);
      await pressControl(/^Calls$/, 'tab');
    },
  },
  createCallScene('call-connected'),
  createCallScene('call-waiting', { scenario: 'waiting' }),
  createCallScene('call-connecting', { scenario: 'connecting' }),
  createCallScene('call-reconnecting', { scenario: 'reconnecting' }),
  createCallScene('call-three-muted', {
    scenario: 'threePeople',
    afterJoin: ({ pressControl }) => pressControl('Mute'),
  }),
  createCallScene('call-four', { login: 'provider', scenario: 'fourPeople' }),
  createCallScene('call-hang-up', { login: 'provider', afterJoin: ({ pressControl }) => pressControl('Hang up') }),
  createCallScene('call-failed', { scenario: 'failed' }),
  createCallScene('call-offline', { beforeJoin: ({ setOnline }) => setOnline(false) }),
  createCallScene('call-permission', {
    beforeJoin: ({ page }) =>
      page.evaluate(() => window.bendwell.services.permissions.setStatus('microphone', 'denied')),
  }),
  createCallScene('call-ended', {
    async afterJoin({ page, waitForText }) {
      await waitForText('Connected');
      await page.evaluate(() => {
        window.bendwell.services.clock.advanceTime(3_600_000);
        document.dispatchEvent(new Event('visibilitychange'));
      });
      await waitForText('The call has ended');
    },
  }),
];
