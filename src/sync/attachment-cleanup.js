import { createSelector } from '@reduxjs/toolkit';

import { captureFault } from '@/errors/capture-fault';
import { getAttachmentName } from '@/media/attachment-files';
import { observeStore } from '@/store/observe-store';

// Covers every account on the phone, so that signing out releases no file.
const selectUnsentMediaKeys = createSelector(
  [(state) => state.outbox.itemsByKey, (state) => state.drafts.byOwnerId],
  (itemsByKey, draftsByOwnerId) => {
    const queuedKeys = Object.values(itemsByKey).map((item) => item.fields.mediaKey);
    const drafts = Object.values(draftsByOwnerId).flatMap(Object.values);

    return [...queuedKeys, ...drafts.map((draft) => draft.attachment?.mediaKey)].filter(Boolean);
  },
);

/** Deletes an attachment's file once no draft or queued message refers to it. Returns stop. */
export function startAttachmentCleanup({ services, store }) {
  const removeFile = (mediaKey) =>
    services.fileSystem
      .removeFile(getAttachmentName(mediaKey))
      .catch((error) => captureFault(services, error, 'attachments'));

  return observeStore(store, selectUnsentMediaKeys, (mediaKeys, previousKeys = []) =>
    previousKeys.filter((mediaKey) => !mediaKeys.includes(mediaKey)).forEach(removeFile),
  );
}
