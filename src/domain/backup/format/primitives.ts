import { z } from 'zod';

// The schemas in this directory spell out every name in the file, and convert to domain types.
// Renaming a domain property or enumeration member is then a type error, not a new format.

export const dateTimeTextSchema = z.iso.datetime();
export const dateTimeSchema = dateTimeTextSchema.transform(text => Date.parse(text));

export function encodeDateTime(milliseconds: number): string {
  return new Date(milliseconds).toISOString();
}

/** The database drops NUL characters, so text that has no others would be stored as empty. */
export const nonEmptyTextSchema = z.string().regex(/[^\0]/);

export const alertOffsetsRecordSchema = z.array(z.literal([0, 1, 3, 7, 30]));
