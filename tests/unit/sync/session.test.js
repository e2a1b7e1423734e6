import { observeStore } from '@/store/observe-store';
import { selectSessionEndReason } from '@/store/session-slice';
import { endSession } from '@/store/session-thunks';

import { startStore } from '../../support/start-store';
import { createStubServices } from '../../support/stub-services';

test('a sign-out by Firebase is reported as an expired session', async () => {
  const services = createStubServices('patient');
  const { store } = await startStore(services);

  services.firebase.setUserId(null);

  expect(selectSessionEndReason(store.getState())).toBe('expired');
});

test('a sign-out by the user is never reported as an expired session', async () => {
  const { store } = await startStore(createStubServices('patient'));
  const endReasons = [];

  observeStore(store, selectSessionEndReason, (endReason) => endReasons.push(endReason));
  await store.dispatch(endSession());

  expect(endReasons).toEqual([null]);
});
