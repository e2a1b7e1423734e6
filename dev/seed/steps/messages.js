import { createMediaKey } from '@bendwell/domain/media';
import { messageContentSchema } from '@bendwell/domain/messages';
import { readFile } from 'node:fs/promises';

import { putObject } from '../../../functions/src/media/object-store.js';
import { summarizeThread } from '../../../functions/src/messages/summarize-thread.js';
import { CONVERSATIONS_BY_USER_ID } from '../conversations.js';

async function uploadAttachment(urlSigner, { contentType, fileName }, ids) {
  const mediaKey = createMediaKey({ scope: 'patients', contentType, ...ids });

  await putObject(urlSigner, mediaKey, await readFile(new URL(`../attachments/${fileName}`, import.meta.url)));

  return mediaKey;
}

async function seedThread(context, { currentDay, getPastInstant, patientId, userId: patientUserId }) {
  const { database, now, urlSigner } = context;
  const { membersByUserId } = await database.readDocument(`patients/${patientId}`);
  const latestMorningDay = getPastInstant(currentDay, '09:30') < now ? currentDay : currentDay - 1;

  for (const [index, entry] of CONVERSATIONS_BY_USER_ID[patientUserId].entries()) {
    const { attachment, body, day, sender, time } = entry;
    const id = `${patientUserId}-${index + 1}`;
    const senderId = sender?.userId ?? patientUserId;
    const { displayName: senderName, role: senderRole } = membersByUserId[senderId];
    const mediaKey =
      attachment && (await uploadAttachment(urlSigner, attachment, { patientId, senderId, messageId: id }));
    const content = messageContentSchema.parse({ kind: 'text', ...attachment, body, mediaKey });
    const sentAt = getPastInstant(day ?? latestMorningDay, time);
    const message = { ...content, id, senderId, senderName, senderRole, sentAt };

    await database.writeDocument(`patients/${patientId}/messages/${id}`, message);
    await summarizeThread(context, { after: message, params: { patientId } });

    for (const userId of day ? Object.keys(membersByUserId) : [senderId]) {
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
