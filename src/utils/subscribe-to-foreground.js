import { AppState } from 'react-native';

/** Calls onForeground each time the app becomes active. Returns unsubscribe. */
export function subscribeToForeground(onForeground) {
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      onForeground();
    }
  });

  return () => subscription.remove();
}
