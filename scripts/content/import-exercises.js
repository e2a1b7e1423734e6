import { EXERCISE_TYPE } from '../../functions/src/library/exercises.js';
import { storeItem } from '../../functions/src/library/store-item.js';
import { authorizeOperator, importCollection } from './import-collection.js';
import { readContentList } from './read-content-list.js';
import { uploadContentFile } from './upload-content-file.js';

export async function importExercises(context, contentDirectory) {
  const exercises = await readContentList(contentDirectory, 'exercises.json');

  return importCollection(context.database, 'exercises', exercises, async (exercise) => {
    const uploadFile = (relativePath) =>
      uploadContentFile(context.urlSigner, {
        contentDirectory,
        documentPath: `exercises/${exercise.id}`,
        relativePath,
      });

    const input = {
      durationSec: null,
      ...exercise,
      baseUpdatedAt: null,
      instructions: exercise.steps.join('\n'),
      videoKey: await uploadFile(exercise.videoFile),
      posterKey: await uploadFile(exercise.posterFile),
    };

    await storeItem(context, { authorize: authorizeOperator, input, type: EXERCISE_TYPE });
  });
}
