import { createRefusal } from './refusals.js';

/** Returns `input` as parsed by a domain schema, or throws a refusal that names the first invalid field. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);

  if (!error) {
    return data;
  }

  const [{ message, params, path }] = error.issues;
  const field = ['input', ...path].join('.');

  throw createRefusal('invalid-argument', `${field}: ${message}`, params?.reason ?? 'common.invalidInput', params);
}
