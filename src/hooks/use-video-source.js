import { useEffect, useEffectEvent, useState } from 'react';

import { useMediaUri } from '@/hooks/use-media-uri';
import { STALL_TIMEOUT_MS } from '@/media/transfer';

const SLOW_THRESHOLD_MS = 2000;

/**
 * Tracks the loading of a stored video (mediaKey) or a local one (localUri). Spread videoProps on the native player,
 * which must be mounted only while `uri` is set.
 */
export function useVideoSource({ localUri = null, mediaKey = null }) {
  const media = useMediaUri(mediaKey);
  const [durationSec, setDurationSec] = useState(null);
  const [isBuffering, setIsBuffering] = useState(false);
  const [isSlow, setIsSlow] = useState(false);
  const isLoaded = durationSec !== null;
  const isWaiting = !media.error && (!isLoaded || isBuffering);
  const uri = media.error ? null : (localUri ?? media.uri);

  function handleError() {
    setDurationSec(null);
    setIsBuffering(false);
    media.markFailed();
  }

  const handleStall = useEffectEvent(handleError);

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }

    const slowTimer = setTimeout(() => setIsSlow(true), SLOW_THRESHOLD_MS);
    const stallTimer = setTimeout(() => handleStall(), STALL_TIMEOUT_MS);

    return () => {
      clearTimeout(slowTimer);
      clearTimeout(stallTimer);
      setIsSlow(false);
    };
  }, [isWaiting]);

  return {
    durationSec,
    error: media.error,
    isLoaded,
    isOffline: media.isOffline && !localUri,
    isSlow,
    retry: media.retry,
    uri,
    videoProps: {
      resizeMode: 'contain',
      source: { uri },
      onBuffer: (event) => setIsBuffering(event.isBuffering),
      onError: handleError,
      onLoad: (event) => setDurationSec(event.duration),
    },
  };
}
