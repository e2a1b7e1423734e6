import { createRefusal } from './refusals.js';

/** Throws a refusal that names each environment variable whose entry in validityByName is falsy. */
export function requireSettings(reason, validityByName) {
  const missingSettings = Object.keys(validityByName)
    .filter((name) => !validityByName[name])
    .join(', ');

  if (missingSettings) {
    const message = `Settings are missing or malformed in functions/.env: ${missingSettings}.`;

    throw createRefusal('failed-precondition', message, reason, { missingSettings });
  }
}
