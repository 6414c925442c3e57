import { parseCronItems, run, type Runner, type RunnerOptions, type Task } from 'graphile-worker';

import { accountJobs } from '../accounts/jobs';
import { chatJobs } from '../chat/jobs';
import type { Context, Dependencies } from '../context';
import { describeFailure } from '../failures';
import { inboxJobs } from '../inbox/jobs';
import { noticeJobs } from '../notices/jobs';
import { queueLogger } from './logger';
import type { Job } from './queue';

export const JOBS: Job[] = [...accountJobs, ...inboxJobs, ...chatJobs, ...noticeJobs];

/** Jobs mostly wait for the model, so many can run at once. */
const CONCURRENT_JOBS = 8;

function toTask(context: Context, job: Job): Task {
  return async (payload) => {
    const failure = await job.run(context, payload).catch(describeFailure);
    if (!failure) return;
    context.log.error({ job: job.name, ...failure }, 'job failed');
    // The queue stores a failed job's message, so it gets one with no family text.
    throw new Error(failure.code ?? failure.name);
  };
}

/** Runs what is queued, and nothing by the clock. */
export function queueOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    logger: queueLogger(dependencies.log),
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    parsedCronItems: [],
    taskList: Object.fromEntries(JOBS.map((job) => [job.name, toTask(dependencies, job)])),
  };
}

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const scheduled = JOBS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule, options: { maxAttempts: 1 } }] : [],
  );
  return run({ ...queueOptions(dependencies), parsedCronItems: parseCronItems(scheduled) });
}
