import { createRefusal } from './refusals.js';

export const createNotFoundRefusal = (message) => createRefusal('not-found', message, 'common.notFound');

export async function requireDocument(reader, path) {
  const document = await reader.readDocument(path);

  if (!document) {
    throw createNotFoundRefusal(`Document ${path} does not exist.`);
  }

  return document;
}

export async function requireUserWithRole(reader, userId, role) {
  const user = await reader.readDocument(`users/${userId}`);

  if (user?.role !== role) {
    throw createNotFoundRefusal(`User ${userId} does not have role ${role}.`);
  }

  return user;
}
