import { MOTIONS } from '@bendwell/domain/rom';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { register } from 'node:module';
import path from 'node:path';
import { z } from 'zod';

register('./resolve-alias.mjs', import.meta.url);

const { addSample, createAttempt, getAttemptResult } = await import('@/rom/attempt');

const recordingSchema = z.object({
  motion: z.enum(MOTIONS),
  samples: z.array(z.tuple([z.number(), z.number(), z.number(), z.number()])),
});

function replayRecording(filePath) {
  const { motion, samples } = recordingSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  const attempt = samples
    .map(([timestampMs, x, y, z]) => ({ timestampMs, x, y, z }))
    .reduce(addSample, createAttempt(motion, 0));

  return getAttemptResult(attempt);
}

function reportFailure(message) {
  console.error(message);
  process.exitCode = 1;
}

function replayDirectory(directory) {
  const isDirectory = statSync(directory, { throwIfNoEntry: false })?.isDirectory();
  const files = isDirectory ? readdirSync(directory).filter((file) => file.endsWith('.json')) : [];

  if (files.length === 0) {
    reportFailure(`${directory} is not a directory that contains .json files`);
  }

  for (const file of files.sort()) {
    try {
      console.log(JSON.stringify({ file, ...replayRecording(path.join(directory, file)) }));
    } catch (error) {
      reportFailure(`${file}: ${error instanceof z.ZodError ? z.prettifyError(error) : error.message}`);
    }
  }
}

if (process.argv.length === 3) {
  // npm runs a script in the project root, and sets INIT_CWD to the caller's directory.
  replayDirectory(path.resolve(process.env.INIT_CWD ?? '.', process.argv[2]));
} else {
  reportFailure('Usage: npm run --silent replay:rom -- <directory>');
}
