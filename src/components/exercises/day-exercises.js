import { isItemDone } from '@bendwell/domain/exercise-logs';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ExerciseCard, FeaturedExerciseCard } from '@/components/exercises/exercise-card';
import { MarkDoneButton } from '@/components/exercises/mark-done-button';
import { Notice } from '@/components/notice';
import { SectionHeading } from '@/components/section-heading';
import { SyncFailureNotice } from '@/components/sync-status';
import { describeItemStatus } from '@/exercises/describe-item-status';
import { listPendingItems } from '@/exercises/rounds';
import { ROUTES } from '@/navigation/routes';
import { selectCanRecord } from '@/store/patients-slice';
import { formatDate } from '@/utils/format-dates';

/** dayPlan comes from useDayPlan. */
export function DayExercises({ date, dayPlan, today }) {
  const { t } = useTranslation('exercises');
  const canRecord = useSelector(selectCanRecord);

  return (
    <>
      <SyncFailureNotice record={dayPlan.log} title={t('logNotSent')} />
      {canRecord && date === today ? (
        <EditableDay dayPlan={dayPlan} today={today} />
      ) : (
        <ReadOnlyDay date={date} dayPlan={dayPlan} isToday={date === today} wasDue={canRecord ? date < today : false} />
      )}
    </>
  );
}

function EditableDay({ dayPlan: { doneCount, items, log, nextItem }, today }) {
  const { t } = useTranslation('exercises');
  const navigation = useNavigation();
  const laterItems = listPendingItems(log, items).filter((item) => item !== nextItem);
  const doneItems = items.filter((item) => isItemDone(log, item));

  const getCardProps = (item) => ({
    action: <MarkDoneButton date={today} item={item} log={log} />,
    item,
    status: describeItemStatus(log, item),
    onOpen: () => navigation.navigate(ROUTES.exerciseDetail, { itemId: item.id }),
  });
  const renderCard = (item) => <ExerciseCard key={item.id} {...getCardProps(item)} />;

  return (
    <>
      {nextItem ? (
        <FeaturedExerciseCard
          key={nextItem.id}
          {...getCardProps(nextItem)}
          onStart={() => navigation.navigate(ROUTES.guidedSession, { itemId: nextItem.id })}
        />
      ) : (
        <Notice icon="check-decagram" message={t('allDone.message')} title={t('allDone.title')} tone="success" />
      )}
      {laterItems.map(renderCard)}
      {doneCount > 0 ? (
        <SectionHeading detail={t('fraction', { number: doneCount, total: items.length })} title={t('doneToday')} />
      ) : null}
      {doneItems.map(renderCard)}
    </>
  );
}

function ReadOnlyDay({ date, dayPlan: { doneCount, items, log }, isToday, wasDue }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();

  return (
    <>
      {isToday ? null : (
        <SectionHeading
          detail={wasDue ? t('doneCount', { doneCount, total: items.length }) : null}
          title={formatDate(date, 'weekdayDayMonthLong')}
        />
      )}
      {items.map((item) => (
        <ExerciseCard
          key={item.id}
          item={item}
          status={describeItemStatus(log, item, wasDue ? 'notDone' : null)}
          onOpen={() => navigation.navigate(ROUTES.exerciseDetail, { date, itemId: item.id })}
        />
      ))}
    </>
  );
}
