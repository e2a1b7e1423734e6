import { readdirSync } from 'node:fs';
import path from 'node:path';

const SCENES_URL = new URL('scenes/', import.meta.url);

async function loadSceneFile(fileName) {
  const { scenes } = await import(new URL(fileName, SCENES_URL));

  return scenes.map((scene) => ({ ...scene, id: `${path.parse(fileName).name}/${scene.name}` }));
}

/** Returns the scenes whose id, "<file name>/<scene name>", contains one of `filters`; all scenes without filters. */
export async function loadScenes(filters) {
  const allScenes = (await Promise.all(readdirSync(SCENES_URL).map(loadSceneFile))).flat();
  const scenes = allScenes.filter(({ id }) => filters.length === 0 || filters.some((filter) => id.includes(filter)));

  if (scenes.length === 0) {
    throw new Error(`No scene id contains "${filters.join('" or "')}".`);
  }

  return scenes;
}
