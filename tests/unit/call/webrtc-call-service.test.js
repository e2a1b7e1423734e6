import { createWebRtcCallService } from '@/call/webrtc-call-service';

import { createFakeCrashReporter } from '../../../dev/fakes/fake-crash-reporter';
import { createError, createStubFirebase } from '../../support/stub-firebase';
import { createStubConnection, createStubStream } from '../../support/stub-webrtc';

let server;

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

function createPhone(userId, stream = createStubStream()) {
  const phone = { connections: [], isOnline: true, stream };

  const dependencies = {
    audioSession: { start: jest.fn(), stop: jest.fn() },
    crashReporter: createFakeCrashReporter(),
    firebase: {
      ...server,
      callFunction: jest.fn(async () => ({ iceServers: [], userId })),
      writeDocument: (...parameters) =>
        phone.isOnline ? server.writeDocument(...parameters) : Promise.reject(createError('unknown')),
    },
    mediaDevices: { getUserMedia: async () => stream },
    releaseStream: (releasedStream) => releasedStream.release(),
    RTCPeerConnection: jest.fn(() => {
      phone.connections.push(createStubConnection());

      return phone.connections.at(-1);
    }),
  };
  const service = createWebRtcCallService(dependencies);

  service.subscribeToCallState((state) => Object.assign(phone, { state }));

  return Object.assign(phone, dependencies, { service });
}

async function joinCall(phone) {
  await phone.service.join('room');
  await advanceTime(0);

  return phone;
}

async function connectPair() {
  const phones = [await joinCall(createPhone('margaret')), await joinCall(createPhone('priya'))];

  phones.forEach(({ connections }) => connections[0].setConnectionState('connected'));

  return phones;
}

beforeEach(() => {
  jest.useFakeTimers();
  server = createStubFirebase({ getTime: () => Date.now() });
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

test('the first participant waits', async () => {
  const phone = await joinCall(createPhone('margaret'));

  expect(phone.state).toMatchObject({ status: 'waiting', participants: [] });
});

test('the lower user id sends the offer', async () => {
  const [margaret, priya] = await connectPair();

  expect(priya.connections[0].setRemoteDescription.mock.calls).toMatchObject([[{ type: 'offer' }]]);
  expect(margaret.connections[0].setRemoteDescription.mock.calls).toMatchObject([[{ type: 'answer' }]]);
});

test('a call that never connects fails and frees the devices', async () => {
  const margaret = await joinCall(createPhone('margaret'));

  await joinCall(createPhone('priya')).then((priya) => priya.connections[0].setConnectionState('connected'));
  margaret.isOnline = false;
  await advanceTime(45_000);

  expect(margaret.state).toMatchObject({ status: 'failed', error: { details: { reason: 'calls.unreachable' } } });
  expect(margaret.stream.release).toHaveBeenCalledTimes(1);
});

test('someone whose phone dies leaves the call without failing it', async () => {
  const [margaret, priya] = await connectPair();

  priya.isOnline = false;
  margaret.connections[0].setConnectionState('disconnected');
  await advanceTime(60_000);

  expect(margaret.state.status).toBe('waiting');
});

test('a session that timed out gets a new offer when it is back online', async () => {
  const [margaret, priya] = await connectPair();

  priya.isOnline = false;
  await advanceTime(35_000);
  priya.isOnline = true;
  await advanceTime(5_000);

  expect(margaret.connections[1].setRemoteDescription.mock.calls).toMatchObject([[{ type: 'answer' }]]);
});

test('a fifth participant is refused', async () => {
  for (const userId of ['helen', 'margaret', 'priya', 'tom']) {
    await joinCall(createPhone(userId));
  }

  const { state } = await joinCall(createPhone('fiona'));

  expect(state.error.details.reason).toBe('calls.full');
});

test('joining on a second phone ends the call on the first', async () => {
  const firstPhone = await joinCall(createPhone('margaret'));
  const secondPhone = await joinCall(createPhone('margaret'));

  expect([firstPhone.state.error.details.reason, secondPhone.state.status]).toEqual([
    'calls.joinedElsewhere',
    'waiting',
  ]);
  expect(server.getDocument('consultations/room/participants/margaret').sessionId).not.toBeNull();
});

test('a stream without a microphone is released and joins nothing', async () => {
  const phone = await joinCall(createPhone('margaret', createStubStream(['video'])));

  expect(phone.state.error.details.reason).toBe('calls.devicesUnavailable');
  expect(phone.stream.release).toHaveBeenCalledTimes(1);
  expect(server.writeDocument).not.toHaveBeenCalled();
});

test('refused credentials release the devices', async () => {
  const phone = createPhone('margaret');

  phone.firebase.callFunction.mockRejectedValue(createError('functions/failed-precondition'));
  await joinCall(phone);

  expect(phone.state.status).toBe('failed');
  expect(phone.stream.release).toHaveBeenCalledTimes(1);
});

test('leaving while the camera is starting releases it and joins nothing', async () => {
  const phone = createPhone('margaret');
  const joining = joinCall(phone);

  phone.service.leave();
  await joining;

  expect(phone.stream.release).toHaveBeenCalledTimes(1);
  expect(server.writeDocument).not.toHaveBeenCalled();
});

test('losing access ends the call and releases the devices', async () => {
  const phone = await joinCall(createPhone('margaret'));

  server.getListeners()[0].onError(createError('permission-denied'));

  expect(phone.state.status).toBe('failed');
  expect(phone.stream.release).toHaveBeenCalledTimes(1);
});

test('leaving stops every timer and listener', async () => {
  const phones = await connectPair();

  phones.forEach(({ service }) => service.leave());
  await advanceTime(0);

  expect([jest.getTimerCount(), server.getListeners()]).toEqual([0, []]);
});
