import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Card } from '@/components/card';
import { LoadingPlaceholder, Skeleton, SkeletonCard } from '@/components/loading-placeholder';
import { RecentEntries } from '@/components/progress/recent-entries';
import { RomCard } from '@/components/progress/rom-card';
import { WeekCard } from '@/components/progress/week-card';
import { ReadOnlyNotice } from '@/components/read-only-notice';
import { Screen } from '@/components/screen';
import { HeaderAction, TabHeader } from '@/components/screen-header';
import { SyncFailureNotice } from '@/components/sync-status';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { useToday } from '@/hooks/use-today';
import { ROUTES } from '@/navigation/routes';
import { selectDiaryEntries, selectHasLoadedDiary } from '@/store/diary-slice';
import { selectCanRecord, selectOwnPatient } from '@/store/patients-slice';
import { selectFailedReadings, selectHasLoadedReadings, selectLatestReading } from '@/store/rom-slice';
import { createReadingsSubscription } from '@/sync/rom-subscriptions';
import { createDiarySubscriptions } from '@/sync/subscriptions';

const DIARY_METRICS = ['pain', 'walking', 'function'];

export function ProgressScreen({ navigation, route }) {
  const { t } = useTranslation('progress');
  const today = useToday();
  const patient = useSelector(selectOwnPatient);
  const canRecord = useSelector(selectCanRecord);
  const failedReadings = useSelector((state) => selectFailedReadings(state, patient.id));
  const hasEntries = useSelector((state) => selectDiaryEntries(state, patient.id).length > 0);
  const canShowDiary = useSelector((state) => selectHasLoadedDiary(state, patient.id));
  const canShowReadings = useSelector(
    (state) => selectHasLoadedReadings(state, patient.id) || selectLatestReading(state, patient.id) !== null,
  );
  const isSyncing = useSubscriptions([createReadingsSubscription(patient.id), ...createDiarySubscriptions(patient.id)]);

  const openMeasure = () => navigation.navigate(ROUTES.measure);

  const header = (
    <TabHeader
      actions={canRecord ? <HeaderAction icon="angle-acute" label={t('measure')} onPress={openMeasure} /> : null}
      isSyncing={isSyncing}
      title={t('tabs.progress')}
    />
  );

  return (
    <Screen header={header}>
      <ReadOnlyNotice patient={patient} />
      {failedReadings.map((reading) => (
        <SyncFailureNotice key={reading.id} record={reading} title={t('rom:notSent')} />
      ))}
      {canShowReadings ? (
        <RomCard
          patient={patient}
          seriesKey={route.params?.seriesKey}
          today={today}
          onMeasure={canRecord ? openMeasure : null}
          onSelectSeries={(seriesKey) => navigation.setParams({ seriesKey })}
        />
      ) : null}
      {canShowReadings && canShowDiary ? null : <ProgressPlaceholder />}
      {hasEntries
        ? DIARY_METRICS.map((metric) => <WeekCard key={metric} metric={metric} patientId={patient.id} today={today} />)
        : null}
      {canShowDiary ? <RecentEntries patientId={patient.id} today={today} /> : null}
    </Screen>
  );
}

function ProgressPlaceholder() {
  const { t } = useTranslation('progress');

  return (
    <LoadingPlaceholder label={t('loading')}>
      <Card>
        <Skeleton height={20} width="50%" />
        <Skeleton height={34} width="25%" />
        <Skeleton height={160} />
      </Card>
      <SkeletonCard />
    </LoadingPlaceholder>
  );
}
