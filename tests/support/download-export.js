import { strFromU8, unzipSync } from 'fflate';

/** Returns the text of each file of a stored export, by file name. */
export async function downloadExport(urlSigner, key) {
  const response = await fetch(await urlSigner.signUrl({ method: 'GET', key, lifetimeSec: 60 }));
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));

  return Object.fromEntries(Object.entries(files).map(([name, bytes]) => [name, strFromU8(bytes)]));
}
