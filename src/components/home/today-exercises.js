import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListCard } from '@/components/card';
import { ExercisePicture } from '@/components/exercises/exercise-picture';
import { ExerciseStatusChip } from '@/components/exercises/exercise-status-chip';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { LoadingPlaceholder, SkeletonCard } from '@/components/loading-placeholder';
import { SectionHeading } from '@/components/section-heading';
import { useDayPlan } from '@/hooks/use-day-plan';
import { ROUTES } from '@/navigation/routes';
import { selectCanRecord } from '@/store/patients-slice';
import { formatSets } from '@/utils/format-prescription';

export function TodayExercises({ patient, today }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const canRecord = useSelector(selectCanRecord);
  const { doneCount, hasLoaded, items, log, nextItem } = useDayPlan(patient.id, today);

  if (!hasLoaded) {
    return (
      <LoadingPlaceholder label={t('exercises:loading')}>
        <SkeletonCard />
      </LoadingPlaceholder>
    );
  }

  if (items.length === 0) {
    return (
      <ListCard>
        <ListRow
          leading={<IconTile icon="clipboard-text-clock-outline" />}
          subtitle={t('noPlanDetail')}
          title={t('exercises:noPlan.title')}
        />
      </ListCard>
    );
  }

  return (
    <>
      <SectionHeading
        detail={canRecord ? t('doneCount', { doneCount, total: items.length }) : null}
        title={t(canRecord ? 'todayExercises' : 'exercisePlan')}
      />
      <ListCard>
        {items.map((item) => (
          <ListRow
            key={item.id}
            hasChevron={false}
            leading={<ExercisePicture exerciseId={item.exerciseId} />}
            subtitle={formatSets(item)}
            title={item.name}
            trailing={canRecord ? <ExerciseStatusChip isNext={item === nextItem} item={item} log={log} /> : null}
            onPress={() => navigation.navigate(ROUTES.exercises)}
          />
        ))}
      </ListCard>
    </>
  );
}
