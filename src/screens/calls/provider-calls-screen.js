import { canJoin, getStatusAt } from '@bendwell/domain/consultations';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ConsultationList } from '@/components/calls/consultation-list';
import { Screen } from '@/components/screen';
import { HeaderAction, TabHeader } from '@/components/screen-header';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { ROUTES } from '@/navigation/routes';
import { isOwnCall, selectConsultationRequests, selectScheduledCalls } from '@/store/consultations-slice';
import { selectUser } from '@/store/session-slice';
import { createOpenConsultationsSubscription } from '@/sync/consultations-subscriptions';

export function ProviderCallsScreen({ navigation }) {
  const { t } = useTranslation('calls');
  const now = useCurrentTime();
  const user = useSelector(selectUser);
  const requests = useSelector(selectConsultationRequests);
  const calls = useSelector(selectScheduledCalls).filter((call) => getStatusAt(call, now) === 'scheduled');
  const isSyncing = useSubscriptions([createOpenConsultationsSubscription(user.id)]);
  const ownCalls = calls.filter((call) => isOwnCall(call, user));

  const sections = [
    { title: t('sections.now'), consultations: ownCalls.filter((call) => canJoin(call, now)) },
    {
      title: t('sections.requests'),
      detail: t('sections.waiting', { count: requests.length }),
      consultations: requests,
    },
    { title: t('sections.scheduled'), consultations: ownCalls.filter((call) => !canJoin(call, now)) },
    { title: t('sections.colleagues'), consultations: calls.filter((call) => !isOwnCall(call, user)) },
  ];

  const scheduleAction = (
    <HeaderAction
      icon="plus"
      label={t('schedule.action')}
      onPress={() => navigation.navigate(ROUTES.scheduleCall, {})}
    />
  );

  return (
    <Screen
      header={<TabHeader actions={scheduleAction} isSyncing={isSyncing} title={t('title')} />}
      isScrollable={false}
    >
      <ConsultationList emptyMessage={t('empty.message_provider')} isCaseload now={now} sections={sections} />
    </Screen>
  );
}
