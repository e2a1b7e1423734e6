import { draftSaved, selectOwnDrafts } from '@/store/drafts-slice';
import { receivePatients } from '@/store/patients-slice';
import { startDiaryDraftCleanup } from '@/sync/diary-draft-cleanup';

import { PATIENT_ID } from '../../support/sample-study';
import { startStore } from '../../support/start-store';
import { createStubServices } from '../../support/stub-services';

const DRAFT_KEYS = ['diary/2027-03-14', 'diary/2027-03-15', 'another/draft'];

test.each([
  ['active', ['diary/2027-03-15', 'another/draft']],
  ['withdrawn', ['another/draft']],
])('on 18 March, a patient who is %s keeps the drafts %j', async (status, expectedKeys) => {
  const services = createStubServices('patient');
  const { store } = await startStore(services);

  DRAFT_KEYS.forEach((key) => store.dispatch(draftSaved({ ownerId: 'margaret', key, value: { pain: 3 } })));
  startDiaryDraftCleanup({ services, store });
  store.dispatch(receivePatients([{ id: PATIENT_ID, status }]));

  expect(Object.keys(selectOwnDrafts(store.getState()))).toEqual(expectedKeys);
});
