import * as v from 'valibot';

/** State of a result that a server job produces. */
export const JobStateSchema = v.picklist(
  ['pending', 'ready', 'failed'],
  'must be one of pending, ready, failed',
);
export type JobState = v.InferOutput<typeof JobStateSchema>;
