import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { MessageThread } from '@/components/messages/message-thread';
import { Screen } from '@/components/screen';
import { HeaderAction, TabHeader } from '@/components/screen-header';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { ROUTES } from '@/navigation/routes';
import { selectOwnPatient } from '@/store/patients-slice';
import { createThreadSubscriptions } from '@/sync/messages-subscriptions';

/** The Messages tab of a patient and of their family. */
export function MessagesScreen({ navigation }) {
  const { t } = useTranslation();
  const patient = useSelector(selectOwnPatient);
  const isSyncing = useSubscriptions(createThreadSubscriptions(patient.id));

  const header = (
    <TabHeader
      actions={
        <HeaderAction icon="video-outline" label={t('tabs.calls')} onPress={() => navigation.navigate(ROUTES.calls)} />
      }
      isSyncing={isSyncing}
      title={t('tabs.messages')}
    />
  );

  return (
    <Screen header={header} isScrollable={false}>
      <MessageThread patient={patient} />
    </Screen>
  );
}
