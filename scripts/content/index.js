import { importExercises } from './import-exercises.js';
import { importPlanTemplates } from './import-plan-templates.js';
import { importResources } from './import-resources.js';

/** Adds the starter content that the study does not have yet. Returns the number added to each collection. */
export const importContent = async (context, contentDirectory) => ({
  exercises: await importExercises(context, contentDirectory),
  planTemplates: await importPlanTemplates(context, contentDirectory),
  resources: await importResources(context, contentDirectory),
});
