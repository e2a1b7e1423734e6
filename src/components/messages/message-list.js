import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { CountBadge } from '@/components/count-badge';
import { IconButton } from '@/components/icon-button';
import { Column } from '@/components/layout';
import { EmergencyNotice } from '@/components/messages/emergency-notice';
import { MessageRow } from '@/components/messages/message-row';
import { ErrorNotice } from '@/components/notice';
import { ScreenList } from '@/components/screen';
import { useReadCursor } from '@/hooks/use-read-cursor';
import { useToday } from '@/hooks/use-today';
import { selectThread } from '@/store/messages-slice';
import { selectUnreadCount } from '@/store/unread-messages';
import { SPACING, useColors } from '@/theme';
import { createMessageRows } from '@/utils/create-message-rows';
import { formatBadgeLabel } from '@/utils/format-badge-label';

// Within this scroll offset the list follows new messages. Beyond it, the list keeps its position.
const FOLLOW_OFFSET = 120;
const SCROLL_ANCHORING = { autoscrollToTopThreshold: FOLLOW_OFFSET, minIndexForVisible: 0 };

const getRowKey = (row) => row.message.id;

export function MessageList({ listRef, messages, paging, patient, user }) {
  const today = useToday();
  const lastReadAtByUserId = useSelector((state) => selectThread(state, patient.id).lastReadAtByUserId);
  const [isNewestShown, setIsNewestShown] = useState(true);
  const firstUnreadId = useReadCursor(patient.id, isNewestShown);
  const { membersByUserId } = patient;
  const rows = useMemo(
    () => createMessageRows(messages, { lastReadAtByUserId, membersByUserId, today, userId: user.id }),
    [lastReadAtByUserId, membersByUserId, messages, today, user.id],
  );
  const threadStart = <EmergencyNotice patient={patient} user={user} />;

  return (
    <Column flex={1}>
      <ScreenList
        ref={listRef}
        ListFooterComponent={paging.hasOlder ? <OlderPageStatus paging={paging} /> : threadStart}
        data={rows}
        gap="none"
        inverted
        keyExtractor={getRowKey}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        renderItem={({ item: row }) => <MessageRow {...row} isFirstUnread={row.message.id === firstUnreadId} />}
        testID="message-list"
        onEndReached={paging.hasOlder && !paging.error ? paging.loadOlderPage : null}
        onScroll={({ nativeEvent }) => setIsNewestShown(nativeEvent.contentOffset.y <= FOLLOW_OFFSET)}
      />
      {isNewestShown ? null : (
        <JumpButton patientId={patient.id} onPress={() => listRef.current.scrollToOffset({ offset: 0 })} />
      )}
    </Column>
  );
}

function OlderPageStatus({ paging }) {
  const { t } = useTranslation('messages');
  const colors = useColors();

  return paging.error ? (
    <ErrorNotice error={paging.error} title={t('thread.olderFailed')}>
      <Button icon="refresh" size="small" title={t('actions.retry')} variant="outline" onPress={paging.loadOlderPage} />
    </ErrorNotice>
  ) : (
    <ActivityIndicator accessible aria-label={t('thread.loadingOlder')} color={colors.primary} role="progressbar" />
  );
}

function JumpButton({ patientId, onPress }) {
  const { t } = useTranslation('messages');
  const unreadCount = useSelector((state) => selectUnreadCount(state, patientId));
  const label = formatBadgeLabel(t('thread.jumpToNewest'), unreadCount);

  return (
    <View style={styles.jumpButton}>
      <IconButton icon="arrow-down" label={label} tone="header" onPress={onPress} />
      <CountBadge style={styles.jumpBadge} value={unreadCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  jumpBadge: { position: 'absolute', right: -SPACING.xxs, top: -SPACING.xs },
  jumpButton: { bottom: SPACING.sm, position: 'absolute', right: SPACING.sm },
});
