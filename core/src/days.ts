import { TZDate, tzOffset } from '@date-fns/tz';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** A day on the wall calendar, as `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;
/** A time on the wall clock, as `HH:MM`. */
export type Time = string;

export interface WallClock {
  readonly day: Day;
  readonly time: Time;
}

export const WEEKDAYS = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * millisecondsInDay).toISOString().slice(0, 10);
}

export function addMonths(day: Day, count: number): Day {
  return formatISO(addMonthsToDate(parseISO(day), count), { representation: 'date' });
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** Both ends are included. */
export function eachDay(from: Day, to: Day): Day[] {
  return Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}

function daysSinceMonday(day: Day): number {
  return (new Date(day).getUTCDay() + 6) % 7;
}

export function weekdayOf(day: Day): Weekday {
  const weekday = WEEKDAYS[daysSinceMonday(day)];
  if (!weekday) throw new RangeError('Not a day');
  return weekday;
}

export function mondayOf(day: Day): Day {
  return addDays(day, -daysSinceMonday(day));
}

export function hasReachedAge(birthDate: Day, years: number, today: Day): boolean {
  return addMonths(birthDate, years * 12) <= today;
}

/** What a clock in the zone shows at an instant. */
export function wallClockAt(instant: Date, timeZone: string): WallClock {
  const offset = tzOffset(timeZone, instant) * millisecondsInMinute;
  const shown = new Date(instant.getTime() + offset).toISOString();
  return { day: shown.slice(0, 10), time: shown.slice(11, 16) };
}

/** The instant at which a clock in the zone shows a day and a time. */
export function instantOf({ day, time }: WallClock, timeZone: string): Date {
  const shown = new Date(`${day}T${time}Z`);
  const zoned = new TZDate(
    shown.getUTCFullYear(),
    shown.getUTCMonth(),
    shown.getUTCDate(),
    shown.getUTCHours(),
    shown.getUTCMinutes(),
    timeZone,
  );
  return new Date(zoned.getTime());
}

export function sundayOf(day: Day): Day {
  return addDays(mondayOf(day), 6);
}
