import { browserLocalPersistence } from 'firebase/auth';

import { createFirebaseClient } from '@/api/firebase-client';

import { connectEmulators } from '../connect-emulators';
import { ENVIRONMENTS } from '../environments';
import { createBrowserFileBackend } from '../fakes/browser-file-backend';
import { createFakeNetworkMonitor } from '../fakes/fake-network-monitor';
import { createFakeServices } from '../fakes/fake-services';
import { createSimulatedConnection } from '../fakes/simulated-connection';
import { createBrowserAudioPlayer } from './browser-audio-player';
import { addBrowserSpeech } from './browser-speech';
import { createBrowserStorage, persistValue } from './browser-storage';
import { startNotificationDelivery } from './notification-delivery';
import { createSimulatedFontScale } from './simulated-font-scale';

/** Returns the services and settings of the simulated phone that the URL's "device" parameter names. */
export function createPreview() {
  const deviceId = new URLSearchParams(location.search).get('device') ?? '1';
  const appName = `device-${deviceId}`;
  const { ports } = Object.values(ENVIRONMENTS).find((candidate) => candidate.ports.preview === Number(location.port));
  const instances = connectEmulators({ appName, authPersistence: browserLocalPersistence, ports });
  const networkMonitor = createFakeNetworkMonitor();
  const connection = createSimulatedConnection({ firebase: createFirebaseClient(instances), networkMonitor });
  const fileBackend = createBrowserFileBackend(appName);
  const fakes = createFakeServices({ fileBackend, firebase: connection.firebase, networkMonitor });

  persistValue(`${appName}/is-online`, networkMonitor.setOnline, networkMonitor.subscribe);
  persistValue(`${appName}/clock-offset`, fakes.clock.setOffset, fakes.clock.subscribeToOffset);
  startNotificationDelivery({ appName, ports, services: fakes });

  const services = {
    ...fakes,
    audioPlayer: createBrowserAudioPlayer(),
    crashReporter: { captureError: (error, { source }) => console.error(`Crash report from ${source}:`, error) },
    keyValueStorage: createBrowserStorage(appName),
    speechSynthesizer: addBrowserSpeech(fakes.speechSynthesizer),
  };

  return { auth: instances.auth, connection, deviceId, fontScale: createSimulatedFontScale(), services };
}
