import { useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { LaunchBackdrop } from '@/components/launch-backdrop';
import { OverlayProvider } from '@/components/overlay-provider';
import { StorageFaultScreen } from '@/errors/storage-fault-screen';
import { useServices } from '@/services/services-context';
import { openStore } from '@/store/open-store';
import { startBackgroundTasks } from '@/sync/background-tasks';
import { createSubscriptionRegistry, SubscriptionRegistryContext } from '@/sync/subscription-registry';

/** Reads the stored state, then renders `children` and starts syncing. It never waits for the network. */
export function AppStoreProvider({ children }) {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(0);
  const [openedStore, setOpenedStore] = useState(null);

  useEffect(() => {
    openStore(services).then(setOpenedStore);
  }, [attemptCount, services]);

  if (!openedStore) {
    return <LaunchBackdrop />;
  }

  if (openedStore.persistence.hasUnreadableSlices()) {
    return (
      <OverlayProvider>
        <StorageFaultScreen
          onErase={openedStore.persistence.removeUnreadableSlices}
          onRetry={() => setAttemptCount(attemptCount + 1)}
        />
      </OverlayProvider>
    );
  }

  return <SyncedStoreProvider store={openedStore.store}>{children}</SyncedStoreProvider>;
}

function SyncedStoreProvider({ children, store }) {
  const services = useServices();
  const [registry] = useState(() => createSubscriptionRegistry({ services, store }));

  useEffect(() => startBackgroundTasks({ services, store }), [services, store]);

  return (
    <Provider store={store}>
      <SubscriptionRegistryContext value={registry}>{children}</SubscriptionRegistryContext>
    </Provider>
  );
}
