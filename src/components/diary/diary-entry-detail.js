import { FUNCTION_QUESTIONS, MAX_FUNCTION_TOTAL } from '@bendwell/domain/diary';
import { getItemProgress } from '@bendwell/domain/exercise-logs';
import { getDailySetCount } from '@bendwell/domain/plans';
import { useTranslation } from 'react-i18next';

import { Card, CardHeading, ListCard } from '@/components/card';
import { PainValue } from '@/components/diary/pain-value';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { SectionHeading } from '@/components/section-heading';
import { StatisticsRow } from '@/components/statistics-row';
import { useDayExercises } from '@/hooks/use-day-exercises';

/** A saved entry that cannot be edited, as its patient and their providers read it. */
export function DiaryEntryDetail({ entry, patientId }) {
  const { t } = useTranslation('diary');

  return (
    <>
      <Card gap="xs">
        <CardHeading icon="lightning-bolt-outline" title={t('pain.label')} />
        <PainValue pain={entry.pain} />
      </Card>
      <Card>
        <CardHeading icon="walk" title={t('walking.label')} />
        <StatisticsRow
          statistics={[
            { value: entry.walkMinutes, label: t('walking.minutes') },
            entry.steps === null
              ? { value: '–', label: t('walking.noSteps') }
              : { value: t('walking.stepCount', { steps: entry.steps }), label: t('walking.steps') },
          ]}
        />
      </Card>
      <SectionHeading
        detail={t('function.total', { total: entry.functionTotal, max: MAX_FUNCTION_TOTAL })}
        title={t('function.label')}
      />
      <ListCard>
        {FUNCTION_QUESTIONS.map((question, index) => (
          <ListRow
            key={question}
            accessible
            subtitle={`${entry.functionScores[index]} · ${t(`function.scores.${entry.functionScores[index]}`)}`}
            title={t(`function.questions.${question}`)}
          />
        ))}
      </ListCard>
      <ExerciseResults date={entry.date} patientId={patientId} />
    </>
  );
}

export function ExerciseResults({ date, patientId }) {
  const { t } = useTranslation('exercises');
  const { items, log } = useDayExercises(patientId, date);

  if (items.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeading title={t('tabs.exercises')} />
      <ListCard>
        {items.map((item) => {
          const { isDone, setsDone } = getItemProgress(log, item);
          const sets = t('setsDone', { setsDone, count: getDailySetCount(item) });

          return (
            <ListRow
              key={item.id}
              accessible
              leading={
                <Icon color={isDone ? 'success' : 'textSecondary'} name={isDone ? 'check-circle' : 'circle-outline'} />
              }
              subtitle={isDone ? `${t('status.done')} · ${sets}` : sets}
              title={item.name}
            />
          );
        })}
      </ListCard>
    </>
  );
}
