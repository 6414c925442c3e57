import { addDays, type Day, daysBetween, weekdayOf } from '@pencilled/core/days';
import { firstOfWeekdays } from '@pencilled/core/series';

import { anyOf } from '../text/patterns';
import type { Sentence } from '../text/sentences';
import { dayFrom, nextOccurrence, sameDayAYearBefore, weekdayInWeekOf } from './calendar-days';
import type { FoundDate, Page } from './found-date';
import type { DayParts, WrittenDay } from './parsers';

const NEXT_WEEK = anyOf`(?:next|following) week, (?:следующ|будущ)… недел…`;
const THIS_WEEK = anyOf`this week, эт… недел…`;
const LAST_WEEK = anyOf`last week, прошл… недел…`;
/** How many sentences back a heading such as "Next week:" is looked for. */
const HEADING_REACH = 8;
const MONTHS_TO_TRY = 6;

function weekNamedIn(text: string): DayParts['week'] {
  if (THIS_WEEK.test(text)) return 'this';
  if (NEXT_WEEK.test(text)) return 'next';
  return LAST_WEEK.test(text) ? 'last' : undefined;
}

function weekAround(sentence: Sentence, { sentences }: Page): DayParts['week'] {
  const heading = sentences
    .slice(Math.max(0, sentence.index - HEADING_REACH), sentence.index)
    .findLast(
      ({ text, line }) => weekNamedIn(text) && (line === sentence.line || !/[.!?]$/.test(text)),
    );
  return weekNamedIn(sentence.text) ?? weekNamedIn(heading?.text ?? '');
}

/** "Friday the 14th" is the next 14th that is a Friday, if one is near. */
function nextDayOfMonth(day: number, { weekday }: DayParts, from: Day): Day | undefined {
  const next = nextOccurrence({ day }, from);
  let candidate = next;
  for (let tries = 0; weekday && candidate && tries < MONTHS_TO_TRY; tries += 1) {
    if (weekdayOf(candidate) === weekday) return candidate;
    candidate = nextOccurrence({ day }, addDays(candidate, 1));
  }
  return next;
}

function dayOf(written: DayParts, sentence: Sentence, from: Day, page: Page): Day | undefined {
  const { year, month, day, weekday, countFrom } = written;
  if (countFrom) return countFrom(from);
  if (year && month && day) return dayFrom(year, month, day);
  if (month && day) return nextOccurrence({ month, day }, page.today);
  if (day) return nextDayOfMonth(day, written, from);
  if (!weekday) return undefined;
  if (written.weekOf) {
    // The week may be under way.
    const start = dayOf(written.weekOf, sentence, from, {
      ...page,
      today: addDays(page.today, -6),
    });
    return start && firstOfWeekdays([weekday], start);
  }
  if (written.every) return firstOfWeekdays([weekday], addDays(page.today, 1));

  const week = written.week ?? weekAround(sentence, page);
  if (week === 'next') return weekdayInWeekOf(addDays(from, 7), weekday);
  if (week === 'last') return firstOfWeekdays([weekday], addDays(from, -7));
  return firstOfWeekdays([weekday], week ? from : addDays(from, 1));
}

function basisOf({ year, day, countFrom, weekOf }: DayParts): FoundDate['basis'] {
  if (countFrom) return 'relative';
  if (weekOf) return basisOf(weekOf);
  if (!day) return 'weekday';
  return year ? 'fullDate' : 'dayAndMonth';
}

/** Puts a written day on the calendar. With no year it is the next occurrence, today included. */
export function resolveDay(
  written: WrittenDay,
  sentence: Sentence,
  writtenOn: Day | null,
  page: Page,
): FoundDate | undefined {
  const date = dayOf(written, sentence, writtenOn ?? page.today, page);
  if (!date) return undefined;
  const { start, end, weekday, every } = written;
  return {
    start,
    end,
    date,
    endDate: null,
    startTime: null,
    endTime: null,
    repeat: every && weekday ? { every, weekdays: [weekday], until: null } : null,
    basis: basisOf(written),
    wrongWeekday: weekday && weekday !== weekdayOf(date) ? weekday : null,
    writtenOn,
    role: 'event',
    sentence,
    clause: sentence,
    passage: sentence,
  };
}

/** For a date with no year: the same day last time round, if that was at most `days` ago. */
export function passedWithin(days: number, found: FoundDate, today: Day): Day | undefined {
  const passed = found.basis === 'dayAndMonth' ? sameDayAYearBefore(found.date) : undefined;
  return passed && passed < today && daysBetween(passed, today) <= days ? passed : undefined;
}

/** For a date with no year: the day that its writer meant, if that has passed since they wrote. */
export function passedSinceWriting(found: FoundDate, today: Day): Day | undefined {
  return passedWithin(daysBetween(found.writtenOn ?? today, today), found, today);
}
