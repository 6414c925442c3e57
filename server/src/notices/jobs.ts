import type { Job } from '../jobs/queue';

export const noticeJobs: Job[] = [];
