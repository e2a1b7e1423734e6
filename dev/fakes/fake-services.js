import { createFakeAudioPlayer } from './fake-audio-player';
import { createFakeAudioRecorder } from './fake-audio-recorder';
import { createFakeCallService } from './fake-call-service';
import { createFakeClock } from './fake-clock';
import { createFakeCrashReporter } from './fake-crash-reporter';
import { FakeDateTimePicker } from './fake-date-time-picker';
import { createFakeKeyValueStorage } from './fake-key-value-storage';
import { createFakeLocalNotifications } from './fake-local-notifications';
import { createFakeMediaServices } from './fake-media-services';
import { createFakeMotionSensor } from './fake-motion-sensor';
import { createFakeNetworkMonitor } from './fake-network-monitor';
import { createFakePushMessaging } from './fake-push-messaging';
import { createFakeShareSheet } from './fake-share-sheet';
import { createFakeSpeechSynthesizer } from './fake-speech-synthesizer';

/** Returns the services of one simulated phone. fileBackend is the Node one in Jest and the browser one in the preview. */
export function createFakeServices({ fileBackend, firebase, networkMonitor = createFakeNetworkMonitor() }) {
  const clock = createFakeClock();

  return {
    ...createFakeMediaServices({ clock, fileBackend, firebase, networkMonitor }),
    audioPlayer: createFakeAudioPlayer(),
    audioRecorder: createFakeAudioRecorder({ clock, fileBackend }),
    callService: createFakeCallService({ firebase }),
    clock,
    crashReporter: createFakeCrashReporter(),
    DateTimePicker: FakeDateTimePicker,
    firebase,
    keyValueStorage: createFakeKeyValueStorage(),
    localNotifications: createFakeLocalNotifications(clock),
    motionSensor: createFakeMotionSensor(),
    networkMonitor,
    pushMessaging: createFakePushMessaging(networkMonitor),
    shareSheet: createFakeShareSheet(),
    speechSynthesizer: createFakeSpeechSynthesizer(),
  };
}
