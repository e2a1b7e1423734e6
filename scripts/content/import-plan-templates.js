import { planContentSchema } from '@bendwell/domain/plans';

import { importCollection } from './import-collection.js';
import { readContentList } from './read-content-list.js';

export async function importPlanTemplates({ database }, contentDirectory) {
  const templates = await readContentList(contentDirectory, 'plan-templates.json');

  return importCollection(database, 'planTemplates', templates, (template, sortIndex) =>
    database.writeDocument(`planTemplates/${template.id}`, {
      name: template.name,
      sortIndex,
      ...planContentSchema.parse(template),
    }),
  );
}
