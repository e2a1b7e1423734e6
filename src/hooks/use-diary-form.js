import { diaryAnswersSchema, FUNCTION_QUESTIONS } from '@bendwell/domain/diary';
import { applyItemProgress } from '@bendwell/domain/exercise-logs';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { z } from 'zod';

import { useDiscardPrompt } from '@/forms/use-discard-prompt';
import { useValidatedForm } from '@/forms/use-validated-form';
import { getDiaryDraftKey, saveDiaryEntry } from '@/store/diary-slice';
import { draftRemoved, draftSaved, selectDraft } from '@/store/drafts-slice';
import { selectUserId } from '@/store/session-slice';

// The form holds only the exercises that it edited, so that sets recorded elsewhere in the meantime are kept.
const formSchema = diaryAnswersSchema.extend({
  progressByItemId: z.record(z.string(), z.object({ isDone: z.boolean(), setsDone: z.int() })),
});

const createFormValues = (entry) => ({
  pain: entry?.pain ?? null,
  walkMinutes: String(entry?.walkMinutes ?? ''),
  steps: String(entry?.steps ?? ''),
  functionScores: entry?.functionScores ?? FUNCTION_QUESTIONS.map(() => null),
  progressByItemId: {},
});

// The store freezes what it holds, and react-hook-form goes on changing its own values.
const copyValues = (values) => JSON.parse(JSON.stringify(values));

const pickEditedValues = (values, savedValues) =>
  Object.fromEntries(
    Object.entries(copyValues(values)).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(savedValues[name]),
    ),
  );

/**
 * The diary form for `date`. Its draft survives the app closing, and holds only the edited fields, so that the
 * others follow `entry` when it arrives or changes.
 */
export function useDiaryForm({ date, entry, onInvalid, onSaved }) {
  const dispatch = useDispatch();
  const store = useStore();
  const ownerId = useSelector(selectUserId);
  const key = getDiaryDraftKey(date);
  const hasDraft = useSelector((state) => selectDraft(state, key) !== undefined);
  const disablePrompt = useDiscardPrompt(hasDraft, () => dispatch(draftRemoved({ ownerId, key })));

  const getCurrentValues = () => ({ ...createFormValues(entry), ...selectDraft(store.getState(), key) });

  const diaryForm = useValidatedForm({
    defaultValues: getCurrentValues(),
    schema: formSchema,
    onInvalid,
    async onSubmit({ progressByItemId, ...answers }) {
      const hasExerciseEdits = Object.keys(progressByItemId).length > 0;
      const updateLog = hasExerciseEdits ? (log) => applyItemProgress(log, progressByItemId) : null;

      await dispatch(saveDiaryEntry({ date, answers, updateLog }));
      disablePrompt();
      onSaved();
    },
  });
  const { reset, subscribe } = diaryForm.form;

  const showCurrentValues = useEffectEvent(() => reset(getCurrentValues()));

  const saveDraft = useEffectEvent((values) => {
    const value = pickEditedValues(values, createFormValues(entry));

    dispatch(Object.keys(value).length > 0 ? draftSaved({ ownerId, key, value }) : draftRemoved({ ownerId, key }));
  });

  useEffect(() => {
    showCurrentValues();
  }, [entry?.updatedAt]);

  useEffect(() => {
    // `name` is set for an edit, and not for a reset.
    const handleChange = ({ name, values }) => name && saveDraft(values);

    return subscribe({ callback: handleChange, formState: { values: true } });
  }, [subscribe]);

  return diaryForm;
}
