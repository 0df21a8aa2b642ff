import * as v from 'valibot';

/** Returns undefined when json is malformed or does not match schema. */
export function parseJson<Value>(schema: v.GenericSchema<Value>, json: string): Value | undefined {
  try {
    return v.parse(schema, JSON.parse(json));
  } catch {
    return undefined;
  }
}
