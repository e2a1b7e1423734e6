import { removeOtherMessageDrafts } from '@/store/message-drafts';
import { observeStore } from '@/store/observe-store';
import { outboxItemRemoved, selectOwnOutboxItems } from '@/store/outbox-slice';
import { selectHasLoadedPatients, selectPatients } from '@/store/patients-slice';

const THREAD_ITEM_KINDS = ['messages', 'readCursors'];

const removeOtherThreadItems = (patientIds) => (dispatch, getState) =>
  selectOwnOutboxItems(getState())
    .filter(({ kind, patientId }) => THREAD_ITEM_KINDS.includes(kind) && !patientIds.includes(patientId))
    .forEach(({ key }) => dispatch(outboxItemRemoved(key)));

/**
 * Deletes the user's drafts and queued messages for any patient that the server no longer lists, which also covers
 * access that ended while the user was signed out. startAttachmentCleanup then deletes their files. Returns stop.
 */
export const startUnsentMessageCleanup = ({ store }) =>
  observeStore(store, selectPatients, (patients, previousPatients) => {
    // Neither the list stored before this launch nor the empty one after sign-out comes from the server.
    if (previousPatients && selectHasLoadedPatients(store.getState())) {
      const patientIds = patients.map(({ id }) => id);

      store.dispatch(removeOtherMessageDrafts(patientIds));
      store.dispatch(removeOtherThreadItems(patientIds));
    }
  });
