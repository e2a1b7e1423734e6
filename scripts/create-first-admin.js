import { randomUUID } from 'node:crypto';

import { createFirstAdmin } from '../functions/src/staff/create-first-admin.js';
import { runOperatorCommand } from './run-operator-command.js';

await runOperatorCommand(['name', 'email', 'job-title'], async (context, options) => {
  const credentials = await createFirstAdmin(context, {
    userId: randomUUID(),
    displayName: options.name,
    email: options.email,
    jobTitle: options['job-title'],
  });

  console.log(
    credentials
      ? `Temporary password for ${options.email}: ${credentials.temporaryPassword}`
      : 'The study has an admin already. Nothing was changed.',
  );
});
