import * as v from 'valibot';
import { createStringSchema } from '../text/string-schema';

const LOWERCASE_UUID_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;

/** Lowercase only: PostgreSQL returns UUIDs in lowercase, and IDs are compared as strings. */
export const UuidSchema = createStringSchema(
  (text) => LOWERCASE_UUID_PATTERN.test(text),
  'must be a lowercase UUID',
);

/** A record's history: each save or deletion appends one random ID. */
export const WriteIdsSchema = v.pipe(
  v.array(UuidSchema, 'must be an array'),
  v.nonEmpty('must have at least one ID'),
);

/** True when the version with writeIds equals or descends from the one with otherWriteIds. */
export function includesAllWriteIds(
  writeIds: readonly string[],
  otherWriteIds: readonly string[],
): boolean {
  const writeIdSet = new Set(writeIds);
  return otherWriteIds.every((writeId) => writeIdSet.has(writeId));
}
