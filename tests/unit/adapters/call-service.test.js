import { render, screen } from '@testing-library/react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices } from 'react-native-webrtc';

import { createCallService } from '@/adapters/call-service';

import { createStubFirebase } from '../../support/stub-firebase';
import { createStubStream } from '../../support/stub-webrtc';

jest.mock('react-native-incall-manager', () => ({ start: jest.fn(), stop: jest.fn() }));
jest.mock('react-native-webrtc', () => ({ mediaDevices: { getUserMedia: jest.fn() }, RTCView: 'RTCView' }));

let callService;
let stream;

beforeEach(async () => {
  const firebase = createStubFirebase();

  jest.clearAllMocks();
  stream = createStubStream();
  mediaDevices.getUserMedia.mockResolvedValue(stream);
  firebase.callFunction.mockResolvedValue({ iceServers: [], userId: 'margaret' });
  callService = createCallService({ firebase });
  await callService.join('room');
});

afterEach(() => callService.leave());

test('joining selects the speaker', () => {
  expect(InCallManager.start).toHaveBeenCalledWith({ media: 'video' });
});

test('leaving releases the native stream and the audio session', () => {
  callService.leave();

  expect(stream.release).toHaveBeenCalledTimes(1);
  expect(InCallManager.stop).toHaveBeenCalledTimes(1);
});

test('a flip repeats the format and names no device', async () => {
  await callService.flipCamera();

  expect(stream.getVideoTracks()[0].applyConstraints).toHaveBeenCalledWith({
    width: 640,
    height: 480,
    frameRate: 24,
    facingMode: 'environment',
  });
});

test('the self view is mirrored and drawn above the other videos', () => {
  render(<callService.ParticipantVideo isMirrored isOverlay stream={stream} />);

  expect(screen.root.props).toMatchObject({ mirror: true, streamURL: 'stream-url', zOrder: 1 });
});
