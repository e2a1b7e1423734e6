import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { NextCallCard } from '@/components/calls/next-call-card';
import { HelpLinkCard } from '@/components/help/help-link-card';
import { HeroScreen } from '@/components/hero-screen';
import { DiaryStatusCard } from '@/components/home/diary-status-card';
import { HomeHero } from '@/components/home/home-hero';
import { MessagesGlanceCard } from '@/components/home/messages-glance-card';
import { NavigationTiles } from '@/components/home/navigation-tiles';
import { TodayExercises } from '@/components/home/today-exercises';
import { Row } from '@/components/layout';
import { NotificationPromptCard } from '@/components/notifications/notification-prompt-card';
import { ReadOnlyNotice } from '@/components/read-only-notice';
import { LatestReadingCard } from '@/components/rom/latest-reading-card';
import { TabHeader } from '@/components/screen-header';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { useToday } from '@/hooks/use-today';
import { selectOwnPatient } from '@/store/patients-slice';
import { selectUser } from '@/store/session-slice';
import { createAccountSubscriptions } from '@/sync/account-subscriptions';

export function HomeScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const user = useSelector(selectUser);
  const patient = useSelector(selectOwnPatient);
  const isSyncing = useSubscriptions(createAccountSubscriptions(user));

  return (
    <HeroScreen
      collapsedHeader={<TabHeader isSyncing={isSyncing} title={t('tabs.home')} />}
      hero={<HomeHero isSyncing={isSyncing} patient={patient} today={today} user={user} />}
    >
      <ReadOnlyNotice patient={patient} />
      {user.role === 'patient' ? <DiaryStatusCard patient={patient} today={today} /> : null}
      <Row align="stretch" gap="sm" wrap>
        {user.role === 'patient' ? <LatestReadingCard patient={patient} today={today} /> : null}
        <MessagesGlanceCard patient={patient} />
      </Row>
      <NextCallCard patient={patient} />
      <NotificationPromptCard />
      <TodayExercises patient={patient} today={today} />
      <NavigationTiles today={today} />
      <HelpLinkCard />
    </HeroScreen>
  );
}
