import type { Dependencies } from '@pencilled/server/context';
import { queueOptions } from '@pencilled/server/jobs/worker';
import { runOnce } from 'graphile-worker';

/** Runs the jobs that are waiting, in order, and returns when none is left. */
export function runQueuedJobs(dependencies: Dependencies): Promise<void> {
  return runOnce({ ...queueOptions(dependencies), concurrency: 1 });
}
