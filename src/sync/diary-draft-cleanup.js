import { isReadOnly } from '@bendwell/domain/patients';
import { addDays } from '@bendwell/domain/time';

import { getDiaryDraftKey } from '@/store/diary-slice';
import { draftRemoved, selectOwnDrafts } from '@/store/drafts-slice';
import { observeStore } from '@/store/observe-store';
import { selectOwnPatient } from '@/store/patients-slice';
import { selectUserId } from '@/store/session-slice';
import { getLocalDate } from '@/utils/local-dates';

// An entry for yesterday can be edited for two more days.
const MAX_DRAFT_AGE_DAYS = 3;

/** Removes the diary drafts that no form can open, which the sign-out warning would otherwise count. Returns stop. */
export function startDiaryDraftCleanup({ services, store }) {
  function removeUnusableDrafts(patient) {
    const state = store.getState();
    const oldestKey = getDiaryDraftKey(addDays(getLocalDate(services.clock.getTime()), -MAX_DRAFT_AGE_DAYS));

    Object.keys(selectOwnDrafts(state))
      .filter((key) => key.startsWith(getDiaryDraftKey('')) && (isReadOnly(patient) || key < oldestKey))
      .forEach((key) => store.dispatch(draftRemoved({ ownerId: selectUserId(state), key })));
  }

  return observeStore(store, selectOwnPatient, (patient) => patient && removeUnusableDrafts(patient));
}
