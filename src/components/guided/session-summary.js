import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '@/components/button';
import { ListCard } from '@/components/card';
import { CircularProgress } from '@/components/circular-progress';
import { ExerciseRow } from '@/components/exercises/exercise-row';
import { Hero } from '@/components/hero';
import { HeroScreen } from '@/components/hero-screen';
import { Icon } from '@/components/icon';
import { Column } from '@/components/layout';
import { SectionHeading } from '@/components/section-heading';
import { SyncFailureNotice, SyncStateChip } from '@/components/sync-status';
import { Text } from '@/components/text';
import { describeItemStatus } from '@/exercises/describe-item-status';
import { calculateDayProgress } from '@/exercises/rounds';
import { useAnnouncement } from '@/hooks/use-announcement';
import { selectCanRecord } from '@/store/patients-slice';

export function SessionSummary({ dayPlan: { items, log, nextItem }, hasSkipped, onClose }) {
  const { t } = useTranslation('exercises');
  const canRecord = useSelector(selectCanRecord);
  const textKey = `guided.summary.${getOutcome({ canRecord, hasSkipped, nextItem })}`;

  useAnnouncement(t(`${textKey}.title`));

  const hero = (
    <Hero>
      <Column align="center" gap="sm" padding="sm">
        <CircularProgress progress={canRecord ? calculateDayProgress(log, items) : 1} size={120} strokeWidth={11}>
          <Icon color="onHeader" name="check-bold" size={52} />
        </CircularProgress>
        <Text align="center" color="onHeader" role="heading" variant="title1">
          {t(`${textKey}.title`)}
        </Text>
        <Text align="center" color="onHeaderSecondary">
          {t(`${textKey}.message`)}
        </Text>
      </Column>
    </Hero>
  );

  return (
    <HeroScreen footer={<Button title={t('actions.done')} onPress={onClose} />} hero={hero}>
      <SyncFailureNotice record={log} title={t('logNotSent')} />
      <SectionHeading title={t(canRecord ? 'home:todayExercises' : 'home:exercisePlan')}>
        {log.syncState ? <SyncStateChip syncState={log.syncState} /> : null}
      </SectionHeading>
      <ListCard>
        {items.map((item) => (
          <ExerciseRow key={item.id} item={item} status={describeItemStatus(log, item, canRecord ? 'toDo' : null)} />
        ))}
      </ListCard>
    </HeroScreen>
  );
}

function getOutcome({ canRecord, hasSkipped, nextItem }) {
  if (!canRecord) {
    return 'watched';
  }

  if (!nextItem) {
    return 'dayDone';
  }

  return hasSkipped ? 'skipped' : 'roundDone';
}
