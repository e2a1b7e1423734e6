import { captureFault } from '@/errors/capture-fault';
import { connectivityChanged, selectIsOnline } from '@/store/connection-slice';
import { subscribeToForeground } from '@/utils/subscribe-to-foreground';

export function reconnectListeners(services) {
  services.firebase.reconnectListeners().catch((error) => captureFault(services, error, 'reconnect'));
}

/** Records connectivity, and reopens the listeners' stream on reconnection and on return to the foreground. */
export function startConnectivitySync({ services, store }) {
  const unsubscribeFromForeground = subscribeToForeground(() => reconnectListeners(services));

  const unsubscribeFromNetwork = services.networkMonitor.subscribe((isOnline) => {
    if (isOnline && !selectIsOnline(store.getState())) {
      reconnectListeners(services);
    }

    store.dispatch(connectivityChanged(isOnline));
  });

  return () => {
    unsubscribeFromForeground();
    unsubscribeFromNetwork();
  };
}
