import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');

export const resolveProjectPath = (...segments) => path.join(PROJECT_DIRECTORY, ...segments);

/** Resolves a path in the directory of an environment's generated configuration, media files and logs. */
export const resolveStatePath = (environment, ...segments) =>
  resolveProjectPath('out/environments', environment.name, ...segments);
