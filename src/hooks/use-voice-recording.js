import { MAX_MESSAGE_DURATION_SEC } from '@bendwell/domain/media';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/services-context';

const MAX_DURATION_SEC = MAX_MESSAGE_DURATION_SEC.voice;

/**
 * Records while mounted, then passes a temporary file to onRecorded unless cancelRecording was called.
 * Calls onClose, which must unmount it, at the limit and in the background.
 */
export function useVoiceRecording({ onClose, onError, onProgress, onRecorded }) {
  const { audioPlayer, audioRecorder } = useServices();
  const isCancelledRef = useRef(false);
  const closeRecorder = useEffectEvent(onClose);

  const handleProgress = useEffectEvent((progress) => {
    onProgress(progress);

    if (progress.elapsedSec >= MAX_DURATION_SEC) {
      onClose();
    }
  });

  async function keepRecording() {
    const file = await audioRecorder.stopRecording();

    await onRecorded({ ...file, durationSec: Math.min(file.durationSec, MAX_DURATION_SEC) });
  }

  const endRecording = useEffectEvent((startRequest) =>
    startRequest.then(isCancelledRef.current ? audioRecorder.cancelRecording : keepRecording).catch(onError),
  );

  useEffect(() => {
    const startRequest = audioPlayer
      .stopPlayback()
      .then(() => audioRecorder.startRecording({ onProgress: (progress) => handleProgress(progress) }));
    const subscription = AppState.addEventListener('change', (appState) => appState !== 'active' && closeRecorder());

    startRequest.catch(() => closeRecorder());

    return () => {
      subscription.remove();
      endRecording(startRequest);
    };
  }, [audioPlayer, audioRecorder]);

  function cancelRecording() {
    isCancelledRef.current = true;
    onClose();
  }

  return { cancelRecording };
}
