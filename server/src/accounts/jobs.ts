import type { Job } from '../jobs/queue';
import { forgetOldCodes } from './codes';
import { forgetOldTries } from './failed-tries';

export const accountJobs: Job[] = [
  { name: 'forgetOldCodes', schedule: '20 3 * * *', run: forgetOldCodes },
  { name: 'forgetOldTries', schedule: '20 * * * *', run: forgetOldTries },
];
