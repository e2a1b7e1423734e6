import { createMediaKey } from '@bendwell/domain/media';
import { messageContentSchema } from '@bendwell/domain/messages';
import { MINUTE_MS } from '@bendwell/domain/time';
import { readFile } from 'node:fs/promises';

import { putObject } from '../../../functions/src/media/object-store.js';
import { summarizeThread } from '../../../functions/src/messages/summarize-thread.js';
import { CONVERSATIONS_BY_USER_ID } from '../conversations.js';

async function uploadAttachment(urlSigner, { contentType, fileName }, ids) {
  const mediaKey = createMediaKey({ scope: 'patients', contentType, ...ids });

  await putObject(urlSigner, mediaKey, await readFile(new URL(`../attachments/${fileName}`, import.meta.url)));

  return mediaKey;
}

async function seedThread(context, { getPastInstant, patientId, userId: patientUserId }) {
  const { database, now, urlSigner } = context;
  const { membersByUserId } = await database.readDocument(`patients/${patientId}`);

  for (const [index, entry] of CONVERSATIONS_BY_USER_ID[patientUserId].entries()) {
    const { attachment, body, day, minutesAgo, sender, time } = entry;
    const id = `${patientUserId}-${index + 1}`;
    const senderId = sender?.userId ?? patientUserId;
    const { displayName: senderName, role: senderRole } = membersByUserId[senderId];
    const mediaKey =
      attachment && (await uploadAttachment(urlSigner, attachment, { patientId, senderId, messageId: id }));
    const content = messageContentSchema.parse({ kind: 'text', ...attachment, body, mediaKey });
    const sentAt = minutesAgo ? now - minutesAgo * MINUTE_MS : getPastInstant(day, time);
    const message = { ...content, id, senderId, senderName, senderRole, sentAt };

    await database.writeDocument(`patients/${patientId}/messages/${id}`, message);
    await summarizeThread(context, { after: message, params: { patientId } });

    for (const userId of minutesAgo ? [senderId] : Object.keys(membersByUserId)) {
      await database.writeDocument(`patients/${patientId}/readCursors/${userId}`, {
        userId,
        patientId,
        lastReadAt: sentAt,
      });
    }
  }
}

export const seedMessages = (context, { patients }) =>
  Promise.all(
    patients.filter(({ userId }) => CONVERSATIONS_BY_USER_ID[userId]).map((patient) => seedThread(context, patient)),
  );
