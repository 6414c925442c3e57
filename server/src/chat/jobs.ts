import { idSchema } from '@pencilled/core/fields';
import { z } from 'zod';

import type { Job } from '../jobs/queue';
import { answerMessage } from './answer-message';
import { failStrandedMessages } from './fail-messages';
import { ANSWER_JOB } from './send-messages';

const attemptSchema = z.object({ id: idSchema, attempt: z.int() });

export const chatJobs: Job[] = [
  {
    name: ANSWER_JOB,
    run: (context, payload) => answerMessage(context, attemptSchema.parse(payload)),
  },
  { name: 'fail-stranded-messages', schedule: '* * * * *', run: failStrandedMessages },
];
