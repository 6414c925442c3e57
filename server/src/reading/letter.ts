import { addMonths, type Day } from '@pencilled/core/days';
import type { CalendarEvent } from '@pencilled/core/events';
import type { DayRange, Language } from '@pencilled/core/fields';
import { isChild, type Member } from '@pencilled/core/members';

import type { Viewer } from '../access';
import { listEvents } from '../calendar/read-events';
import type { Context } from '../context';
import { listMembers } from '../family/members';
import { type Scan, scanText } from './dates/find-dates';
import type { LetterInput } from './letter-model';

const MONTHS_AHEAD = 13;
/** The nearest so many, so that a very full calendar does not overflow a model's input. */
export const MOST_EVENTS_SHOWN = 500;
const MONTH_FIRST_ZONES = /^(America|US|Canada)\/|^Pacific\/Honolulu$/;

export type LetterMember = Pick<Member, 'id' | 'role' | 'displayName' | 'otherNames' | 'classes'>;

/** A text, with all that the checks need to know of the family that it was sent to. */
export interface Letter {
  readonly text: string;
  readonly today: Day;
  /** When it was written, where that is known without reading it, as of a chat message. */
  readonly writtenOn?: Day;
  readonly timeZone: string;
  readonly language: Language;
  readonly members: readonly LetterMember[];
  readonly events: readonly CalendarEvent[];
}

/** The days whose events a letter may move or cancel. */
export function comingDays(today: Day): DayRange {
  return { from: today, to: addMonths(today, MONTHS_AHEAD) };
}

export async function loadLetter(
  context: Context,
  viewer: Viewer,
  text: string,
  mostEvents?: number,
): Promise<Letter> {
  const { today, household } = viewer;
  return {
    text,
    today,
    timeZone: household.timeZone,
    language: household.language,
    members: await listMembers(context, viewer),
    events: await listEvents(context, viewer, comingDays(today), mostEvents),
  };
}

export function isMonthFirstIn(timeZone: string): boolean {
  return MONTH_FIRST_ZONES.test(timeZone);
}

export function scanLetter({ text, today, timeZone }: Letter): Scan {
  return scanText(text, { today, isMonthFirst: isMonthFirstIn(timeZone) });
}

export function toLetterInput(letter: Letter): LetterInput {
  return {
    text: letter.text,
    today: letter.today,
    isMonthFirst: isMonthFirstIn(letter.timeZone),
    language: letter.language,
    children: letter.members
      .filter(isChild)
      .map(({ displayName, otherNames, classes }) => ({ displayName, otherNames, classes })),
    events: letter.events.map(({ id, title, date, endDate, startTime, rrule }) => ({
      id,
      title,
      date,
      endDate,
      startTime,
      rrule,
    })),
  };
}
