import { addDays, type Day, mondayOf, type Weekday, WEEKDAYS } from '@pencilled/core/days';

const FIRST_YEAR = 1900;
const LAST_YEAR = 2199;
/** Enough to reach the next 29 February, or the next month with a 31st. */
const TRIES = 9;

interface DayAndMonth {
  readonly month?: number;
  readonly day: number;
}

/** Undefined for a day that no calendar has, such as 31 April. */
export function dayFrom(year: number, month: number, day: number): Day | undefined {
  if (year < FIRST_YEAR || year > LAST_YEAR) return undefined;
  const date = new Date(Date.UTC(year, month - 1, day));
  if (date.getUTCMonth() !== month - 1) return undefined;
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

export function partsOf(day: Day): { year: number; month: number; day: number } {
  return { year: parseInt(day), month: Number(day.slice(5, 7)), day: Number(day.slice(8)) };
}

/** The first such day on or after `from`. With no month, any month will do. */
export function nextOccurrence({ month, day }: DayAndMonth, from: Day): Day | undefined {
  const start = partsOf(from);
  for (let step = 0; step < TRIES; step += 1) {
    const monthsOn = start.month - 1 + step;
    const candidate = month
      ? dayFrom(start.year + step, month, day)
      : dayFrom(start.year + Math.floor(monthsOn / 12), (monthsOn % 12) + 1, day);
    if (candidate && candidate >= from) return candidate;
  }
  return undefined;
}

export function weekdayInWeekOf(day: Day, weekday: Weekday): Day {
  return addDays(mondayOf(day), WEEKDAYS.indexOf(weekday));
}

export function sameDayAYearBefore(day: Day): Day | undefined {
  const parts = partsOf(day);
  return dayFrom(parts.year - 1, parts.month, parts.day);
}
