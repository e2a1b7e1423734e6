import { act, fireEvent, render, userEvent } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/app';

import { measureBend, moveKnee, zeroPhone } from '../support/measure-steps';
import { openApp, setAppState } from '../support/open-app';
import { buildPatient, buildPlan, TODAY, USER_IDS } from '../support/sample-study';
import { createStubServices } from '../support/stub-services';

const getWrittenReadings = (app) =>
  app.services.firebase.writeDocument.mock.calls
    .filter(([path]) => path.includes('/romReadings/'))
    .map(([, fields]) => fields);

afterEach(() => {
  jest.useRealTimers();
  setAppState('active');
});

test('speaks every step from the countdown to the saved angle', async () => {
  const app = await openApp('patient', buildPlan({ flexionGoalDeg: 110 }));

  await measureBend(app, 96);
  await app.findByText('14° to your goal');

  expect(app.services.speechSynthesizer.getSpokenTexts()).toEqual([
    'Put the phone on your shin, with your leg straight.',
    'Keep still.',
    'Now slide your heel off the stool, bend as far as is comfortable, and hold.',
    'Hold still.',
    'Got it. Bend further if you can, or relax.',
    'Saved. 96 degrees. You can pick up the phone.',
  ]);
});

test('saves an extension only after the patient confirms that the phone was on the shin', async () => {
  const app = await openApp('patient', buildPatient({ knee: 'left' }));

  await zeroPhone(app, 'Straighten');
  moveKnee(app, 8, 3000);
  await app.findByText('Was the phone on your shin?');

  expect(getWrittenReadings(app)).toEqual([]);

  await app.pressControl('Yes, save it');
  await app.findByText('Sent');

  expect(getWrittenReadings(app)).toMatchObject([{ angleDeg: 8, knee: 'left', motion: 'extension' }]);
});

test('offers the other knee when both were operated on', async () => {
  const app = await openApp('patient', buildPatient({ knee: 'both' }));

  await measureBend(app, 80);
  await app.pressControl('Measure your right knee');

  expect(await app.findByRole('radio', { name: 'Right' })).toBeChecked();
});

test('a failed save can be repeated without a second reading', async () => {
  const app = await openApp('patient');
  // redux-persist logs each failed write outside production.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});

  app.services.keyValueStorage.setWriteFailure(true);
  await measureBend(app, 80);
  await app.findByText(/could not be saved on your phone/);
  app.services.keyValueStorage.setWriteFailure(false);
  await app.pressControl('Save reading');
  await app.findByText('Sent');
  consoleSpy.mockRestore();

  expect(getWrittenReadings(app)).toMatchObject([{ angleDeg: 80 }]);
});

test('explains an attempt with no steady hold', async () => {
  const app = await openApp('patient');

  await zeroPhone(app);
  moveKnee(app, 0, 60_000);

  expect(app.getByText('We did not get a steady reading')).toBeOnTheScreen();
});

test('stops the sensor when the app goes to the background', async () => {
  const app = await openApp('patient');

  await zeroPhone(app);
  act(() => setAppState('background'));

  expect(app.getByText('Measuring stopped')).toBeOnTheScreen();
  expect(app.services.motionSensor.isRunning()).toBe(false);
});

test('stops the sensor when another screen opens on top', async () => {
  const app = await openApp('patient');
  const data = { eventId: 'reminder-1', kind: 'diaryReminder', date: TODAY, userId: USER_IDS.patient };

  await zeroPhone(app);
  await act(async () => app.services.pushMessaging.tapPush({ data }));
  await app.findByText('How is your pain today?');

  expect(app.services.motionSensor.isRunning()).toBe(false);
});

test('closes and stops the sensor at the second tap, not the first', async () => {
  const app = await openApp('patient');

  await zeroPhone(app);
  await app.pressControl('Close');

  expect(app.services.motionSensor.isRunning()).toBe(true);

  await app.pressControl('Close');

  expect(app.services.motionSensor.isRunning()).toBe(false);
});

test('a hand resting on a button does not count as a tap', async () => {
  const app = await openApp('patient');

  await zeroPhone(app);
  await app.pressControl('Start again');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  await userEvent.longPress(app.getByLabelText('Start again'), { duration: 1100 });

  expect(app.getByText('Now bend your knee')).toBeOnTheScreen();
});

test('commits at most 10 renders for a second of 50 samples', async () => {
  const services = createStubServices('patient');
  const onRender = jest.fn();
  const view = render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  const app = { services, pressControl: async (label) => fireEvent.press(await view.findByLabelText(label)) };

  await zeroPhone(app);
  onRender.mockClear();

  for (let sampleIndex = 0; sampleIndex < 50; sampleIndex += 1) {
    moveKnee(app, 120, 20);
  }

  expect(onRender.mock.calls.length).toBeGreaterThan(0);
  expect(onRender.mock.calls.length).toBeLessThanOrEqual(10);
});

test('says on opening that a phone with no sensor cannot measure', async () => {
  const app = await openApp('patient');

  app.services.motionSensor.setAvailable(false);
  await app.pressControl('Measure');

  expect(await app.findByText('This device cannot measure angles')).toBeOnTheScreen();
});

test.each([
  ['a family member', 'family', {}, 'Only the patient can record this'],
  ['a withdrawn patient', 'patient', buildPatient({ status: 'withdrawn' }), 'You have left the study'],
])('%s cannot measure', async (_, role, documents, explanation) => {
  const app = await openApp(role, documents);

  await app.pressControl('Measure');

  expect(await app.findByText(explanation)).toBeOnTheScreen();
  expect(app.queryByText('Set to zero')).toBeNull();
});
