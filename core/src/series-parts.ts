import type { Day } from './days';
import { type CalendarEvent, changedFields } from './events';
import { firstYearOf, lastDayOf, startDaysIn, startsOn } from './occurrences';

/** Parts follow one another. Two series that run side by side are two lessons. */
function isOtherPart(series: CalendarEvent, event: CalendarEvent): boolean {
  if (event === series || !event.rrule || event.title !== series.title) return false;
  if (changedFields(event, series).includes('childIds')) return false;
  const [earlier, later] = event.date > series.date ? [series, event] : [event, series];
  return startDaysIn(earlier, firstYearOf(later)).length === 0;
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
