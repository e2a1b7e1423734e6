import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/layout';
import { MessageContent } from '@/components/messages/message-content';
import { OwnMessage } from '@/components/messages/own-message';
import { Text } from '@/components/text';
import { SPACING, useColors } from '@/theme';
import { describeRole } from '@/utils/describe-members';
import { formatTime } from '@/utils/format-dates';

export const MessageRow = memo(function MessageRow({
  dayHeading,
  isFirstUnread,
  isOwn,
  message,
  readerNames,
  senderJobTitle,
}) {
  const { t } = useTranslation('messages');
  const heading = [dayHeading, isFirstUnread && t('thread.unreadHeading')].filter(Boolean).join(' · ');

  return (
    <Column gap="sm" style={styles.row}>
      {heading ? <ThreadHeading isHighlighted={isFirstUnread} title={heading} /> : null}
      {isOwn ? (
        <OwnMessage message={message} readerNames={readerNames} />
      ) : (
        <ReceivedMessage message={message} senderJobTitle={senderJobTitle} />
      )}
    </Column>
  );
});

function ThreadHeading({ isHighlighted, title }) {
  const colors = useColors();
  const rule = <View style={[styles.rule, { backgroundColor: isHighlighted ? colors.accentLight : colors.track }]} />;

  return (
    <Row gap="sm">
      {rule}
      <Text align="center" color={isHighlighted ? 'accentText' : 'textSecondary'} role="heading" variant="chip">
        {title}
      </Text>
      {rule}
    </Row>
  );
}

function ReceivedMessage({ message, senderJobTitle }) {
  const { t } = useTranslation('messages');
  const role = describeRole({ jobTitle: senderJobTitle, role: message.senderRole });

  return (
    <Column gap="xxs">
      <Text color="textSecondary" style={styles.sender} variant="metadata">
        <Text variant="chip">{message.senderName}</Text>
        {` · ${role} · ${t('states.sentAt', { time: formatTime(message.sentAt) })}`}
      </Text>
      <Row style={styles.receivedBubble}>
        <MessageContent message={message} variant="received" />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  receivedBubble: { paddingRight: SPACING.xl },
  row: { paddingTop: SPACING.sm },
  rule: { flex: 1, height: 1 },
  sender: { paddingHorizontal: SPACING.xxs },
});
