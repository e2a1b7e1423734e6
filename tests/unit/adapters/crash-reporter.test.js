import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '@/adapters/crash-reporter';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn(), init: jest.fn() }));

const DSN = 'https://key@sentry.invalid/1';

function getSentryOptions() {
  createCrashReporter({ dsn: DSN });
  return Sentry.init.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test.each([undefined, ''])('does not call Sentry when dsn is %p', (dsn) => {
  createCrashReporter({ dsn }).captureError(new Error('Write failed'), { source: 'outbox' });

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('tags a handled error with its source', () => {
  const error = new Error('Write failed');

  createCrashReporter({ dsn: DSN }).captureError(error, { source: 'outbox' });

  expect(Sentry.captureException).toHaveBeenCalledWith(error, { tags: { source: 'outbox' } });
});

test('collects no personal data for native crashes', () => {
  expect(getSentryOptions()).toMatchObject({
    attachScreenshot: false,
    attachViewHierarchy: false,
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
  });
});

test('replaces the message of an error with its code', () => {
  const stacktrace = { frames: [{ function: 'writeDocument' }] };
  const exception = { stacktrace, type: 'FirebaseError', value: 'Denied: patients/p1/diaryEntries/2027-03-18' };

  const event = getSentryOptions().beforeSend(
    { exception: { values: [exception] } },
    { originalException: { code: 'permission-denied' } },
  );

  expect(event.exception.values).toEqual([{ stacktrace, type: 'FirebaseError', value: 'permission-denied' }]);
});

test('removes the message of an error that has no code', () => {
  const event = getSentryOptions().beforeSend({ exception: { values: [{ type: 'Error', value: 'pain is 8' }] } }, {});

  expect(event.exception.values).toEqual([{ type: 'Error', value: 'no-code' }]);
});

test.each([
  ['breadcrumbs', [{ message: 'Saved pain 8' }]],
  ['extra', { __serialized__: { pain: 8 } }],
  ['message', 'pain is 8'],
  ['request', { url: 'https://media.invalid/patients/p1' }],
  ['user', { id: 'installation-1' }],
])('removes %s from an event', (field, value) => {
  expect(getSentryOptions().beforeSend({ [field]: value }, {})).not.toHaveProperty(field);
});
