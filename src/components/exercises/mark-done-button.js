import { setItemDone } from '@bendwell/domain/exercise-logs';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { TextLink } from '@/components/text-link';
import { useAsyncAction } from '@/hooks/use-async-action';
import { saveExerciseLog } from '@/store/exercise-logs-slice';
import { useErrorToast, useToast } from '@/toast/toast-provider';

export function MarkDoneButton({ date, isDone, item }) {
  const { t } = useTranslation('exercises');
  const dispatch = useDispatch();
  const showToast = useToast();
  const showError = useErrorToast();

  async function toggleDone() {
    await dispatch(saveExerciseLog(date, (log) => setItemDone(log, item, !isDone)));
    showToast(t(isDone ? 'markedNotDone' : 'markedDone', { name: item.name }));
  }

  const { run } = useAsyncAction(toggleDone, { onError: showError });

  return (
    <TextLink
      aria-label={t(isDone ? 'undoLabel' : 'markDoneLabel', { name: item.name })}
      icon={isDone ? 'undo' : 'check-circle-outline'}
      title={t(isDone ? 'undo' : 'markDone')}
      onPress={run}
    />
  );
}
