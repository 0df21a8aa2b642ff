import * as v from 'valibot';

export function createIntegerSchema(minValue: number, maxValue: number): v.GenericSchema<number> {
  const message = `must be an integer from ${minValue} to ${maxValue}`;
  return v.pipe(
    v.number(message),
    v.integer(message),
    v.minValue(minValue, message),
    v.maxValue(maxValue, message),
  );
}
