import { type Day, mondayOf, sundayOf } from '@pencilled/core/days';
import type { CalendarEvent, EventFields } from '@pencilled/core/events';
import { firstYearOf, lastDayOf, startDaysIn, startsOn } from '@pencilled/core/occurrences';
import type { Flag } from '@pencilled/core/remarks';
import { repeatOf, toRrule } from '@pencilled/core/series';

import { cancellationOf } from './cancellations';
import type { Checked } from './new-records';

/** The week in which the old series ends is a better end than a guess. */
export function endingWith(old: CalendarEvent, series: EventFields): EventFields | undefined {
  const oldEnd = lastDayOf(old);
  if (!oldEnd || !series.rrule) return undefined;
  const repeat = repeatOf(series.rrule);
  const endless = { ...series, rrule: toRrule({ ...repeat, until: null }) };
  const until = startDaysIn(endless, { from: series.date, to: sundayOf(oldEnd) }).at(-1);
  return until ? { ...series, rrule: toRrule({ ...repeat, until }) } : undefined;
}

/** The lessons of `old` in the new series' weeks, from a day on. */
export function lessonsDuring(series: EventFields, old: CalendarEvent, from: Day): Day[] {
  const weeks = { from: mondayOf(series.date), to: sundayOf(firstYearOf(series).to) };
  return startDaysIn(old, weeks).filter((day) => day >= from);
}

/** The lessons that one series gives up. */
export interface Handover {
  readonly old: CalendarEvent;
  readonly dates: Day[];
}

/** A card moves only one date, so a series changes by two cards: its lessons go, and others come. */
export function handOver(
  handovers: readonly Handover[],
  series: EventFields,
  flags: Flag[],
): Checked[] {
  const given = handovers.flatMap(({ dates }) => dates);
  const daysOff = handovers
    .flatMap(({ old }) => old.skippedDates)
    .filter((day) => startsOn(series, day) && !given.includes(day));
  const event = { ...series, skippedDates: [...new Set([...series.skippedDates, ...daysOff])] };
  return [
    ...handovers.map(({ old, dates }) => ({
      change: { ...cancellationOf(old, dates), isReplaced: true },
      flags,
    })),
    { change: { kind: 'addEvent', event }, flags },
  ];
}
