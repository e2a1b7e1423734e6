import { readFile } from 'node:fs/promises';
import path from 'node:path';

export const readContentList = async (contentDirectory, fileName) =>
  JSON.parse(await readFile(path.join(contentDirectory, fileName), 'utf8'));
