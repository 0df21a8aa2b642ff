import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { throttleTask } from '../src/jobs/throttle-task';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const IDLE_POOL = { totalCount: 5, idleCount: 3, waitingCount: 0 };

function startJobs(jobCount, taskFields, pool = IDLE_POOL) {
  const task = throttleTask({ name: 'test', runner: 'batch', ...taskFields });
  void Promise.allSettled(Array.from({ length: jobCount }, () => task.run({ database: { pool } })));
}

it('starts one job an interval while earlier jobs still run', async () => {
  const run = vi.fn(() => new Promise(() => undefined));
  startJobs(10, { run, minStartIntervalMs: 20 });

  await vi.advanceTimersByTimeAsync(60);

  expect(run).toHaveBeenCalledTimes(3);
});

it.each([
  [{ idleCount: 1 }, 5],
  [{ idleCount: 0, waitingCount: 2 }, 2],
])('with a pool of %j starts only %i jobs in 10 intervals', async (poolFields, expectedCount) => {
  const run = vi.fn();
  startJobs(10, { run, minStartIntervalMs: 20 }, { ...IDLE_POOL, ...poolFields });

  await vi.advanceTimersByTimeAsync(200);

  expect(run).toHaveBeenCalledTimes(expectedCount);
});

it('starts the next job after one fails', async () => {
  const run = vi.fn().mockRejectedValue(new Error('job failed'));
  startJobs(2, { run, minStartIntervalMs: 20 });

  await vi.advanceTimersByTimeAsync(40);

  expect(run).toHaveBeenCalledTimes(2);
});

it('starts every job at once without minStartIntervalMs', () => {
  const run = vi.fn();

  startJobs(10, { run });

  expect(run).toHaveBeenCalledTimes(10);
});
