import { deleteExhaustedJobs } from '../repositories/job-queue';
import { deletePastModelCallCounts } from '../repositories/model-call-counts';
import { deleteExpiredRevocations } from '../repositories/pending-revocations';
import { deleteExpiredSessions } from '../repositories/sessions';
import { deleteExpiredSignInTokens } from '../repositories/sign-in-tokens';
import type { Task } from './task';

export const deleteExpiredRowsTask: Task = {
  name: 'deleteExpiredRows',
  runner: 'batch',
  schedule: '7 * * * *',
  async run({ database: { connection }, clock }) {
    await deleteExpiredSessions(connection, clock.getCurrentTime());
    await deleteExpiredSignInTokens(connection, clock.getCurrentTime());
    await deleteExpiredRevocations(connection, clock.getCurrentTime());
    await deletePastModelCallCounts(connection, clock.getCurrentTime());
    await deleteExhaustedJobs(connection);
  },
};
