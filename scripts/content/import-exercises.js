import { createMediaKey } from '@bendwell/domain/media';
import { prescriptionSchema } from '@bendwell/domain/plans';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { putObject } from '../../functions/src/media/object-store.js';
import { importCollection } from './import-collection.js';
import { readContentList } from './read-content-list.js';

const VIDEO = { fileId: 'video', extension: 'mp4', contentType: 'video/mp4' };
const POSTER = { fileId: 'poster', extension: 'jpg', contentType: 'image/jpeg' };

export async function importExercises({ database, now, urlSigner }, contentDirectory) {
  async function uploadFile(exerciseId, { contentType, extension, fileId }) {
    const key = createMediaKey({ scope: 'exercises', contentType, exerciseId, fileId });

    await putObject(
      urlSigner,
      key,
      await readFile(path.join(contentDirectory, 'exercises', `${exerciseId}.${extension}`)),
    );

    return key;
  }

  const exercises = await readContentList(contentDirectory, 'exercises.json');

  return importCollection(database, 'exercises', exercises, async (exercise) => ({
    name: exercise.name,
    instructions: exercise.steps.join('\n'),
    defaultPrescription: prescriptionSchema.parse(exercise.defaultPrescription),
    videoKey: await uploadFile(exercise.id, VIDEO),
    posterKey: await uploadFile(exercise.id, POSTER),
    durationSec: exercise.durationSec,
    isArchived: false,
    updatedAt: now,
  }));
}
