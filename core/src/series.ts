import ICAL from 'ical.js';

import {
  addDays,
  addMonths,
  type Day,
  daysBetween,
  type Weekday,
  weekdayOf,
  WEEKDAYS,
} from './days';
import { type DayRange, daySchema } from './fields';

/** The repeats that Pencilled offers, in the family's words. */
export interface Repeat {
  readonly every: 'week' | 'otherWeek' | 'year';
  /** Empty for a yearly series. */
  readonly weekdays: readonly Weekday[];
  /** The last day that may hold an occurrence. */
  readonly until: Day | null;
}

const FREQUENCIES = {
  week: 'FREQ=WEEKLY',
  otherWeek: 'FREQ=WEEKLY;INTERVAL=2',
  year: 'FREQ=YEARLY',
};
const FORTNIGHT = 14;

export function toRrule({ every, weekdays, until }: Repeat): string {
  const parts = [FREQUENCIES[every]];
  const days = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  if (every !== 'year' && days.length > 0) parts.push(`BYDAY=${days.join(',')}`);
  if (until) parts.push(`UNTIL=${until.replaceAll('-', '')}`);
  return parts.join(';');
}

export function repeatOf(rrule: string): Repeat {
  const until = /UNTIL=(\d{4})(\d\d)(\d\d)/.exec(rrule)?.slice(1).join('-') ?? null;
  if (rrule.startsWith(FREQUENCIES.year)) return { every: 'year', weekdays: [], until };

  const named = /BYDAY=([A-Z,]+)/.exec(rrule)?.[1] ?? '';
  return {
    every: rrule.startsWith(FREQUENCIES.otherWeek) ? 'otherWeek' : 'week',
    weekdays: WEEKDAYS.filter((weekday) => named.includes(weekday)),
    until,
  };
}

/** Whether `toRrule` could have written it. No other rule is stored. */
export function isOurRrule(rrule: string): boolean {
  const repeat = repeatOf(rrule);
  return toRrule(repeat) === rrule && daySchema.nullable().safeParse(repeat.until).success;
}

/** Holds at most one entry for each interval, set of weekdays and starting weekday. */
const fortnightPatterns = new Map<string, number[]>();

/**
 * How many days after `start`, itself an occurrence, a weekly rule falls in its first fortnight.
 * Every later fortnight is the same, so an old series is never walked from its beginning.
 */
function fortnightPattern(repeat: Repeat, start: Day): number[] {
  const rrule = toRrule({ ...repeat, until: null });
  const key = rrule + weekdayOf(start);
  const known = fortnightPatterns.get(key);
  if (known) return known;

  const firstFortnight = toRrule({ ...repeat, until: addDays(start, FORTNIGHT - 1) });
  const iterator = ICAL.Recur.fromString(firstFortnight).iterator(ICAL.Time.fromDateString(start));
  const pattern: number[] = [];
  for (let next = iterator.next(); next; next = iterator.next()) {
    pattern.push(daysBetween(start, next.toString()));
  }
  fortnightPatterns.set(key, pattern);
  return pattern;
}

export function firstOfWeekdays(weekdays: readonly Weekday[], from: Day): Day {
  const place = WEEKDAYS.indexOf(weekdayOf(from));
  const waits = weekdays.map((weekday) => (WEEKDAYS.indexOf(weekday) - place + 7) % 7);
  return addDays(from, Math.min(...waits));
}

function weeklyDays(repeat: Repeat, firstDay: Day, { from, to }: DayRange): Day[] {
  if (repeat.weekdays.length === 0) return [];
  const start = firstOfWeekdays(repeat.weekdays, firstDay);
  const pattern = fortnightPattern(repeat, start);
  const first = Math.max(0, daysBetween(start, from));
  const last = daysBetween(start, to);

  const offsets: number[] = [];
  for (let passed = first - (first % FORTNIGHT); passed <= last; passed += FORTNIGHT) {
    offsets.push(...pattern.map((offset) => passed + offset));
  }
  return offsets
    .filter((offset) => first <= offset && offset <= last)
    .map((offset) => addDays(start, offset));
}

/** A birthday on 29 February is kept on the 28th in other years. */
function yearlyDays(firstDay: Day, { from, to }: DayRange): Day[] {
  const yearsUntil = (day: Day): number => parseInt(day) - parseInt(firstDay);
  const days: Day[] = [];
  for (let years = Math.max(0, yearsUntil(from)); years <= yearsUntil(to); years += 1) {
    days.push(addMonths(firstDay, years * 12));
  }
  return days.filter((day) => from <= day && day <= to);
}

/** The days within a range on which a rule falls, for a series that starts on `firstDay`. */
export function seriesDays(rrule: string, firstDay: Day, range: DayRange): Day[] {
  const repeat = repeatOf(rrule);
  const { from } = range;
  const to = repeat.until && repeat.until < range.to ? repeat.until : range.to;
  if (to < from) return [];

  return repeat.every === 'year'
    ? yearlyDays(firstDay, { from, to })
    : weeklyDays(repeat, firstDay, { from, to });
}
