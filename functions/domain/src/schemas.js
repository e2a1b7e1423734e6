import { z } from 'zod';

const DIGIT_GROUPS_PATTERN = /^\d{1,3}([\s,.'’]\d{3})+$/;

/** A Firestore document id that is safe to place in a path. */
export const idSchema = z.string().regex(/^[\w-]{1,128}$/);

/** A calendar date as YYYY-MM-DD. */
export const dateSchema = z.iso.date();

export const createIntegerSchema = ({ min, max }) => z.int().min(min).max(max);

export const createTextSchema = (maxLength) => z.string().trim().min(1).max(maxLength);

/** Runs of white space parse to one space. */
export const createLineSchema = (maxLength) =>
  z
    .string()
    .overwrite((text) => text.trim().replace(/\s+/g, ' '))
    .min(1)
    .max(maxLength);

/** Blank or absent text parses to null. */
export const createOptionalTextSchema = (maxLength) =>
  z
    .string()
    .trim()
    .max(maxLength)
    .nullish()
    .transform((text) => text || null);

/** Converts typed text to a number, and blank text to null. Other text is returned unchanged for the schema to reject. */
export function parseTypedInteger(text) {
  const trimmedText = text.normalize('NFKC').trim();

  if (trimmedText === '') {
    return null;
  }

  const digits = DIGIT_GROUPS_PATTERN.test(trimmedText) ? trimmedText.replace(/\D/g, '') : trimmedText;

  return /^-?\d+$/.test(digits) ? Number(digits) : text;
}
