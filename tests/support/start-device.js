import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel, terminate } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';
import { randomUUID } from 'node:crypto';

import { createFirebaseClient } from '@/api/firebase-client';

import { connectEmulators } from '../../dev/connect-emulators';
import { ENVIRONMENTS } from '../../dev/environments';
import { createFakeServices } from '../../dev/fakes/fake-services';
import { createNodeFileBackend } from '../../dev/fakes/node-file-backend';
import { startNetworkProxy } from '../../dev/network-proxy';
import { renderApp } from './render-app';

const cleanupFunctions = [];

// The SDKs log each connection that a test cuts.
setLogLevel('silent');
setLiteLogLevel('silent');

afterEach(() => Promise.all(cleanupFunctions.splice(0).map((cleanUp) => cleanUp())));

export async function signIn(app, { email, password }) {
  await app.enterText('Email address', email);
  await app.enterText('Password', password);
  await app.pressControl('Sign in');
}

function launchApp(services, proxy) {
  const app = renderApp(services);

  return {
    ...app,
    proxy,

    /** Really cuts or restores the connection, and tells the app. Use `proxy` alone for a fault that it cannot see. */
    setOnline(isOnline) {
      (isOnline ? proxy.restoreConnection : proxy.cutConnection)();
      services.networkMonitor.setOnline(isOnline);
    },

    /** Returns the relaunched app, which has only what the phone stored. */
    restartApp() {
      app.closeApp();

      return launchApp(services, proxy);
    },
  };
}

/** Starts a simulated phone that reaches the emulators through its own proxy, and signs `user` in if one is given. */
export async function startDevice(user) {
  const proxy = await startNetworkProxy(ENVIRONMENTS.test.ports);
  const instances = connectEmulators({
    appName: randomUUID(),
    authPersistence: inMemoryPersistence,
    ports: proxy.ports,
  });
  const services = createFakeServices({
    fileBackend: createNodeFileBackend(),
    firebase: createFirebaseClient(instances),
  });
  const device = launchApp(services, proxy);

  cleanupFunctions.push(async () => {
    await terminate(instances.firestore);
    await deleteApp(instances.app);
    await proxy.close();
  });

  if (user) {
    await signIn(device, user);
    await device.findByRole('button', { name: 'Settings' });
  }

  return device;
}
