import { createCallable } from '../shared/cloud-functions.js';
import { saveExercise, setExerciseArchived } from './exercises.js';
import { saveResource, setResourcePublished } from './resources.js';

export const createLibraryFunctions = (dependencies) => ({
  saveExercise: createCallable(dependencies, saveExercise),
  saveResource: createCallable(dependencies, saveResource),
  setExerciseArchived: createCallable(dependencies, setExerciseArchived),
  setResourcePublished: createCallable(dependencies, setResourcePublished),
});
