import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { throttleTask } from '../src/jobs/throttle-task';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function startJobs(jobCount, taskFields) {
  const task = throttleTask({ name: 'test', runner: 'batch', ...taskFields });
  void Promise.allSettled(Array.from({ length: jobCount }, () => task.run()));
}

it('starts one job an interval while earlier jobs still run', async () => {
  const run = vi.fn(() => new Promise(() => undefined));
  startJobs(10, { run, minStartIntervalMs: 20 });

  await vi.advanceTimersByTimeAsync(60);

  expect(run).toHaveBeenCalledTimes(3);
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
