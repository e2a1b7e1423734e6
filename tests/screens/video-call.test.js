import { act, waitFor } from '@testing-library/react-native';

import { IDLE_CALL_STATE } from '@/call/call-state';

import { openApp, setAppState } from '../support/open-app';
import { renderApp } from '../support/render-app';
import { buildCall } from '../support/sample-consultations';

const openAppAtCallTime = (role) => openApp(role, buildCall('10:00'));

async function joinCall(app) {
  await app.pressControl('Join call');
  await app.findByText(/^Connected/);

  return app;
}

const joinAsPatient = async () => joinCall(await openAppAtCallTime('patient'));

const expectDevicesReleased = (app) => waitFor(() => expect(app.services.callService.getCall()).toBeNull());

afterEach(() => setAppState('active'));

test('the controls mute the microphone and flip the camera', async () => {
  const app = await joinAsPatient();

  await app.pressControl('Mute');
  await app.pressControl('Flip camera');

  expect(await app.findByLabelText('You, muted')).toBeOnTheScreen();
  expect(app.services.callService.getCall()).toMatchObject({ isMuted: true, isFrontCamera: false });
});

test('hanging up releases the devices and leaves Join open', async () => {
  const app = await joinAsPatient();

  await app.pressControl('Hang up');

  await expectDevicesReleased(app);
  expect(await app.findByText('Join call')).toBeOnTheScreen();
});

test('a provider can end the call for everyone', async () => {
  const app = await openAppAtCallTime('provider');

  await app.pressControl('Calls', 'tab');
  await joinCall(app);
  await app.pressControl('Hang up');
  await app.pressControl('End for everyone');

  await expectDevicesReleased(app);
  expect(app.services.firebase.callFunction).toHaveBeenCalledWith('completeConsultation', { consultationId: 'call' });
});

test('a call that the provider ends releases the devices', async () => {
  const app = await joinAsPatient();
  const { getDocument, setDocument } = app.services.firebase;

  setDocument('consultations/call', { ...getDocument('consultations/call'), status: 'completed' });

  expect(await app.findByText('The call has ended')).toBeOnTheScreen();
  await expectDevicesReleased(app);
});

test.each(['camera', 'microphone'])('a denied %s joins nothing and links to settings', async (name) => {
  const app = await openAppAtCallTime('family');
  const join = jest.spyOn(app.services.callService, 'join');

  app.services.permissions.setPromptAnswer(name, 'denied');
  await app.pressControl('Join call');
  await app.findByText(`The ${name} is switched off for Bendwell.`);
  await app.pressControl('Open phone settings');

  expect(app.services.permissions.getSettingsOpenCount()).toBe(1);
  expect(join).not.toHaveBeenCalled();
});

test('Join while offline says so and joins nothing', async () => {
  const app = await openAppAtCallTime('patient');

  app.services.networkMonitor.setOnline(false);
  await app.pressControl('Join call');
  await app.findByText(/needs Wi-Fi or mobile data/);

  expect(app.getByText('You are offline')).toBeOnTheScreen();
  expect(app.services.callService.getCall()).toBeNull();
});

test('going offline during a call says so and keeps the call', async () => {
  const app = await joinAsPatient();

  app.services.networkMonitor.setOnline(false);

  expect(await app.findByText('You are offline')).toBeOnTheScreen();
  expect(app.getByRole('button', { name: 'Hang up' })).toBeOnTheScreen();
});

test('a call that could not connect can be tried again', async () => {
  const app = await openAppAtCallTime('patient');

  app.services.callService.setScenario('failed');
  await app.pressControl('Join call');
  await app.findByText('Could not connect');
  app.services.callService.setScenario('waiting');
  await app.pressControl('Try again');

  expect(await app.findByText('Waiting for Priya')).toBeOnTheScreen();
});

test('after the background the camera stays off until Join is pressed', async () => {
  const app = await joinAsPatient();

  setAppState('background');
  setAppState('active');

  expect(await app.findByText('You are not in the call')).toBeOnTheScreen();
  await expectDevicesReleased(app);
});

test('someone who returns from the background can rejoin', async () => {
  const app = await joinAsPatient();

  setAppState('background');
  setAppState('active');
  await app.pressControl('Rejoin call');

  expect(await app.findByText(/^Connected/)).toBeOnTheScreen();
});

test('iOS Control Centre does not end the call', async () => {
  const app = await joinAsPatient();

  await act(async () => setAppState('inactive'));

  expect(app.services.callService.getCall()).not.toBeNull();
});

test("Android's permission prompt, which reports the background, does not end the call", async () => {
  const app = await openAppAtCallTime('patient');

  jest.spyOn(app.services.permissions, 'requestPermission').mockImplementation(async () => {
    setAppState('background');
    setAppState('active');

    return 'granted';
  });
  await app.pressControl('Join call');

  expect(await app.findByText(/^Connected/)).toBeOnTheScreen();
});

test('the header names the relative while the provider has not joined', async () => {
  const app = await openAppAtCallTime('patient');
  const participants = [{ userId: 'helen', status: 'connected', stream: 'family' }];

  jest.spyOn(app.services.callService, 'subscribeToCallState').mockImplementation((listener) => {
    listener({ ...IDLE_CALL_STATE, participants, status: 'connected' });
  });
  await joinCall(app);

  expect(app.getByRole('heading', { name: 'Helen Ellison' })).toBeOnTheScreen();
});

test('a recreated activity opens Home with no dead call', async () => {
  const app = await joinAsPatient();

  app.closeApp();

  expect(await renderApp(app.services).findByText('Next video call')).toBeOnTheScreen();
  expect(app.services.callService.getCall()).toBeNull();
});
