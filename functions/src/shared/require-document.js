import { createRefusal } from './refusals.js';

export const createNotFoundRefusal = (message) => createRefusal('not-found', message, 'common.notFound');

export async function requireDocument(reader, path) {
  const document = await reader.readDocument(path);

  if (!document) {
    throw createNotFoundRefusal(`Document ${path} does not exist.`);
  }

  return document;
}
