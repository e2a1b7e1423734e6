import { getSetsDone, isItemDone } from '@bendwell/domain/exercise-logs';
import { getDailySetCount } from '@bendwell/domain/plans';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/status-chip';

export function ExerciseStatusChip({ isNext = false, isPast = false, item, log }) {
  const { t } = useTranslation('exercises');
  const setsDone = getSetsDone(log, item);

  if (isItemDone(log, item)) {
    return <StatusChip icon="check-circle" label={t('status.done')} tone="success" />;
  }

  if (setsDone > 0) {
    return <StatusChip label={t('setsDone', { setsDone, count: getDailySetCount(item) })} tone="primary" />;
  }

  if (isNext) {
    return <StatusChip icon="play-circle" label={t('status.next')} tone="primary" />;
  }

  return <StatusChip icon="circle-outline" label={t(isPast ? 'status.notDone' : 'status.toDo')} />;
}
