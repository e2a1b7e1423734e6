import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useAsyncAction } from '@/hooks/use-async-action';
import { findAttachmentUri } from '@/media/attachment-files';
import { useServices } from '@/services/services-context';
import { useErrorToast } from '@/toast/toast-provider';

/** Plays one voice message, sent or not, until it ends, another starts or its screen loses focus. */
export function useVoicePlayback(mediaKey) {
  const { audioPlayer, fileSystem, mediaStore } = useServices();
  const isActiveRef = useRef(false);
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionSec, setPositionSec] = useState(0);

  useFocusEffect(
    useCallback(
      () => () => {
        if (isActiveRef.current) {
          isActiveRef.current = false;
          audioPlayer.stopPlayback();
        }
      },
      [audioPlayer],
    ),
  );

  function handleEnd() {
    isActiveRef.current = false;
    setIsPlaying(false);
    setPositionSec(0);
  }

  async function startPlayback() {
    isActiveRef.current = true;

    const uri = (await findAttachmentUri(fileSystem, mediaKey)) ?? (await mediaStore.getUrl(mediaKey));

    if (isActiveRef.current) {
      setIsPlaying(true);
      await audioPlayer.startPlayback(uri, { onEnd: handleEnd, onProgress: setPositionSec });
    }
  }

  function togglePause() {
    setIsPlaying(!isPlaying);

    return isPlaying ? audioPlayer.pausePlayback() : audioPlayer.resumePlayback();
  }

  const showError = useErrorToast();
  const { isBusy, run } = useAsyncAction(() => (isActiveRef.current ? togglePause() : startPlayback()), {
    onError(error) {
      handleEnd();
      showError(error);
    },
  });

  return { isLoading: isBusy && positionSec === 0, isPlaying, positionSec, togglePlayback: run };
}
