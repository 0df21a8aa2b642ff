import { EventEmitter, once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startJobRunners } from '../src/jobs/start-job-runners';
import { enqueueBatchJobs, enqueueJobs } from '../src/repositories/job-queue';
import { recordHeartbeat, requeueStaleJobs } from '../src/repositories/runner-heartbeats';
import { setUpTestServer } from './support/test-server';

const { database, dependencies, listJobs } = await setUpTestServer();
const { connection, pool } = database;

const BATCH_CONCURRENCY = 150;
const ENQUEUE_FUNCTIONS = { interactive: enqueueJobs, batch: enqueueBatchJobs };

const buildPayloads = (jobCount) =>
  Array.from({ length: jobCount }, (_, index) => ({ userId: `user-${index}` }));

/** Starts runners whose jobs wait for finishJobs. */
function startBlockingRunners() {
  const events = new EventEmitter();
  const finishRequest = once(events, 'finish');
  const finishJobs = () => events.emit('finish');
  const startCounts = { interactive: 0, batch: 0 };
  const tasks = ['interactive', 'batch'].map((runner) => ({
    name: runner,
    runner,
    async run() {
      startCounts[runner] += 1;
      events.emit('start');
      await finishRequest;
    },
  }));
  const stopRunners = startJobRunners(dependencies, tasks);
  onTestFinished(() => {
    finishJobs();
    return stopRunners();
  });

  /** Enqueues jobCount jobs, and resolves when startCount of them have started. */
  async function startJobs(taskName, jobCount, startCount = jobCount) {
    await ENQUEUE_FUNCTIONS[taskName](connection, taskName, buildPayloads(jobCount));
    while (startCounts[taskName] < startCount) await once(events, 'start');
  }
  return { startCounts, startJobs, finishJobs, stopRunners };
}

describe('startJobRunners', () => {
  it('starts an interactive job while a batch occupies its runner', async () => {
    const { startCounts, startJobs } = startBlockingRunners();
    await startJobs('batch', 2 * BATCH_CONCURRENCY, BATCH_CONCURRENCY);

    await startJobs('interactive', 1);

    expect(startCounts).toEqual({ interactive: 1, batch: BATCH_CONCURRENCY });
  });

  it('completes a running job before it stops', async () => {
    const { startJobs, finishJobs, stopRunners } = startBlockingRunners();
    await startJobs('interactive', 1);

    const stopPromise = stopRunners();
    finishJobs();
    await stopPromise;

    expect(await listJobs()).toEqual([]);
  });
});

describe('requeueStaleJobs', () => {
  async function createLockedJob(lockAge) {
    await enqueueJobs(connection, 'interactive', buildPayloads(1));
    await pool.query(
      `update graphile_worker._private_jobs set locked_by = 'runner', locked_at = now() - $1::interval`,
      [lockAge],
    );
  }

  it('unlocks the job of a runner whose heartbeat stopped', async () => {
    await createLockedJob('20 seconds');
    await pool.query(`insert into runner_heartbeats values ('runner', now() - interval '20 s')`);

    await requeueStaleJobs(connection);

    expect(await listJobs()).toMatchObject([{ locked_by: null }]);
  });

  it('keeps the lock of a slow job whose runner has a heartbeat', async () => {
    await createLockedJob('1 hour');
    await recordHeartbeat(connection, 'runner');

    await requeueStaleJobs(connection);

    expect(await listJobs()).toMatchObject([{ locked_by: 'runner' }]);
  });

  it('keeps the lock of a runner that is too new to have a heartbeat', async () => {
    await createLockedJob('0 seconds');

    await requeueStaleJobs(connection);

    expect(await listJobs()).toMatchObject([{ locked_by: 'runner' }]);
  });
});
