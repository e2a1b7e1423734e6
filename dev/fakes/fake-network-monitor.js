import { createObservableValue } from './observable-value';

/** Reports the state given to setOnline. It stops no request: dev/network-proxy.js does that in tests. */
export function createFakeNetworkMonitor() {
  const onlineState = createObservableValue(true);

  return {
    isOnline: onlineState.getValue,
    setOnline: onlineState.setValue,

    subscribe(onChange) {
      onChange(onlineState.getValue());
      return onlineState.subscribe(onChange);
    },
  };
}
