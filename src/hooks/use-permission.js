import { useEffect, useState } from 'react';

import { captureFault } from '@/errors/capture-fault';
import { useServices } from '@/services/services-context';
import { subscribeToForeground } from '@/utils/subscribe-to-foreground';

/** Tracks a permission, and checks it again on foreground. requestAccess() asks for it, and resolves true if granted. */
export function usePermission(name) {
  const services = useServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    const refreshStatus = async () => {
      const isNowDenied = (await services.permissions.checkPermission(name)) === 'denied';

      if (isNowDenied !== isDenied) {
        setIsDenied(isNowDenied);
      }
    };

    const startRefresh = () => refreshStatus().catch((error) => captureFault(services, error, 'permissions'));

    startRefresh();
    return subscribeToForeground(startRefresh);
  }, [isDenied, name, services]);

  async function requestAccess() {
    const isGranted = (await services.permissions.requestPermission(name)) === 'granted';

    setIsDenied(!isGranted);
    return isGranted;
  }

  return { isDenied, openSettings: services.permissions.openSettings, requestAccess };
}
