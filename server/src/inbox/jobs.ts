import type { Job } from '../jobs/queue';
import { READ_ITEM_JOB, sweepStrandedItems } from './attempts';
import { runReadItemJob } from './read-item-job';

export const inboxJobs: Job[] = [
  { name: READ_ITEM_JOB, run: runReadItemJob },
  { name: 'sweep-stranded-items', schedule: '* * * * *', run: sweepStrandedItems },
];
