import type { Day, Time, Weekday } from '@pencilled/core/days';

import type { Finding } from '../letter-model';
import type { Sentence } from '../text/sentences';
import type { Span } from '../text/spans';
import type { Dateline } from './datelines';
import type { FoundTime } from './times';

/** A day, a span of days or a weekly phrase, with the times that go with it. */
export interface FoundDate extends Span {
  readonly date: Day;
  readonly endDate: Day | null;
  readonly startTime: Time | null;
  readonly endTime: Time | null;
  readonly repeat: Finding['repeat'];
  /** How much of the day is written. The rest was worked out. */
  readonly basis: 'fullDate' | 'dayAndMonth' | 'weekday' | 'relative';
  /** The weekday written beside the date, where that is not the date's weekday. */
  readonly wrongWeekday: Weekday | null;
  /** The date of the letter or message that holds it, where the text gives one. */
  readonly writtenOn: Day | null;
  /** A `former` day is one that the text moves or corrects. */
  readonly role: 'event' | 'deadline' | 'past' | 'former';
  readonly replaces?: FoundDate;
  readonly sentence: Sentence;
  /** The part of the sentence that is about this date and no other. */
  readonly clause: Span;
  /** The clause, stretched over the times that were taken from outside it. */
  readonly passage: Span;
}

/** What the refiners know of the whole text. */
export interface Page {
  /** Tidy and folded, with datelines blanked out. */
  readonly folded: string;
  readonly sentences: readonly Sentence[];
  readonly times: readonly FoundTime[];
  readonly today: Day;
  /** Each dateline, stretched over the text that it dates. */
  readonly datedParts: readonly Dateline[];
  readonly isChat: boolean;
  readonly isTicket: boolean;
  /** Whether its bare weekdays come round every week. */
  readonly isTimetable: boolean;
}

/** Whether the day was counted from the day of writing. */
export function isCounted(found: FoundDate): boolean {
  return found.basis === 'relative' || found.basis === 'weekday';
}

export function isLive(found: FoundDate): boolean {
  return found.role === 'event' || found.role === 'deadline';
}

export interface DatedSentences {
  readonly datedSentences: ReadonlySet<Sentence>;
  /** Those that announce an event, as against a deadline or something past. */
  readonly eventSentences: ReadonlySet<Sentence>;
}

export function sentencesOf(dates: readonly FoundDate[]): DatedSentences {
  const events = dates.filter((found) => found.role === 'event');
  return {
    datedSentences: new Set(dates.map((found) => found.sentence)),
    eventSentences: new Set(events.map((found) => found.sentence)),
  };
}

/** The first of the sentences, up to one that has a date. */
export function untilDated(
  sentences: readonly Sentence[],
  { datedSentences }: DatedSentences,
): Sentence[] {
  const end = sentences.findIndex((sentence) => datedSentences.has(sentence));
  return sentences.slice(0, end === -1 ? undefined : end);
}
