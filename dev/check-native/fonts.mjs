import { readdirSync } from 'node:fs';

import { readProjectFile, resolveProjectPath } from './project.mjs';

/** Returns the Figtree families that src/theme/ names, such as "Figtree-Bold". */
export function listThemeFontFamilies() {
  const fileNames = readdirSync(resolveProjectPath('src/theme')).filter((name) => name.endsWith('.js'));

  return [...new Set(fileNames.flatMap((name) => readProjectFile('src/theme', name).match(/Figtree-\w+/g) ?? []))];
}
