import type { Job } from '../jobs/queue';
import { deliverNotices, DELIVERY_JOB } from './delivery';
import { MINUTELY, QUARTER_HOURLY } from './planned/planners';
import { forgetStaleNotices } from './records';
import { sendDueNotices } from './scheduler';

export const noticeJobs: Job[] = [
  {
    name: 'send-briefs',
    schedule: '*/15 * * * *',
    run: (context) => sendDueNotices(context, QUARTER_HOURLY),
  },
  {
    name: 'send-reminders',
    schedule: '* * * * *',
    run: (context) => sendDueNotices(context, MINUTELY),
  },
  { name: DELIVERY_JOB, run: deliverNotices },
  { name: 'forget-stale-notices', schedule: '20 3 * * *', run: forgetStaleNotices },
];
