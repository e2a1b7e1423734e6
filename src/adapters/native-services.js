import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAudioPlayer } from '@/adapters/audio-player';
import { createAudioRecorder } from '@/adapters/audio-recorder';
import { createCallService } from '@/adapters/call-service';
import { createCrashReporter } from '@/adapters/crash-reporter';
import { DateTimePicker } from '@/adapters/date-time-picker';
import { fileSystem } from '@/adapters/file-system';
import { createLocalNotifications } from '@/adapters/local-notifications';
import { mediaPicker } from '@/adapters/media-picker';
import { motionSensor } from '@/adapters/motion-sensor';
import { createNetworkMonitor } from '@/adapters/network-monitor';
import { createPermissions } from '@/adapters/permissions';
import { createPushMessaging } from '@/adapters/push-messaging';
import { shareSheet } from '@/adapters/share-sheet';
import { speechSynthesizer } from '@/adapters/speech-synthesizer';
import { createMediaStore } from '@/media/media-store';

const clock = { getTime: () => Date.now() };

/** Returns the services of a phone. Without sentryDsn, crash reporting is off. */
export function createNativeServices({ firebase, sentryDsn }) {
  // Created first, so that it reports a failure to create any other service.
  const crashReporter = createCrashReporter({ dsn: sentryDsn });

  return {
    audioPlayer: createAudioPlayer(),
    audioRecorder: createAudioRecorder(),
    callService: createCallService({ crashReporter, firebase }),
    clock,
    crashReporter,
    DateTimePicker,
    fileSystem,
    firebase,
    keyValueStorage: AsyncStorage,
    localNotifications: createLocalNotifications(),
    mediaPicker,
    mediaStore: createMediaStore({ clock, fileSystem, firebase }),
    motionSensor,
    networkMonitor: createNetworkMonitor(),
    permissions: createPermissions(),
    pushMessaging: createPushMessaging(),
    shareSheet,
    speechSynthesizer,
  };
}
