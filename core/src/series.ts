import ICAL from 'ical.js';

import { addDays, type Day, daysBetween, type Weekday, WEEKDAYS } from './days';
import type { DayRange } from './fields';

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
  const rule = ICAL.Recur.fromString(rrule);
  const until = rule.until ? rule.until.toString().slice(0, 10) : null;
  if (rule.freq === 'YEARLY') return { every: 'year', weekdays: [], until };

  const weekdays = WEEKDAYS.filter((weekday) => rule.getComponent('BYDAY').includes(weekday));
  return { every: rule.interval === 2 ? 'otherWeek' : 'week', weekdays, until };
}

/** Weekly rules repeat every fortnight, so an old series need not be walked from its start. */
function startNear(firstDay: Day, from: Day): Day {
  const fortnights = Math.floor(daysBetween(firstDay, from) / FORTNIGHT);
  return addDays(firstDay, Math.max(0, fortnights) * FORTNIGHT);
}

/** The days within a range on which a rule falls, for a series that starts on `firstDay`. */
export function seriesDays(rrule: string, firstDay: Day, range: DayRange): Day[] {
  const rule = ICAL.Recur.fromString(rrule);
  const start = rule.freq === 'WEEKLY' ? startNear(firstDay, range.from) : firstDay;
  const iterator = rule.iterator(ICAL.Time.fromDateString(start));

  const days: Day[] = [];
  for (let next = iterator.next(); next; next = iterator.next()) {
    const day = next.toString();
    if (day > range.to) break;
    if (day >= range.from) days.push(day);
  }
  return days;
}
