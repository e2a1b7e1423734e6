import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { DownloadsSection } from '@/components/downloads/downloads-section';
import { DayExercises } from '@/components/exercises/day-exercises';
import {
  BeforePlanPlaceholder,
  ExercisesSkeleton,
  NoPlanPlaceholder,
} from '@/components/exercises/exercise-placeholders';
import { WeekSelector } from '@/components/exercises/week-selector';
import { ReadOnlyNotice } from '@/components/read-only-notice';
import { Screen } from '@/components/screen';
import { TabHeader } from '@/components/screen-header';
import { useDayPlan } from '@/hooks/use-day-plan';
import { useSubscriptions } from '@/hooks/use-subscriptions';
import { useToday } from '@/hooks/use-today';
import { selectDownloadableExercises } from '@/store/downloads-slice';
import { selectOwnPatient } from '@/store/patients-slice';
import { selectHasLoadedPlans, selectPlans } from '@/store/plans-slice';
import { selectUser } from '@/store/session-slice';
import { createPlansSubscription } from '@/sync/subscriptions';

export function ExercisesScreen() {
  const { t } = useTranslation('exercises');
  const today = useToday();
  const { role } = useSelector(selectUser);
  const patient = useSelector(selectOwnPatient);
  const firstPlan = useSelector((state) => selectPlans(state, patient.id).at(-1));
  const hasNoPlan = useSelector((state) => selectHasLoadedPlans(state, patient.id)) && !firstPlan;
  const isSyncing = useSubscriptions([createPlansSubscription(patient.id)]);
  const [selection, setSelection] = useState(null);
  // A selection lapses at midnight, so that the screen moves on to the new day.
  const date = selection?.madeOn === today ? selection.date : today;

  const header = (
    <TabHeader isSyncing={isSyncing} title={t('tabs.exercises')}>
      {role === 'patient' && !hasNoPlan ? (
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
      {hasNoPlan ? (
        <NoPlanPlaceholder patient={patient} role={role} />
      ) : (
        <DayContent
          date={date}
          firstPlan={firstPlan}
          patientId={patient.id}
          today={today}
          onShowToday={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}

function DayContent({ date, firstPlan, patientId, today, onShowToday }) {
  const dayPlan = useDayPlan(patientId, date);
  const hasVideos = useSelector((state) => selectDownloadableExercises(state).length > 0);

  if (!dayPlan.hasLoaded) {
    return <ExercisesSkeleton />;
  }

  if (dayPlan.items.length === 0) {
    return <BeforePlanPlaceholder firstPlan={firstPlan} onShowToday={onShowToday} />;
  }

  return (
    <>
      <DayExercises date={date} dayPlan={dayPlan} today={today} />
      {hasVideos ? <DownloadsSection /> : null}
    </>
  );
}
