import type { Job } from '../jobs/queue';

export const inboxJobs: Job[] = [];
