import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { DeleteMessageButton } from '@/components/messages/delete-message-button';
import { MessageContent } from '@/components/messages/message-content';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { describeError } from '@/errors/describe-error';
import { isRefusal } from '@/errors/error-codes';
import { useAnnouncement } from '@/hooks/use-announcement';
import { deleteUnsentMessage } from '@/store/messages-slice';
import { outboxItemRetried } from '@/store/outbox-slice';
import { selectUploadPercent } from '@/store/uploads-slice';
import { SPACING } from '@/theme';
import { useToast } from '@/toast/toast-provider';
import { formatTime } from '@/utils/format-dates';

/** readerNames are the members for whom this is the newest of the user's messages that they have seen. */
export function OwnMessage({ message, readerNames }) {
  const { t } = useTranslation('messages');
  const dispatch = useDispatch();
  const showToast = useToast();
  const uploadPercent = useSelector((state) => selectUploadPercent(state, message.id));
  // Once its write has started, a message can no longer be withdrawn.
  const canDelete = Boolean(message.sendError) || uploadPercent !== null;

  function deleteMessage() {
    if (!dispatch(deleteUnsentMessage(message))) {
      showToast(t('delete.alreadySent'), 'alert-circle');
    }
  }

  return (
    <Row align="flex-start" gap="xs" justify="flex-end" style={!canDelete && styles.indented}>
      {canDelete ? <DeleteMessageButton onDelete={deleteMessage} /> : null}
      {message.sendError ? (
        <FailedMessage message={message} onRetry={() => dispatch(outboxItemRetried(message.outboxKey))} />
      ) : (
        <Column style={styles.message}>
          <MessageContent message={message} variant="own" />
          {message.sentAt ? (
            <SentState readerNames={readerNames} sentAt={message.sentAt} />
          ) : (
            <SendingState uploadPercent={uploadPercent} />
          )}
        </Column>
      )}
    </Row>
  );
}

function FailedMessage({ message, onRetry }) {
  const { t } = useTranslation('messages');

  useAnnouncement(t('notSent', { count: 1 }));

  return (
    <Touchable style={styles.message} onPress={onRetry}>
      <MessageContent message={message} variant="failed" />
      <StateLabel color="danger" icon="alert-circle" label={t('states.failed')} variant="chip" />
      {isRefusal(message.sendError) ? (
        <Text align="right" color="danger" style={styles.refusal} variant="metadata">
          {describeError(message.sendError)}
        </Text>
      ) : null}
    </Touchable>
  );
}

function SentState({ readerNames, sentAt }) {
  const { t } = useTranslation('messages');

  return (
    <Row gap="xxs" justify="flex-end" wrap>
      <StateLabel icon="check" label={t('states.sentAt', { time: formatTime(sentAt) })} />
      {readerNames ? (
        <StateLabel color="primary" icon="eye-outline" label={t('states.seen', { names: readerNames })} />
      ) : null}
    </Row>
  );
}

function SendingState({ uploadPercent }) {
  const { t } = useTranslation('messages');

  if (uploadPercent === null) {
    return <StateLabel icon="clock-outline" label={t('states.sending')} />;
  }

  return (
    <Row gap="xs" justify="flex-end" wrap>
      <ProgressBar height={6} progress={uploadPercent / 100} style={styles.uploadBar} />
      <StateLabel icon="clock-outline" label={t('states.uploading', { percent: uploadPercent })} />
    </Row>
  );
}

function StateLabel({ color = 'textSecondary', icon, label, variant = 'metadata' }) {
  return (
    <Row gap="xxs" style={styles.stateLabel}>
      <Icon color={color} name={icon} size={16} />
      <Text color={color} variant={variant}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  indented: { paddingLeft: SPACING.xl },
  message: { alignItems: 'flex-end', flexShrink: 1, gap: SPACING.xxs },
  refusal: { maxWidth: 256 },
  stateLabel: { maxWidth: '100%', paddingRight: SPACING.xxs },
  uploadBar: { width: 96 },
});
