import type { Mutex } from 'async-mutex';

/**
 * Returns a function that runs `task` under `mutex`. Calls that arrive before a run has started
 * share that run, so each caller waits for a run that starts after its call.
 */
export function coalesceRuns(mutex: Mutex, task: () => Promise<void>): () => Promise<void> {
  let queuedRun: Promise<void> | null = null;
  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
