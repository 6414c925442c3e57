import { isDeepStrictEqual } from 'node:util';

import type { Day } from '@pencilled/core/days';
import type { CalendarEvent } from '@pencilled/core/events';
import { firstYearOf, lastDayOf, startDaysIn, startsOn } from '@pencilled/core/occurrences';

/** Two series that meet on one day are two lessons, such as a morning's and an evening's. */
function isOtherPart(series: CalendarEvent, event: CalendarEvent): boolean {
  if (event === series || !event.rrule || event.title !== series.title) return false;
  if (!isDeepStrictEqual(event.childIds, series.childIds)) return false;
  const later = event.date > series.date ? event : series;
  return !startDaysIn(event, firstYearOf(later)).some((day) => startsOn(series, day));
}

/** An event, then the other parts of its series. No link is stored, so they are known by looks. */
export function partsOfSeries(
  known: CalendarEvent,
  events: readonly CalendarEvent[],
): CalendarEvent[] {
  return known.rrule ? [known, ...events.filter((event) => isOtherPart(known, event))] : [known];
}

/** The part with a lesson on that day, else the one that is running then. */
export function partHolding(
  day: Day,
  known: CalendarEvent,
  events: readonly CalendarEvent[],
): CalendarEvent {
  const parts = partsOfSeries(known, events);
  const isRunning = (part: CalendarEvent): boolean =>
    part.date <= day && day <= (lastDayOf(part) ?? day);
  return parts.find((part) => startsOn(part, day)) ?? parts.find(isRunning) ?? known;
}
