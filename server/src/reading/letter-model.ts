import { type Day, type Time, WEEKDAYS } from '@pencilled/core/days';
import { daySchema, type Language, timeSchema } from '@pencilled/core/fields';
import { z } from 'zod';

/** One thing that a model says is in a text. A strict schema allows `nullable`, not `optional`. */
export const findingSchema = z.object({
  quote: z.string(),
  action: z.enum(['add', 'move', 'cancel', 'trip']),
  /** For a trip, its destination. */
  title: z.string(),
  date: daySchema,
  endDate: daySchema.nullable(),
  startTime: timeSchema.nullable(),
  endTime: timeSchema.nullable(),
  place: z.string().nullable(),
  /** The names and classes that it is for, in the text's words. */
  who: z.array(z.string()),
  isForEveryone: z.boolean(),
  repeat: z
    .object({
      every: z.enum(['week', 'otherWeek']),
      weekdays: z.array(z.enum(WEEKDAYS)),
      until: daySchema.nullable(),
    })
    .nullable(),
  /** The event that is moved or cancelled. */
  eventId: z.string().nullable(),
  /** The day that it moves from. */
  previousDate: daySchema.nullable(),
});
export type Finding = z.infer<typeof findingSchema>;

/** A new all-day event for nobody in particular, overlaid with what is known. */
export function findingWith(
  known: Pick<Finding, 'quote' | 'title' | 'date'> & Partial<Finding>,
): Finding {
  return {
    action: 'add',
    endDate: null,
    startTime: null,
    endTime: null,
    place: null,
    who: [],
    isForEveryone: false,
    repeat: null,
    eventId: null,
    previousDate: null,
    ...known,
  };
}

/**
 * A malformed finding costs only its own card. A list in which nothing even has a quote is left
 * whole, and so fails: that model answered some other question.
 */
function withoutMalformed(findings: unknown): unknown {
  const hasQuotes = Array.isArray(findings) && findings.some((each) => 'quote' in Object(each));
  return hasQuotes ? findings.filter((each) => findingSchema.safeParse(each).success) : findings;
}

export const letterAnswerSchema = z.object({
  title: z.string(),
  kind: z.enum(['letter', 'booking', 'identityDocument']),
  findings: z.preprocess(withoutMalformed, z.array(findingSchema)),
});
export type LetterAnswer = z.infer<typeof letterAnswerSchema>;

export interface KnownChild {
  readonly displayName: string;
  readonly otherNames: readonly string[];
  readonly classes: readonly string[];
}

export interface KnownEvent {
  readonly id: string;
  readonly title: string;
  readonly date: Day;
  readonly endDate: Day | null;
  readonly startTime: Time | null;
  readonly rrule: string | null;
}

/** All that a model sees when it reads a letter. */
export interface LetterInput {
  readonly text: string;
  readonly today: Day;
  /** Whether 5/12 is the twelfth of May. */
  readonly isMonthFirst: boolean;
  /** The household's, for titles. */
  readonly language: Language;
  readonly children: readonly KnownChild[];
  readonly events: readonly KnownEvent[];
}

export interface LetterModel {
  findInLetter(input: LetterInput, signal: AbortSignal): Promise<LetterAnswer>;
}
