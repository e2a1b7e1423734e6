import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Avatar } from '@/components/avatar';
import { CountBadge } from '@/components/count-badge';
import { Column, Row } from '@/components/layout';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { i18n } from '@/i18n';
import { ROUTES } from '@/navigation/routes';
import { selectFailedMessageCount } from '@/store/messages-slice';
import { selectUserId } from '@/store/session-slice';
import { SPACING } from '@/theme';
import { formatBadgeLabel } from '@/utils/format-badge-label';
import { formatDay, formatTime } from '@/utils/format-dates';
import { getLocalDate } from '@/utils/local-dates';
import { getFirstName } from '@/utils/names';

/** `row` comes from selectInbox. */
export const InboxRow = memo(function InboxRow({ row: { patient, summary, unreadCount }, today }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const failedCount = useSelector((state) => selectFailedMessageCount(state, patient.id));
  const failure = failedCount > 0 ? t('notSent', { count: failedCount }) : null;
  const preview = summary.lastMessage ? describeLastMessage(summary.lastMessage, userId) : t('empty.title');
  const time = summary.lastMessageAt ? formatMessageTime(summary.lastMessageAt, today) : null;
  const isUnread = unreadCount > 0;

  return (
    <Touchable
      aria-label={[formatBadgeLabel(patient.displayName, unreadCount), failure, time, preview]
        .filter(Boolean)
        .join(', ')}
      style={styles.row}
      onPress={() => navigation.navigate(ROUTES.patientDetail, { patientId: patient.id, tab: 'messages' })}
    >
      <Avatar name={patient.displayName} tone={isUnread ? 'solid' : 'primary'} />
      <Column flex={1} style={styles.details}>
        <Row justify="space-between" style={styles.titleRow} wrap>
          <Text style={styles.name} variant={isUnread ? 'bodyBold' : 'bodyStrong'}>
            {patient.displayName}
          </Text>
          <Text color={isUnread ? 'primary' : 'textSecondary'} variant={isUnread ? 'chip' : 'metadata'}>
            {time}
          </Text>
        </Row>
        <Row gap="xs">
          <Text color={isUnread ? 'text' : 'textSecondary'} flex={1} numberOfLines={2} variant="detail">
            {preview}
          </Text>
          <CountBadge value={unreadCount} />
        </Row>
        {failure ? (
          <Row>
            <StatusChip icon="alert-circle" label={failure} tone="danger" />
          </Row>
        ) : null}
      </Column>
    </Touchable>
  );
});

function describeLastMessage({ kind, preview, senderId, senderName }, userId) {
  return i18n.t('messages:inbox.preview', {
    name: senderId === userId ? i18n.t('messages:inbox.self') : getFirstName(senderName),
    preview: [kind !== 'text' && i18n.t(`messages:kinds.${kind}`), preview].filter(Boolean).join(' · '),
  });
}

function formatMessageTime(sentAt, today) {
  const date = getLocalDate(sentAt);

  return date === today ? formatTime(sentAt) : formatDay(date, today);
}

const styles = StyleSheet.create({
  details: { gap: 2 },
  name: { maxWidth: '100%' },
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm, paddingVertical: SPACING.sm },
  titleRow: { columnGap: SPACING.xs },
});
