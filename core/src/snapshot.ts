import { z } from 'zod';

import { actionSchema } from './actions';
import { contactSchema } from './contacts';
import { expirySchema } from './documents';
import { eventSchema } from './events';
import { dayRangeSchema, idSchema } from './fields';
import { householdSchema } from './households';
import { memberSchema } from './members';
import { proposalSchema } from './proposals';
import { reminderSchema } from './reminders';

/** What stands between a member and the assistant. Each is also an error code. */
const assistantBlockSchema = z.enum([
  'needsConsent',
  'needsParentConsent',
  'needsParentPermission',
  'needsSubscription',
]);
export type AssistantBlock = z.infer<typeof assistantBlockSchema>;

const meSchema = z.object({
  id: idSchema,
  can: z.array(actionSchema),
  hasConsented: z.boolean(),
  assistantBlock: assistantBlockSchema.nullable(),
  hasSavedRecoveryCode: z.boolean(),
  wantsMorningBrief: z.boolean(),
  wantsWeeklyReview: z.boolean(),
});

/** All that a phone may keep of the household. It holds nothing that needs unlock. */
export const snapshotSchema = z.object({
  me: meSchema,
  household: householdSchema,
  members: z.array(memberSchema),
  contacts: z.array(contactSchema),
  reminders: z.array(reminderSchema),
  proposals: z.array(proposalSchema),
  expiries: z.array(expirySchema),
  /** The days for which `events` is complete. */
  window: dayRangeSchema,
  events: z.array(eventSchema),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
