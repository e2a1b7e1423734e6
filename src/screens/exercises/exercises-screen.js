import { isItemDone } from '@bendwell/domain/exercise-logs';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ExerciseCard, FeaturedExerciseCard } from '@/components/exercises/exercise-card';
import { ExerciseStatusChip } from '@/components/exercises/exercise-status-chip';
import { MarkDoneButton } from '@/components/exercises/mark-done-button';
import { WeekSelector } from '@/components/exercises/week-selector';
import { LoadingPlaceholder } from '@/components/loading-placeholder';
import { ReadOnlyNotice } from '@/components/read-only-notice';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-header';
import { StatusPlaceholder } from '@/components/status-placeholder';
import { SyncFailureNotice } from '@/components/sync-status';
import { useDayPlan } from '@/hooks/use-day-plan';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { useToday } from '@/hooks/use-today';
import { selectCanRecord, selectOwnPatient } from '@/store/patients-slice';
import { selectUser } from '@/store/session-slice';
import { createPlansSubscription } from '@/sync/subscriptions';
import { getFirstName } from '@/utils/names';

export function ExercisesScreen() {
  const { t } = useTranslation('exercises');
  const today = useToday();
  const { role } = useSelector(selectUser);
  const patient = useSelector(selectOwnPatient);
  const isSyncing = useSubscriptions([createPlansSubscription(patient.id)]);
  const [selection, setSelection] = useState(null);
  // A selection lapses at midnight, so that the screen moves on to the new day.
  const date = selection?.madeOn === today ? selection.date : today;

  const header = (
    <TabHeader isSyncing={isSyncing} title={t('tabs.exercises')}>
      {role === 'patient' ? (
        <WeekSelector
          patientId={patient.id}
          selectedDate={date}
          today={today}
          onSelect={(nextDate) => setSelection({ date: nextDate, madeOn: today })}
        />
      ) : null}
    </TabHeader>
  );

  return (
    <Screen header={header}>
      <ReadOnlyNotice patient={patient} />
      <DayExercises date={date} patient={patient} role={role} today={today} />
    </Screen>
  );
}

function DayExercises({ date, patient, role, today }) {
  const { t } = useTranslation('exercises');
  const { hasLoaded, items, log, nextItem } = useDayPlan(patient.id, date);
  const canMarkDone = useSelector(selectCanRecord) && date === today;
  const featuredItem = canMarkDone ? nextItem : null;

  if (!hasLoaded) {
    return <LoadingPlaceholder label={t('loading')} />;
  }

  if (items.length === 0) {
    return (
      <StatusPlaceholder
        icon="clipboard-text-clock-outline"
        illustration="seated"
        message={t('noPlan.message', { context: role, name: getFirstName(patient.displayName) })}
        title={t('noPlan.title')}
      />
    );
  }

  const getCardProps = (item) => ({
    action: canMarkDone ? <MarkDoneButton date={date} isDone={isItemDone(log, item)} item={item} /> : null,
    item,
    status:
      role === 'patient' ? (
        <ExerciseStatusChip isNext={item === featuredItem} isPast={date < today} item={item} log={log} />
      ) : null,
  });

  return (
    <>
      <SyncFailureNotice record={log} title={t('logNotSent')} />
      {featuredItem ? <FeaturedExerciseCard key={featuredItem.id} {...getCardProps(featuredItem)} /> : null}
      {items
        .filter((item) => item !== featuredItem)
        .map((item) => (
          <ExerciseCard key={item.id} {...getCardProps(item)} />
        ))}
    </>
  );
}
