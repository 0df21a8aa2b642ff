import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { parseCronItems, run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import { JOB_SCHEMAS } from '../database/job-schemas';
import { recordHeartbeat, requeueStaleJobs } from '../repositories/runner-heartbeats';
import type { ServerDependencies } from '../services/server-dependencies';
import { createRunnerOptions } from './runner-options';
import type { Task } from './task';
import { throttleTask } from './throttle-task';

/** A job mostly waits for the model, and holds no database connection while it does. */
const RUNNERS = [
  { runnerName: 'interactive', concurrency: 30 },
  { runnerName: 'batch', concurrency: 150 },
] as const;
/** Every new job wakes both runners, so without this each check-in costs an empty batch fetch. */
const BATCH_REFETCH_DELAY = { durationMs: 250 };
const HEARTBEAT_INTERVAL_MS = 5000;
const RESTART_DELAY_MS = 1000;
/** Lower runs first, so a scheduled job does not wait behind a batch. */
const SCHEDULED_JOB_PRIORITY = -1;

/** Returns a function that stops the runners, and resolves when their running jobs have finished. */
export function startJobRunners(
  dependencies: ServerDependencies,
  tasks: readonly Task[],
): () => Promise<void> {
  const stopController = new AbortController();
  const runnerPromises = RUNNERS.map(({ runnerName, concurrency }) => {
    const runnerTasks = tasks.filter((task) => task.runner === runnerName).map(throttleTask);
    const cronItems = runnerTasks.flatMap(({ name, schedule }) =>
      schedule
        ? { task: name, match: schedule, options: { priority: SCHEDULED_JOB_PRIORITY } }
        : [],
    );
    const baseOptions = createRunnerOptions(dependencies, runnerTasks);
    // One fetch serves all workers.
    const localQueue = {
      size: concurrency,
      refetchDelay: runnerName === 'batch' ? BATCH_REFETCH_DELAY : undefined,
    };
    const options = {
      ...baseOptions,
      concurrency,
      schema: JOB_SCHEMAS[runnerName],
      preset: { worker: { ...baseOptions.preset?.worker, localQueue } },
      parsedCronItems: parseCronItems(cronItems),
    };
    return superviseRunner(dependencies, options, stopController.signal);
  });
  return async () => {
    stopController.abort();
    await Promise.all(runnerPromises);
  };
}

/** graphile-worker stops a runner that cannot record a job's result, as in a database outage. */
async function superviseRunner(
  dependencies: ServerDependencies,
  options: RunnerOptions,
  stopSignal: AbortSignal,
): Promise<void> {
  const stopRequest = once(stopSignal, 'abort');
  while (!stopSignal.aborted) {
    const { events, stopHeartbeat } = createHeartbeat(dependencies);
    try {
      const runner = await run({ ...options, events });
      await Promise.race([runner.promise, stopRequest]);
      if (stopSignal.aborted) return await runner.stop();
    } catch (error) {
      dependencies.logger.error({ error }, 'Job runner failed');
    } finally {
      stopHeartbeat();
    }
    await setTimeout(RESTART_DELAY_MS);
  }
}

/** The heartbeat starts when the runner that emits events creates its worker pool. */
function createHeartbeat({ database: { connection }, logger }: ServerDependencies): {
  events: WorkerEvents;
  stopHeartbeat: () => void;
} {
  const events: WorkerEvents = new EventEmitter();
  let interval: NodeJS.Timeout | undefined;
  events.once('pool:create', ({ workerPool }) => {
    interval = setInterval(() => {
      recordHeartbeat(connection, workerPool.id)
        .then(() => requeueStaleJobs(connection))
        .catch((error: unknown) => logger.error({ error }, 'Runner heartbeat failed'));
    }, HEARTBEAT_INTERVAL_MS);
  });
  return { events, stopHeartbeat: () => clearInterval(interval) };
}
