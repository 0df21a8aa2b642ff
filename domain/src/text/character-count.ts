import type * as v from 'valibot';
import { createStringSchema } from './string-schema';

/** Counts Unicode code points. The phone and the server apply every text limit with this count. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function createTextSchema(maxLength: number): v.GenericSchema<string> {
  return createStringSchema(
    // The UTF-16 length is an upper bound of the code point count, and is free to read.
    (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
    (text) => `must have at most ${maxLength} characters, received ${countCharacters(text)}`,
  );
}
