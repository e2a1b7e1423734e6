import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCView } from 'react-native-webrtc';

import { createWebRtcCallService } from '@/call/webrtc-call-service';

// react-native-webrtc has no audio routing. The "video" mode selects the speaker unless a headset is connected.
const audioSession = {
  start: () => InCallManager.start({ media: 'video' }),
  stop: () => InCallManager.stop(),
};

// In react-native-webrtc, stop() only disables a track: release() frees the camera and microphone.
function releaseStream(stream) {
  stream.getTracks().forEach((track) => track.stop());
  stream.release();
}

// On Android each video is a surface of its own, and zOrder puts the self view above the others.
function ParticipantVideo({ isMirrored = false, isOverlay = false, stream, style }) {
  return (
    <RTCView
      mirror={isMirrored}
      objectFit="cover"
      streamURL={stream.toURL()}
      style={style}
      zOrder={isOverlay ? 1 : 0}
    />
  );
}

export const createCallService = ({ crashReporter, firebase }) => ({
  ...createWebRtcCallService({ audioSession, crashReporter, firebase, mediaDevices, releaseStream, RTCPeerConnection }),
  ParticipantVideo,
});
