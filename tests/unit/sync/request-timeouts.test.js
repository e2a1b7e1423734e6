import { MINUTE_MS } from '@bendwell/domain/time';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';

import { createFirebaseClient } from '@/api/firebase-client';
import { isNetworkError } from '@/errors/error-codes';

import { connectEmulators } from '../../../dev/connect-emulators';
import { ENVIRONMENTS } from '../../../dev/environments';

let instances;

beforeAll(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));
  instances = connectEmulators({
    appName: 'stalled',
    authPersistence: inMemoryPersistence,
    ports: ENVIRONMENTS.test.ports,
  });
});

afterAll(() => deleteApp(instances.app));

test.each([
  ['signIn', ['margaret@example.test', 'a password']],
  ['sendPasswordReset', ['margaret@example.test']],
  ['readDocument', ['users/margaret']],
  ['readDocuments', [{ collection: 'exercises' }]],
  ['countDocuments', [{ collection: 'exercises' }]],
  ['writeDocument', ['resourceViews/margaret', {}]],
  ['callFunction', ['savePlan', {}]],
])('%s fails as a network error when the network never answers', async (methodName, parameters) => {
  const failure = createFirebaseClient(instances)
    [methodName](...parameters)
    .catch((error) => error);

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(isNetworkError(await failure)).toBe(true);
});
