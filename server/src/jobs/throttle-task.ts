import type { Pool } from 'pg';
import type { Task } from './task';

/** Each of the two job runners keeps one connection for LISTEN. */
const LISTEN_CONNECTION_COUNT = 2;

/** Waits intervalMs for each connection that is in use or awaited, and at least once. */
function waitForStart(pool: Pool, intervalMs: number): Promise<void> {
  const busyCount = pool.totalCount - pool.idleCount - LISTEN_CONNECTION_COUNT;
  const delayMs = intervalMs * Math.max(1, busyCount + pool.waitingCount);
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}

/**
 * Returns task with its minStartIntervalMs applied. Started jobs still run concurrently. The
 * interval grows with the instance's load, so that these jobs never fill the connection pool.
 */
export function throttleTask(task: Task): Task {
  const { minStartIntervalMs } = task;
  if (minStartIntervalMs === undefined) return task;

  let lastStart = Promise.resolve();
  return {
    ...task,
    async run(dependencies, payload) {
      const { pool } = dependencies.database;
      lastStart = lastStart.then(() => waitForStart(pool, minStartIntervalMs));
      await lastStart;
      await task.run(dependencies, payload);
    },
  };
}
