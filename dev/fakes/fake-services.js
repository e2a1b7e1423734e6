import { createFakeClock } from './fake-clock';
import { createFakeCrashReporter } from './fake-crash-reporter';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { createFakeKeyValueStorage } from './fake-key-value-storage';
import { createFakeNetworkMonitor } from './fake-network-monitor';
import { createFakeShareSheet } from './fake-share-sheet';
import { createFakeSpeechSynthesizer } from './fake-speech-synthesizer';

/** Returns the services of one simulated phone, for Jest and the browser preview. */
export const createFakeServices = ({ firebase }) => ({
  clock: createFakeClock(),
  crashReporter: createFakeCrashReporter(),
  DateTimePicker: FakeDateTimePicker,
  firebase,
  keyValueStorage: createFakeKeyValueStorage(),
  networkMonitor: createFakeNetworkMonitor(),
  shareSheet: createFakeShareSheet(),
  speechSynthesizer: createFakeSpeechSynthesizer(),
});
