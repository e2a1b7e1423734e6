import { useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { AppError } from '@/errors/app-error';
import { captureFault } from '@/errors/capture-fault';
import { useServices } from '@/services/services-context';
import { selectIsOnline } from '@/store/connection-slice';

/**
 * Runs `action` for a button. A press is ignored while the previous one is running, and a failure becomes `error`.
 * With requiresConnection, it fails at once while the phone is offline.
 */
export function useAsyncAction(action, { requiresConnection = false, onError } = {}) {
  const services = useServices();
  const store = useStore();
  const isRunningRef = useRef(false);
  const [status, setStatus] = useState({ isBusy: false, error: null });

  async function run(...parameters) {
    if (isRunningRef.current) {
      return;
    }

    isRunningRef.current = true;
    setStatus({ isBusy: true, error: null });

    try {
      if (requiresConnection && !selectIsOnline(store.getState())) {
        throw new AppError('offline', 'The action requires a connection');
      }

      await action(...parameters);
      setStatus({ isBusy: false, error: null });
    } catch (error) {
      captureFault(services, error, 'action');
      setStatus({ isBusy: false, error });
      onError?.(error);
    }

    isRunningRef.current = false;
  }

  return { ...status, run };
}
