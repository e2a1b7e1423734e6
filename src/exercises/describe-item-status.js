import { getSetsDone, isItemDone } from '@bendwell/domain/exercise-logs';
import { getDailySetCount } from '@bendwell/domain/plans';

import { i18n } from '@/i18n';

const UNSTARTED_CHIPS = {
  next: { icon: 'play-circle', tone: 'primary' },
  notDone: { icon: 'circle-outline' },
  toDo: { icon: 'circle-outline' },
};

/** Returns the props of a StatusChip. An item with nothing in `log` gets unstartedStatus, or null without one. */
export function describeItemStatus(log, item, unstartedStatus = null) {
  const setsDone = getSetsDone(log, item);

  if (isItemDone(log, item)) {
    return { icon: 'check-circle', label: i18n.t('exercises:status.done'), tone: 'success' };
  }

  if (setsDone > 0) {
    return { label: i18n.t('exercises:setsDone', { count: getDailySetCount(item), setsDone }), tone: 'primary' };
  }

  return (
    unstartedStatus && { ...UNSTARTED_CHIPS[unstartedStatus], label: i18n.t(`exercises:status.${unstartedStatus}`) }
  );
}
