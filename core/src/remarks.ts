import { z } from 'zod';

import { WEEKDAYS } from './days';
import { daySchema, idSchema, timeSchema } from './fields';

/** Why a card was matched to a child: "Masha is in Year 3". */
const reasonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('named'), childId: idSchema }),
  z.object({ kind: z.literal('inClass'), childId: idSchema, className: z.string() }),
]);
export type Reason = z.infer<typeof reasonSchema>;

/** Why a day that was read rightly may still not fit the calendar. */
const DOUBTS = ['whichLessons', 'whichEvent', 'secondEvent', 'wasMoved', 'wasCancelled'] as const;
export type Doubt = (typeof DOUBTS)[number];

/** Something that a parent should look at before approving. "Approve all" skips flagged cards. */
const flagSchema = z.discriminatedUnion('kind', [
  /** The date finder reads the quote as another day or none, or the calendar casts a doubt on it. */
  z.object({
    kind: z.literal('dateDisagrees'),
    foundDate: daySchema.nullable(),
    doubt: z.enum(DOUBTS).optional(),
  }),
  z.object({ kind: z.literal('timeDisagrees'), foundTime: timeSchema.nullable() }),
  z.object({ kind: z.literal('wrongWeekday'), writtenWeekday: z.enum(WEEKDAYS) }),
  /** The day has only just passed, so its next occurrence is nearly a year away. */
  z.object({ kind: z.literal('rolledToNextYear'), passedDate: daySchema }),
  z.object({ kind: z.literal('inThePast') }),
  /** "Tomorrow" in a text with no date of its own was counted from this day. */
  z.object({ kind: z.literal('assumedWrittenOn'), date: daySchema }),
  z.object({ kind: z.literal('guessedSeriesEnd') }),
  z.object({ kind: z.literal('alreadyInCalendar'), eventId: idSchema }),
  z.object({ kind: z.literal('alreadyPending') }),
]);
export type Flag = z.infer<typeof flagSchema>;

/** What the server's checks have to say about a card. */
export const remarksSchema = z.object({
  concerns: z.enum(['ourChildren', 'everyone', 'otherClasses']),
  reasons: z.array(reasonSchema),
  flags: z.array(flagSchema),
});
export type Remarks = z.infer<typeof remarksSchema>;

export const NO_REMARKS: Remarks = { concerns: 'everyone', reasons: [], flags: [] };

/** A coming date that the date finder saw and no card covers. */
export const mentionSchema = z.object({
  date: daySchema,
  time: timeSchema.nullable(),
  sourcePhrase: z.string(),
  phraseStart: z.int(),
});
export type Mention = z.infer<typeof mentionSchema>;
