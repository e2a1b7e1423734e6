import { Platform } from 'react-native';
import { accelerometer, SensorTypes, setUpdateIntervalForType } from 'react-native-sensors';
import { map, noop, take, timeout } from 'rxjs';

const SAMPLE_INTERVAL_MS = 20;
const SAMPLE_TIMEOUT_MS = 2000;
const STANDARD_GRAVITY = 9.80665;

function convertEvent({ timestamp, x, y, z }) {
  // iOS reports g, with the opposite sign to Android's m/s².
  const scale = Platform.OS === 'ios' ? -STANDARD_GRAVITY : 1;

  return { timestampMs: timestamp, x: x * scale, y: y * scale, z: z * scale };
}

export const motionSensor = {
  /**
   * Calls onSample({ timestampMs, x, y, z }) in m/s², with z = +9.81 when the screen faces up. Calls onUnavailable
   * and stops if there is no accelerometer or it is silent for SAMPLE_TIMEOUT_MS. Returns unsubscribe.
   */
  subscribe({ onSample, onUnavailable }) {
    const samples = accelerometer.pipe(timeout(SAMPLE_TIMEOUT_MS), map(convertEvent));

    // The default interval of 0 throws on Android 12 and later.
    setUpdateIntervalForType(SensorTypes.accelerometer, SAMPLE_INTERVAL_MS);
    // The library starts the sensor asynchronously, and never stops it if the last subscriber has left by then.
    samples.pipe(take(1)).subscribe({ error: noop });

    const subscription = samples.subscribe({ next: onSample, error: () => onUnavailable() });

    return () => subscription.unsubscribe();
  },
};
