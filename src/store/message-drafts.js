// A draft's `address` is { ownerId, patientId }. It names the owner, because a recording can end after sign-out.
import { createMediaKey, getAttachmentRefusal, parseMediaKey } from '@bendwell/domain/media';
import { messageContentSchema } from '@bendwell/domain/messages';

import { AppError } from '@/errors/app-error';
import { getAttachmentName } from '@/media/attachment-files';
import { draftRemoved, draftSaved, selectOwnDrafts } from '@/store/drafts-slice';
import { outboxItemQueued } from '@/store/outbox-slice';
import { selectUserId } from '@/store/session-slice';
import { createId } from '@/utils/create-id';

const DRAFT_KEY_PREFIX = 'message/';

export const EMPTY_DRAFT = { text: '', attachment: null };

const getDraftKey = (patientId) => `${DRAFT_KEY_PREFIX}${patientId}`;

export const selectMessageDraft = (state, { ownerId, patientId }) =>
  state.drafts.byOwnerId[ownerId]?.[getDraftKey(patientId)] ?? EMPTY_DRAFT;

/** Returns messageContentSchema's safeParse result. */
export const parseMessageDraft = ({ attachment, text }) =>
  messageContentSchema.safeParse({ kind: 'text', ...attachment, body: text });

export const updateMessageDraft = (address, changes) => (dispatch, getState) => {
  const value = { ...selectMessageDraft(getState(), address), ...changes };
  const draft = { ownerId: address.ownerId, key: getDraftKey(address.patientId), value };

  dispatch(value.text || value.attachment ? draftSaved(draft) : draftRemoved(draft));
};

/** Deletes the signed-in user's message drafts, except those in the threads of patientIds. */
export const removeOtherMessageDrafts = (patientIds) => (dispatch, getState) => {
  const keptKeys = patientIds.map(getDraftKey);

  Object.keys(selectOwnDrafts(getState()))
    .filter((key) => key.startsWith(DRAFT_KEY_PREFIX) && !keptKeys.includes(key))
    .forEach((key) => dispatch(draftRemoved({ ownerId: selectUserId(getState()), key })));
};

/** Moves a picked or recorded file into app storage, and resolves once the draft that holds it is stored. */
export const attachFileToDraft =
  (address, file) =>
  async (dispatch, getState, { fileSystem, flushStore }) => {
    const { contentType, durationSec, size, uri } = file;
    const refusal = getAttachmentRefusal(file);

    if (refusal) {
      throw new AppError('refused', `Cannot attach ${size} bytes of ${contentType}`, refusal);
    }

    const { ownerId: senderId, patientId } = address;
    const messageId = createId();
    const mediaKey = createMediaKey({ scope: 'patients', contentType, patientId, senderId, messageId });
    const attachment = { messageId, kind: parseMediaKey(mediaKey).kind, mediaKey, durationSec };

    await fileSystem.importFile(uri, getAttachmentName(mediaKey));
    dispatch(updateMessageDraft(address, { attachment }));
    await flushStore();
  };

/** Moves a valid draft to the outbox, and resolves once it is stored on the phone. */
export const sendMessageDraft =
  (address) =>
  async (dispatch, getState, { flushStore }) => {
    const draft = selectMessageDraft(getState(), address);
    const { data: fields, success: isValid } = parseMessageDraft(draft);

    if (isValid) {
      const id = draft.attachment?.messageId ?? createId();

      dispatch(outboxItemQueued({ ...address, kind: 'messages', id, fields }));
      dispatch(updateMessageDraft(address, EMPTY_DRAFT));
      await flushStore();
    }
  };
