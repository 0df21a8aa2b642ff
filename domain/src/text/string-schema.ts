import * as v from 'valibot';

/** Like a pipe of v.string and v.check, at about half its cost under `node --jitless`. */
export function createStringSchema(
  isValid: (text: string) => boolean,
  message: string | ((text: string) => string),
): v.GenericSchema<string> {
  return v.custom<string>(
    (input) => typeof input === 'string' && isValid(input),
    ({ input }) => {
      if (typeof input !== 'string') return 'must be a string';
      return typeof message === 'string' ? message : message(input);
    },
  );
}
