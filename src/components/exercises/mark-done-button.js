import { getSetsDone, isItemDone } from '@bendwell/domain/exercise-logs';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { TextLink } from '@/components/text-link';
import { useConfirmation } from '@/confirm/confirm-provider';
import { useAsyncAction } from '@/hooks/use-async-action';
import { markItemDone, selectProgressBeforeMark, unmarkItem } from '@/store/done-mark-slice';
import { useErrorToast, useToast } from '@/toast/toast-provider';

/** `log` is the exercise log of `date`. */
export function MarkDoneButton({ date, item, log }) {
  const { t } = useTranslation('exercises');
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const previousProgress = useSelector((state) => selectProgressBeforeMark(state, date, item));
  const isDone = isItemDone(log, item);
  const { name } = item;
  const { run } = useAsyncAction(isDone ? undoMark : addMark, { onError: useErrorToast() });

  async function addMark() {
    if (await dispatch(markItemDone(date, item))) {
      showToast(t('markedDone', { name }));
    }
  }

  const confirmClearing = () =>
    requestConfirmation({
      title: t('clearSets.title'),
      message: t('clearSets.message', { count: getSetsDone(log, item), name }),
      confirmLabel: t('clearSets.confirm'),
      cancelLabel: t('clearSets.cancel'),
      isDestructive: true,
    });

  async function undoMark() {
    if (previousProgress || (await confirmClearing())) {
      await dispatch(unmarkItem(date, item, previousProgress));
      showToast(t('markedNotDone', { name }));
    }
  }

  return (
    <TextLink
      aria-label={t(isDone ? 'undoLabel' : 'markDoneLabel', { name })}
      icon={isDone ? 'undo' : 'check-circle-outline'}
      title={t(isDone ? 'undo' : 'markDone')}
      onPress={run}
    />
  );
}
