import { MAX_BODY_LENGTH } from '@bendwell/domain/messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { AttachButton } from '@/components/messages/attach-button';
import { DraftAttachment } from '@/components/messages/draft-attachment';
import { MessageInput } from '@/components/messages/message-input';
import { RecordButton } from '@/components/messages/record-button';
import { ErrorNotice } from '@/components/notice';
import { PermissionNotice } from '@/components/permission-notice';
import { FieldError } from '@/forms/form-field';
import { useAttachmentPermissions } from '@/hooks/use-attachment-permissions';
import {
  attachFileToDraft,
  EMPTY_DRAFT,
  parseMessageDraft,
  selectMessageDraft,
  sendMessageDraft,
  updateMessageDraft,
} from '@/store/message-drafts';

/** Edits the draft at `address`. Nothing else reads the draft, so typing renders no message row. */
export function MessageComposer({ address, onSend }) {
  const { t } = useTranslation('messages');
  const dispatch = useDispatch();
  const permissions = useAttachmentPermissions();
  const draft = useSelector((state) => selectMessageDraft(state, address));
  const [error, setError] = useState(null);
  const hasAttachment = draft.attachment !== null;
  const hasContent = hasAttachment || draft.text.trim() !== '';
  const isTooLong = hasContent && !parseMessageDraft(draft).success;

  function updateDraft(changes) {
    setError(null);
    dispatch(updateMessageDraft(address, changes));
  }

  // Spaces alone look like an empty field, but would count in the sign-out warning.
  function removeBlankDraft() {
    if (!hasContent) {
      dispatch(updateMessageDraft(address, EMPTY_DRAFT));
    }
  }

  function attachFile(file) {
    setError(null);

    return dispatch(attachFileToDraft(address, file));
  }

  function sendDraft() {
    setError(null);
    dispatch(sendMessageDraft(address)).catch(setError);
    onSend();
  }

  return (
    <>
      {permissions.deniedName && permissions.hasRequested && !hasContent ? (
        <PermissionNotice message={t(`permissions.${permissions.deniedName}`)} />
      ) : null}
      <ErrorNotice error={error} />
      <FieldError
        label={t('composer.label')}
        message={isTooLong ? t('composer.tooLong', { maximum: MAX_BODY_LENGTH }) : null}
      />
      {hasAttachment ? (
        <DraftAttachment attachment={draft.attachment} onRemove={() => updateDraft({ attachment: null })} />
      ) : null}
      <Row align="flex-end" gap="xs">
        {hasAttachment ? null : <AttachButton permissions={permissions} onError={setError} onPicked={attachFile} />}
        <MessageInput
          hasError={isTooLong}
          placeholder={t(hasAttachment ? 'composer.captionPlaceholder' : 'composer.label')}
          value={draft.text}
          onBlur={removeBlankDraft}
          onChangeText={(text) => updateDraft({ text })}
        />
        {hasContent ? (
          <IconButton disabled={isTooLong} icon="send" label={t('composer.send')} tone="solid" onPress={sendDraft} />
        ) : (
          <RecordButton permissions={permissions} onError={setError} onRecorded={attachFile} />
        )}
      </Row>
    </>
  );
}
