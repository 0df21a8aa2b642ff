import { Logger, type RunnerOptions } from 'graphile-worker';
import { UserNotFoundError } from '../database/user-transaction';
import type { ServerDependencies } from '../services/server-dependencies';
import type { Task } from './task';

async function runTask(
  dependencies: ServerDependencies,
  task: Task,
  payload: unknown,
): Promise<void> {
  try {
    await task.run(dependencies, payload);
  } catch (error) {
    if (error instanceof UserNotFoundError) return;
    // graphile-worker stores and logs the message, and the original may quote SQL parameters.
    throw new Error(`Task ${task.name} failed`, { cause: error });
  }
}

export function createRunnerOptions(
  dependencies: ServerDependencies,
  tasks: readonly Task[],
): RunnerOptions {
  return {
    pgPool: dependencies.database.pool,
    noHandleSignals: true,
    // Only with batching does a stopping runner wait until the results of its jobs are stored.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: Object.fromEntries(
      tasks.map((task) => [task.name, (payload: unknown) => runTask(dependencies, task, payload)]),
    ),
    logger: new Logger(() => (level: string, message, metadata) => {
      if (level === 'error') dependencies.logger.error({ error: metadata?.error }, message);
    }),
  };
}
