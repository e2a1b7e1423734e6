import { isReadOnly } from '@bendwell/domain/patients';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Column } from '@/components/layout';
import { LoadingPlaceholder, Skeleton } from '@/components/loading-placeholder';
import { AudienceBar } from '@/components/messages/audience-bar';
import { EmergencyNotice } from '@/components/messages/emergency-notice';
import { MessageComposer } from '@/components/messages/message-composer';
import { MessageList } from '@/components/messages/message-list';
import { ThreadFooter } from '@/components/messages/thread-footer';
import { UnsentDraft } from '@/components/messages/unsent-draft';
import { ReadOnlyNotice } from '@/components/read-only-notice';
import { ScreenScrollView } from '@/components/screen';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { useThreadMessages } from '@/hooks/use-thread-messages';
import { selectUser } from '@/store/session-slice';
import { getFirstName } from '@/utils/names';

const SKELETON_BUBBLES = [
  { align: 'flex-start', height: 68, width: '76%' },
  { align: 'flex-end', height: 44, width: '58%' },
  { align: 'flex-start', height: 92, width: '70%' },
  { align: 'flex-end', height: 68, width: '66%' },
];

/** A care team's thread with its composer. The screen that shows it holds createThreadSubscriptions. */
export function MessageThread({ patient }) {
  const user = useSelector(selectUser);
  const listRef = useRef(null);
  const { hasLoaded, messages, paging } = useThreadMessages(patient.id);
  const address = { ownerId: user.id, patientId: patient.id };

  return (
    <Column flex={1}>
      <AudienceBar patient={patient} user={user} />
      {messages.length > 0 ? (
        <MessageList listRef={listRef} messages={messages} paging={paging} patient={patient} user={user} />
      ) : (
        <Column flex={1}>
          <ScreenScrollView enabled={false}>
            {hasLoaded ? <EmptyThread patient={patient} user={user} /> : <LoadingThread />}
          </ScreenScrollView>
        </Column>
      )}
      {isReadOnly(patient) ? (
        <ThreadFooter style={styles.readOnlyFooter}>
          <UnsentDraft address={address} />
          <ReadOnlyNotice patient={patient} />
        </ThreadFooter>
      ) : (
        <ThreadFooter>
          <MessageComposer address={address} onSend={() => listRef.current?.scrollToOffset({ offset: 0 })} />
        </ThreadFooter>
      )}
    </Column>
  );
}

function EmptyThread({ patient, user }) {
  const { t } = useTranslation('messages');
  const context = isReadOnly(patient) ? 'readOnly' : user.role;

  return (
    <>
      <StatusPlaceholder
        icon="message-text-outline"
        message={t('empty.message', { context, name: getFirstName(patient.displayName) })}
        title={t('empty.title')}
      />
      <EmergencyNotice patient={patient} user={user} />
    </>
  );
}

function LoadingThread() {
  const { t } = useTranslation('messages');

  return (
    <LoadingPlaceholder label={t('loading')}>
      {SKELETON_BUBBLES.map(({ align, height, width }) => (
        <Column key={width} align={align}>
          <Skeleton height={height} width={width} />
        </Column>
      ))}
    </LoadingPlaceholder>
  );
}

const styles = StyleSheet.create({
  // At the largest font the explanation would otherwise cover every message.
  readOnlyFooter: { maxHeight: '50%' },
});
