import { isDeepStrictEqual } from 'node:util';

export const pickFields = (source, names) => Object.fromEntries(names.map((name) => [name, source[name] ?? null]));

/** Returns { previousValues, newValues } for the fields of `values` that differ in `previous`, or null if none does. */
export function findChanges(previous, values) {
  const names = Object.keys(values).filter((name) => !isDeepStrictEqual(previous[name], values[name]));

  return names.length > 0
    ? { previousValues: pickFields(previous, names), newValues: pickFields(values, names) }
    : null;
}
