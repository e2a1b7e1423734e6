import { AppState } from 'react-native';

import { renderApp } from './render-app';
import { createStubServices } from './stub-services';

/** Renders the app without emulators, and waits for the role's first screen. */
export async function openApp(role, documents) {
  const app = renderApp(createStubServices(role, documents));

  await app.findByLabelText('Settings');

  return app;
}

/** Calls the listeners that are registered with the preset's AppState mock. */
export function setAppState(appState) {
  const { calls, results } = AppState.addEventListener.mock;

  AppState.currentState = appState;
  calls
    .filter(([eventName], index) => eventName === 'change' && results[index].value.remove.mock.calls.length === 0)
    .forEach(([, listener]) => listener(appState));
}
