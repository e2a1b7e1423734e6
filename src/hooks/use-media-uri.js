import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';

import { AppError } from '@/errors/app-error';
import { captureFault } from '@/errors/capture-fault';
import { resolveMediaUri } from '@/media/resolve-media-uri';
import { useServices } from '@/services/services-context';
import { selectIsOnline } from '@/store/connection-slice';
import { observeStore } from '@/store/observe-store';
import { subscribeToForeground } from '@/utils/subscribe-to-foreground';

const PENDING_RESULT = { error: null, key: null, uri: null };

/**
 * Resolves a media key, which may be null, to { uri, error }. Both are null while it loads. A failure is retried on
 * reconnection and on return to the foreground. Call markFailed when the image or player cannot load `uri`.
 */
export function useMediaUri(key) {
  const services = useServices();
  const store = useStore();
  const [result, setResult] = useState(PENDING_RESULT);
  const { error, uri } = result.key === key ? result : PENDING_RESULT;
  const isOffline = useSelector((state) => Boolean(error) && !selectIsOnline(state));
  const isPending = Boolean(key) && result.key !== key;

  useEffect(() => {
    let isCurrent = true;

    if (isPending) {
      resolveMediaUri(services, key, { isOnline: selectIsOnline(store.getState()) })
        .then((resolvedUri) => ({ error: null, key, uri: resolvedUri }))
        .catch((resolveError) => {
          captureFault(services, resolveError, 'media');

          return { error: resolveError, key, uri: null };
        })
        .then((nextResult) => isCurrent && setResult(nextResult));
    }

    return () => {
      isCurrent = false;
    };
  }, [isPending, key, services, store]);

  useEffect(() => {
    const retryOnReconnection = (isOnline, wasOnline) => isOnline && wasOnline === false && setResult(PENDING_RESULT);

    return error ? observeStore(store, selectIsOnline, retryOnReconnection) : undefined;
  }, [error, store]);

  useEffect(() => (error ? subscribeToForeground(() => setResult(PENDING_RESULT)) : undefined), [error]);

  return {
    error,
    isOffline,
    uri,
    markFailed() {
      const loadError = new AppError('unavailable', 'The file at uri did not load', { reason: 'media.notLoaded' });

      setResult({ error: loadError, key, uri: null });
    },
    retry: () => setResult(PENDING_RESULT),
  };
}
