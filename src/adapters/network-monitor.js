import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// iOS sends no network event to an app in the background, so the last state may be stale on return.
function refreshOnForeground(appState) {
  if (appState === 'active') {
    NetInfo.refresh();
  }
}

export function createNetworkMonitor() {
  // By default, iOS polls a third-party host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  AppState.addEventListener('change', refreshOnForeground);

  return {
    /** Calls onChange(isOnline) with the current state and after each change. Returns the unsubscribe function. */
    subscribe(onChange) {
      let wasOnline;

      return NetInfo.addEventListener(({ isConnected }) => {
        // isConnected is null while the state is unknown.
        const isOnline = isConnected !== false;

        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          onChange(isOnline);
        }
      });
    },
  };
}
