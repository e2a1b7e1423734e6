import { canJoin, getJoinTime } from '@bendwell/domain/consultations';
import { Divider } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { isOwnCall } from '@/store/consultations-slice';
import { selectIsNotificationEnabled } from '@/store/notifications-slice';
import { selectUser } from '@/store/session-slice';
import { formatProvider } from '@/utils/format-consultation';
import { formatTime } from '@/utils/format-dates';

/** The last line of a card: when Join opens, who cancelled, or the note that came with a decline. */
export function ConsultationNote({ consultation, now, patient }) {
  const { t } = useTranslation('calls');
  const hasReminder = useSelector(
    (state) => selectIsNotificationEnabled(state, 'callReminder') && isOwnCall(consultation, selectUser(state)),
  );
  const { cancelledBy, declineNote, providerUserId, status } = consultation;

  if (status === 'declined') {
    return (
      <Note icon="message-reply-text-outline" text={formatProvider(patient, providerUserId)}>
        <Text>{declineNote}</Text>
      </Note>
    );
  }

  if (status === 'cancelled') {
    const name = patient.membersByUserId[cancelledBy]?.displayName ?? t('notes.studyTeam');

    return <Note icon="information-outline" text={t('notes.cancelled', { name })} />;
  }

  if (status !== 'scheduled' || canJoin(consultation, now)) {
    return null;
  }

  const time = formatTime(getJoinTime(consultation));

  return hasReminder ? (
    <Note icon="bell-outline" text={t('notes.reminder', { time })} />
  ) : (
    <Note icon="clock-outline" text={t('notes.joinOpens', { time })} />
  );
}

function Note({ children, icon, text }) {
  return (
    <>
      <Divider />
      <Row accessible align="flex-start" gap="xs">
        <Icon color="textSecondary" name={icon} size={20} />
        <Column flex={1} gap="xxs">
          <Text color="textSecondary" variant="detail">
            {text}
          </Text>
          {children}
        </Column>
      </Row>
    </>
  );
}
