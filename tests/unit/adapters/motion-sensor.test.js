// The library's own JavaScript runs here, over a stub of its native module.
function loadSensor({ isAvailable = true, platform = 'android' } = {}) {
  jest.resetModules();

  const { DeviceEventEmitter, NativeModules, Platform } = require('react-native');
  const nativeCalls = [];
  const listener = { onSample: jest.fn(), onUnavailable: jest.fn() };

  Platform.OS = platform;
  NativeModules.RNSensorsAccelerometer = {
    addListener() {},
    isAvailable: () => (isAvailable ? Promise.resolve() : Promise.reject(new Error('No accelerometer'))),
    removeListeners() {},
    setUpdateInterval: (intervalMs) => nativeCalls.push(`interval ${intervalMs}`),
    startUpdates: () => nativeCalls.push('start'),
    stopUpdates: () => nativeCalls.push('stop'),
  };

  return {
    ...listener,
    emitEvent: (event) => DeviceEventEmitter.emit('RNSensorsAccelerometer', event),
    nativeCalls,
    subscribe: () => require('@/adapters/motion-sensor').motionSensor.subscribe(listener),
  };
}

async function startSensor(options) {
  const sensor = loadSensor(options);
  const unsubscribe = sensor.subscribe();

  await jest.advanceTimersByTimeAsync(0);

  return { ...sensor, unsubscribe };
}

const EVENT = { timestamp: 1000, x: 0.5, y: 0.25, z: -1 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sets the interval before it starts the sensor', async () => {
  const { nativeCalls } = await startSensor();

  expect(nativeCalls).toEqual(['interval 20', 'start']);
});

test.each([
  ['android', { timestampMs: 1000, x: 0.5, y: 0.25, z: -1 }],
  ['ios', { timestampMs: 1000, x: -4.903325, y: -2.4516625, z: 9.80665 }],
])('reports m/s² with Android’s signs on %s', async (platform, expectedSample) => {
  const { emitEvent, onSample } = await startSensor({ platform });

  emitEvent(EVENT);

  expect(onSample.mock.calls).toEqual([[expectedSample]]);
});

test('reports a missing accelerometer', async () => {
  const { onUnavailable } = await startSensor({ isAvailable: false });

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('reports a sensor that falls silent for 2 s', async () => {
  const { emitEvent, onUnavailable } = await startSensor();

  emitEvent(EVENT);
  jest.advanceTimersByTime(2000);

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('stops the sensor on unsubscribe', async () => {
  const { emitEvent, nativeCalls, unsubscribe } = await startSensor();

  emitEvent(EVENT);
  unsubscribe();

  expect(nativeCalls.at(-1)).toBe('stop');
});

test('stops a sensor that starts after its subscriber has left', async () => {
  const { emitEvent, nativeCalls, subscribe } = loadSensor();
  const unsubscribe = subscribe();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(0);
  emitEvent(EVENT);

  expect(nativeCalls).toEqual(['interval 20', 'start', 'stop']);
});

test('starts again for a later subscriber', async () => {
  const { emitEvent, onSample, subscribe, unsubscribe } = await startSensor();

  emitEvent(EVENT);
  unsubscribe();
  subscribe();
  await jest.advanceTimersByTimeAsync(0);
  emitEvent(EVENT);

  expect(onSample).toHaveBeenCalledTimes(2);
});
