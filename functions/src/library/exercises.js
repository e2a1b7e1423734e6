import { exerciseSchema, setExerciseArchivedSchema } from '@bendwell/domain/exercises';

import { requireAdmin } from '../shared/authorization.js';
import { parseInput } from '../shared/parse-input.js';
import { requireDocument } from '../shared/require-document.js';
import { storeItem, writeItem } from './store-item.js';

export const EXERCISE_TYPE = {
  collection: 'exercises',
  schema: exerciseSchema,
  nameField: 'name',
  fileFields: ['videoKey', 'posterKey'],
  actions: { create: 'exerciseAdded', update: 'exerciseEdited' },
  getServerFields: ({ storedItem }) => ({ isArchived: storedItem?.isArchived ?? false }),
};

export const saveExercise = (context, input) =>
  storeItem(context, { authorize: requireAdmin, input, type: EXERCISE_TYPE });

/** An archived exercise keeps its files, because existing plans still show them. */
export async function setExerciseArchived({ callerId, database, now }, input) {
  const { id, isArchived } = parseInput(setExerciseArchivedSchema, input);
  const action = isArchived ? 'exerciseArchived' : 'exerciseRestored';

  await database.runTransaction(async (transaction) => {
    const actor = await requireAdmin(transaction, callerId);
    const exercise = await requireDocument(transaction, `exercises/${id}`);

    if (exercise.isArchived !== isArchived) {
      writeItem(transaction, EXERCISE_TYPE, { action, actor, item: { ...exercise, isArchived }, now });
    }
  });
}
