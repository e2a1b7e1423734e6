import { parseMediaKey } from '@bendwell/domain/media';

import { readMessage, writeMessage } from '@/api/messages-api';
import { AppError } from '@/errors/app-error';
import { isRefusal } from '@/errors/error-codes';
import { getAttachmentName } from '@/media/attachment-files';
import { selectUser } from '@/store/session-slice';
import { uploadEnded, uploadProgressed } from '@/store/uploads-slice';
import { applyTimeout } from '@/utils/apply-timeout';

// An attempt delays the next message's write for at most this long, which covers a photo on a good connection.
const ORDERING_TIMEOUT_MS = 1500;

const writeQueuesByStore = new WeakMap();

async function uploadAttachment({ fileSystem, mediaStore, store }, mediaKey, signal) {
  const { contentType, messageId } = parseMediaKey(mediaKey);
  const file = await fileSystem.getFile(getAttachmentName(mediaKey));
  const onProgress = (fraction) => store.dispatch(uploadProgressed({ messageId, fraction }));

  if (!file) {
    throw new AppError('refused', 'The attachment is not in app storage', { reason: 'media.fileMissing' });
  }

  try {
    onProgress(0);
    await mediaStore.put({ ...file, contentType }, mediaKey, { onProgress, signal });
  } finally {
    store.dispatch(uploadEnded(messageId));
  }
}

async function uploadUnlessSent(services, item, signal) {
  try {
    await uploadAttachment(services, item.fields.mediaKey, signal);
  } catch (error) {
    // After a lost acknowledgement, the upload is refused because the message exists.
    const isSent = isRefusal(error) && (await readMessage(services.firebase, item)) !== null;

    if (!isSent) {
      throw error;
    }
  }
}

async function deliverMessage(services, item, { earlierWrites, signal }) {
  // The rules require the sender's current name, which can change while a message is queued.
  const { displayName, role } = selectUser(services.store.getState());
  const fields = { ...item.fields, senderId: item.ownerId, senderName: displayName, senderRole: role };

  if (fields.mediaKey) {
    await uploadUnlessSent(services, item, signal);
  }

  await earlierWrites;

  const storedMessage = await writeMessage(services.firebase, { ...item, fields }, signal);

  // The phone's time is shown until the listener delivers the server's.
  return storedMessage ?? { ...fields, id: item.id, sentAt: services.clock.getTime() };
}

/** The outbox's sender of messages. Writes keep their order, unless an earlier attempt exceeds ORDERING_TIMEOUT_MS. */
export function sendMessage(services, item, signal) {
  const earlierWrites = writeQueuesByStore.get(services.store) ?? Promise.resolve();
  const delivery = deliverMessage(services, item, { earlierWrites, signal });
  const waitForDelivery = () => Promise.allSettled([applyTimeout(delivery, ORDERING_TIMEOUT_MS)]);

  writeQueuesByStore.set(services.store, earlierWrites.then(waitForDelivery));

  return delivery;
}
