/** Each runner has its own job table, so that fetching an interactive job scans no batch backlog. */
export const JOB_SCHEMAS = { interactive: 'graphile_worker', batch: 'graphile_worker_batch' };
