import { AppState } from 'react-native';

import { createFakeServices } from '../../dev/fakes/fake-services';
import { createNodeFileBackend } from '../../dev/fakes/node-file-backend';
import { renderApp } from './render-app';
import { BASE_DOCUMENTS, NOW, USER_IDS } from './sample-study';
import { createStubFirebase } from './stub-firebase';

/** `role` is a key of USER_IDS, or null for nobody. `documents` add to or replace those of the sample study. */
export function createStubServices(role, documents = {}) {
  const firebase = createStubFirebase({
    documents: { ...BASE_DOCUMENTS, ...documents },
    getTime: () => services.clock.getTime(),
    userId: USER_IDS[role],
  });
  const services = createFakeServices({ fileBackend: createNodeFileBackend(), firebase });

  services.clock.setTime(NOW);

  return services;
}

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
