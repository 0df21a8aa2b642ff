import type { Task } from './task';

/** Returns task with its minStartIntervalMs applied. Started jobs still run concurrently. */
export function throttleTask(task: Task): Task {
  const { minStartIntervalMs } = task;
  if (minStartIntervalMs === undefined) return task;

  const waitForInterval = (): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, minStartIntervalMs));
  let lastStart = Promise.resolve();
  return {
    ...task,
    async run(dependencies, payload) {
      lastStart = lastStart.then(waitForInterval);
      await lastStart;
      await task.run(dependencies, payload);
    },
  };
}
