import { readBuildSettings } from '@/build-settings';

const REQUIRED_VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_APP_ID: '1:2:web:3',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-study',
  EXPO_PUBLIC_FUNCTIONS_REGION: 'europe-west2',
};

beforeEach(() => {
  Object.assign(process.env, REQUIRED_VARIABLES);
  delete process.env.EXPO_PUBLIC_SENTRY_DSN;
});

test('reads the settings from the environment', () => {
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1';

  expect(readBuildSettings()).toEqual({
    firebaseConfig: { apiKey: 'api-key', appId: '1:2:web:3', projectId: 'demo-study' },
    functionsRegion: 'europe-west2',
    sentryDsn: 'https://key@sentry.invalid/1',
  });
});

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is missing', (name) => {
  delete process.env[name];

  expect(readBuildSettings).toThrow(`${name} is not set`);
});

test('treats a blank value as missing', () => {
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = ' ';

  expect(readBuildSettings).toThrow('EXPO_PUBLIC_FIREBASE_API_KEY is not set');
});

test('trims the whitespace around a value', () => {
  process.env.EXPO_PUBLIC_FUNCTIONS_REGION = ' europe-west2\n';

  expect(readBuildSettings().functionsRegion).toBe('europe-west2');
});

test('does not require a Sentry DSN', () => {
  expect(readBuildSettings().sentryDsn).toBeUndefined();
});
