import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AdminHero } from '@/components/admin/admin-hero';
import { StudyMenu } from '@/components/admin/study-menu';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { HeroScreen } from '@/components/hero-screen';
import { Column, Row } from '@/components/layout';
import { LoadingPlaceholder, Skeleton } from '@/components/loading-placeholder';
import { Notice } from '@/components/notice';
import { TabHeader } from '@/components/screen-header';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { ROUTES } from '@/navigation/routes';
import { selectHasLoadedRoster } from '@/store/roster-slice';
import { selectHasLoadedStudySettings, selectStudySettings } from '@/store/study-slice';
import { ROSTER_SUBSCRIPTIONS } from '@/sync/admin-subscriptions';

/** The tab stays mounted below every other admin screen, so its subscriptions serve them all. */
export function AdminScreen({ navigation }) {
  const { t } = useTranslation('admin');
  const isSyncing = useSubscriptions(ROSTER_SUBSCRIPTIONS);
  const hasLoaded = useSelector((state) => selectHasLoadedRoster(state) && selectHasLoadedStudySettings(state));
  const settings = useSelector(selectStudySettings);

  return (
    <HeroScreen
      collapsedHeader={<TabHeader isSyncing={isSyncing} title={t('tabs.admin')} />}
      hero={<AdminHero isSyncing={isSyncing} />}
    >
      {hasLoaded && !settings ? (
        <Notice icon="phone-alert-outline" message={t('settings.promptMessage')} title={t('settings.promptTitle')}>
          <Button
            size="small"
            title={t('settings.promptAction')}
            variant="outline"
            onPress={() => navigation.navigate(ROUTES.studySettings)}
          />
        </Notice>
      ) : null}
      {hasLoaded ? (
        <StudyMenu />
      ) : (
        <LoadingPlaceholder label={t('menu.loading')}>
          <MenuSkeleton />
        </LoadingPlaceholder>
      )}
    </HeroScreen>
  );
}

function MenuSkeleton() {
  return (
    <Card gap="xl">
      {[0, 1, 2, 3].map((index) => (
        <Row key={index} gap="sm">
          <Skeleton height={48} width={48} />
          <Column flex={1} gap="xs">
            <Skeleton height={16} width="45%" />
            <Skeleton height={14} width="80%" />
          </Column>
        </Row>
      ))}
    </Card>
  );
}
