import type { ServerDependencies } from '../services/server-dependencies';

export interface Task {
  /** The taskName to pass to enqueueJobs or enqueueBatchJobs. */
  name: string;
  /** Work that a user waits for is interactive, so it never queues behind a batch. */
  runner: 'interactive' | 'batch';
  /** A cron pattern in UTC. One instance enqueues each occurrence. */
  schedule?: string;
  /** Spaces the starts of this task's jobs on one instance, which bounds their share of its CPU. */
  minStartIntervalMs?: number;
  /** Must be idempotent. A rejection is retried with backoff, except UserNotFoundError. */
  run: (dependencies: ServerDependencies, payload: unknown) => Promise<void>;
}
