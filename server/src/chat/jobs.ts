import type { Job } from '../jobs/queue';

export const chatJobs: Job[] = [];
