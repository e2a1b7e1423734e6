import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ListCard } from '@/components/card';
import { ExerciseRow } from '@/components/exercises/exercise-row';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { LoadingPlaceholder, SkeletonCard } from '@/components/loading-placeholder';
import { SectionHeading } from '@/components/section-heading';
import { describeItemStatus } from '@/exercises/describe-item-status';
import { useDayPlan } from '@/hooks/use-day-plan';
import { ROUTES } from '@/navigation/routes';
import { selectCanRecord } from '@/store/patients-slice';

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
          <ExerciseRow
            key={item.id}
            item={item}
            status={canRecord ? describeItemStatus(log, item, item === nextItem ? 'next' : 'toDo') : null}
            onPress={() => navigation.navigate(ROUTES.exerciseDetail, { itemId: item.id })}
          />
        ))}
      </ListCard>
    </>
  );
}
