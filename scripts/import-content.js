import { fileURLToPath } from 'node:url';

import { importContent } from './content/index.js';
import { runOperatorCommand } from './run-operator-command.js';

const CONTENT_DIRECTORY = fileURLToPath(new URL('../content', import.meta.url));

await runOperatorCommand([], async (context) => {
  for (const [collection, count] of Object.entries(await importContent(context, CONTENT_DIRECTORY))) {
    console.log(`${collection}: ${count} added`);
  }
});
