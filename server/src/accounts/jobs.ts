import type { Job } from '../jobs/queue';

export const accountJobs: Job[] = [];
