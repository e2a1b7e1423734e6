import moment from 'moment';

import { LOGINS } from '../../seed/logins.js';
import { editSnapshots } from '../edit-snapshots.mjs';
import { lengthenTexts } from '../lengthen-texts.mjs';
import { pressInOrder } from '../press-in-order.mjs';

const getTodayAt = (time) => moment(time, 'HH:mm').valueOf();

const isMargaretsCall = ({ patientId, status }) =>
  patientId === `patient-${LOGINS.patient.userId}` && status === 'scheduled';

/** The seeded call of today completes soon after seeding, so a copy of next week's replaces it, at 14:30. */
function replaceTodaysCall(documents) {
  const [nextWeeksCall] = documents.filter(isMargaretsCall).sort((first, second) => second.startAt - first.startAt);
  const todaysCall = { ...nextWeeksCall, id: 'today', startAt: getTodayAt('14:30'), endAt: getTodayAt('15:00') };

  return nextWeeksCall
    ? [...documents.filter((entry) => !isMargaretsCall(entry)), nextWeeksCall, todaysCall]
    : documents;
}

/** Signs in with the phone's clock at `time` today. */
async function signInAt({ page, signIn }, { hasLongTexts = false, login, time }) {
  await editSnapshots(page, (documents) => replaceTodaysCall(hasLongTexts ? lengthenTexts(documents) : documents));
  await page.evaluate((instant) => window.bendwell.services.clock.setTime(instant), getTodayAt(time));
  await signIn(login);
}

const setVisibility = (page, visibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { configurable: true, value });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

const openCalls = ({ pressControl }, login = 'patient') =>
  login === 'provider' ? pressControl('Calls', 'tab') : pressControl(/^Calls$/);

const createListScene = (name, { hasLongTexts, login = 'patient', steps } = {}) => ({
  name,
  async steps(preview) {
    await signInAt(preview, { hasLongTexts, login, time: login === 'provider' ? '14:10' : '14:24' });
    await openCalls(preview, login);
    await steps?.(preview);
  },
});

const createCallScene = (
  name,
  { afterJoin, beforeJoin, hasLongTexts, login = 'patient', scenario = 'connected' } = {},
) => ({
  name,
  async steps(preview) {
    await signInAt(preview, { hasLongTexts, login, time: '14:30' });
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
  { name: 'home', steps: (preview) => signInAt(preview, { login: 'patient', time: '14:10' }) },
  createListScene('list'),
  createListScene('list-family', { login: 'family' }),
  createListScene('list-offline', { steps: ({ setOnline }) => setOnline(false) }),
  createListScene('list-long-text', { hasLongTexts: true }),
  { name: 'list-declined', login: 'raymond.pike@bendwell.test', steps: openCalls },
  { name: 'list-empty', login: 'joan.adeyemi@bendwell.test', steps: openCalls },
  { name: 'list-read-only', login: 'pauline.webb@bendwell.test', steps: openCalls },
  { name: 'list-loading', login: 'patient', fault: { kind: 'stall', pattern: 'consultations' }, steps: openCalls },
  createListScene('detail', { steps: pressInOrder(/Priya Nair.*Starts in/) }),
  createListScene('detail-provider', { login: 'provider', steps: pressInOrder(/Margaret Ellison.*Join opens/) }),
  createListScene('cancel', { steps: pressInOrder(/Waiting for a reply/, 'Cancel request') }),
  createListScene('request', {
    async steps(preview) {
      await pressInOrder('Request consultation', 'Preferred date', 'Later', /^Done$/, ['Morning', 'radio'])(preview);
      await preview.page.getByLabel('What would you like to talk about?').fill('Moving from two sticks to one');
    },
  }),
  createListScene('request-errors', { steps: pressInOrder('Request consultation', 'Send request') }),
  createListScene('provider-list', { login: 'provider' }),
  createListScene('provider-list-long-text', { hasLongTexts: true, login: 'provider' }),
  createListScene('approve', { login: 'provider', steps: pressInOrder('Approve and set time: Margaret') }),
  createListScene('decline', { login: 'provider', steps: pressInOrder('Decline: Margaret') }),
  createListScene('patient-picker', { login: 'provider', steps: pressInOrder(/^Schedule$/, 'Choose a patient') }),
  createListScene('schedule-offline', {
    login: 'provider',
    async steps(preview) {
      await pressInOrder(/^Schedule$/, 'Choose a patient', 'Joan Adeyemi')(preview);
      await pickValue(preview, 'Start time', '16:00');
      await preview.setOnline(false);
      await preview.pressControl('Schedule call');
    },
  }),
  {
    name: 'patient-tab',
    async steps(preview) {
      await signInAt(preview, { login: 'provider', time: '14:24' });
      await pressInOrder(/^Margaret Ellison/, [/^Calls$/, 'tab'])(preview);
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
  createCallScene('call-long-text', { hasLongTexts: true, scenario: 'waiting' }),
  createCallScene('call-interrupted', {
    async afterJoin({ page, waitForText }) {
      await waitForText('Connected');
      await setVisibility(page, 'hidden');
      await setVisibility(page, 'visible');
      await waitForText('Rejoin call');
    },
  }),
  createCallScene('call-ended', {
    async afterJoin({ page, waitForText }) {
      await waitForText('Connected');
      await page.evaluate((instant) => window.bendwell.services.clock.setTime(instant), getTodayAt('15:30'));
      await setVisibility(page, 'visible');
      await waitForText('The call has ended');
    },
  }),
];
