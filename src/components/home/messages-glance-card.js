import { isReadOnly } from '@bendwell/domain/patients';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { GlanceCard } from '@/components/home/glance-card';
import { Text } from '@/components/text';
import { ROUTES } from '@/navigation/routes';
import { selectFailedMessageCount } from '@/store/messages-slice';
import { selectUnreadCount, selectUnreadMessages } from '@/store/unread-messages';
import { formatNameList } from '@/utils/describe-members';
import { getFirstName } from '@/utils/names';

export function MessagesGlanceCard({ patient }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const failedCount = useSelector((state) => selectFailedMessageCount(state, patient.id));
  const unreadCount = useSelector((state) => selectUnreadCount(state, patient.id));
  const unreadMessages = useSelector((state) => selectUnreadMessages(state, patient.id));
  const senderNames = formatNameList(
    [...new Set(unreadMessages.map(({ senderName }) => getFirstName(senderName)))].reverse(),
  );
  const prompt = t(isReadOnly(patient) ? 'home.read' : 'home.write');
  const status = senderNames ? t('home.from', { names: senderNames }) : prompt;
  const failure = failedCount > 0 ? t('notSent', { count: failedCount }) : null;

  return (
    <GlanceCard
      detail={
        failure ? (
          <Text color="danger" variant="chip">
            {failure}
          </Text>
        ) : (
          status
        )
      }
      icon="message-text-outline"
      label={t('home.label', { detail: failure ?? status, total: unreadCount })}
      title={t('tabs.messages')}
      onPress={() => navigation.navigate(ROUTES.messages)}
    >
      <Text variant="metric">
        {unreadCount} <Text variant="title3">{t('home.unread')}</Text>
      </Text>
    </GlanceCard>
  );
}
