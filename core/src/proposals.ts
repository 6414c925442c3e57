import { z } from 'zod';

import { documentDraftSchema } from './documents';
import { eventFieldsSchema } from './events';
import { daySchema, idSchema, instantSchema } from './fields';
import { MAX_SKIPPED_DATES } from './limits';
import { noteFieldsSchema } from './notes';
import { remarksSchema } from './remarks';
import { reminderFieldsSchema } from './reminders';
import { tripFieldsSchema } from './trips';

/** What a nanny or a child may put on a card by hand. */
export const memberChangeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('addEvent'), event: eventFieldsSchema }),
  z.object({ kind: z.literal('addReminder'), reminder: reminderFieldsSchema }),
  z.object({ kind: z.literal('addNote'), note: noteFieldsSchema }),
]);
export type MemberChange = z.infer<typeof memberChangeSchema>;

export const cancelledDatesSchema = z.object({
  /** The first day of each occurrence that is off. */
  dates: z.array(daySchema).min(1).max(MAX_SKIPPED_DATES),
});

/** What approving a card would do. */
export const changeSchema = z.discriminatedUnion('kind', [
  ...memberChangeSchema.options,
  z.object({
    kind: z.literal('moveEvent'),
    eventId: idSchema,
    /** The one occurrence that moves, as it stood when the card was made. */
    before: eventFieldsSchema,
    event: eventFieldsSchema,
  }),
  cancelledDatesSchema.extend({
    kind: z.literal('cancelEvent'),
    eventId: idSchema,
    before: eventFieldsSchema,
    /** Another card of its letter adds lessons in the place of these. */
    isReplaced: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('addDocument'), document: documentDraftSchema }),
  z.object({ kind: z.literal('addTrip'), trip: tripFieldsSchema }),
]);
export type Change = z.infer<typeof changeSchema>;
export type ChangeOf<Kind extends Change['kind']> = Extract<Change, { kind: Kind }>;

/** A card's change as it is approved. `addAnyway` is the answer to "Already in the calendar". */
export const approvalSchema = changeSchema.and(z.object({ addAnyway: z.boolean().optional() }));
export type Approval = z.infer<typeof approvalSchema>;

/** A card before it is saved. */
export const cardSchema = z.object({
  change: changeSchema,
  sourcePhrase: z.string(),
  /** Where the phrase starts in its letter's text. */
  phraseStart: z.int().nullable(),
  remarks: remarksSchema,
});
export type Card = z.infer<typeof cardSchema>;

export const PROPOSAL_STATUSES = ['pending', 'approved', 'rejected'] as const;

export const proposalSchema = cardSchema.extend({
  /** The record that approval adds takes the same id. */
  id: idSchema,
  sourceItemId: idSchema.nullable(),
  sourceTitle: z.string(),
  chatMessageId: idSchema.nullable(),
  createdBy: z.enum(['assistant', 'member']),
  /** Who proposed it, or sent the letter or message that it came from. */
  authorId: idSchema.nullable(),
  isPrivate: z.boolean(),
  status: z.enum(PROPOSAL_STATUSES),
  decidedBy: idSchema.nullable(),
  decidedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Proposal = z.infer<typeof proposalSchema>;

export const proposalsSchema = z.array(proposalSchema);
