import type { Day } from './days';
import type { Reach } from './event-edits';
import type { CalendarEvent } from './events';
import { repeatOf } from './series';

export function isDetachedFrom(series: CalendarEvent, event: CalendarEvent): boolean {
  return event.detachedFrom?.seriesId === series.id;
}

function reaches({ scope, occurrenceDate }: Reach, date: Day): boolean {
  return scope === 'all' || (scope === 'following' && date >= occurrenceDate);
}

function endsBefore(event: CalendarEvent, date: Day): boolean {
  const lastStart = event.rrule ? repeatOf(event.rrule).until : event.date;
  return lastStart !== null && lastStart < date;
}

/**
 * What is left of a series' detached events once an edit or a deletion has put `successors` in its
 * place. Each follows the date that it had: into the part that was split off, or out of the calendar.
 */
export function detachedAfter(
  series: CalendarEvent,
  reach: Reach,
  successors: readonly CalendarEvent[],
  detached: readonly CalendarEvent[],
): CalendarEvent[] {
  const lastPart = successors.at(-1);
  return detached.flatMap((event) => {
    const date = event.detachedFrom?.date;
    if (!series.rrule || !date || !reaches(reach, date)) return [event];
    if (!lastPart || endsBefore(lastPart, date)) return [];
    if (lastPart.id === series.id) return [event];
    return [
      { ...event, detachedFrom: { seriesId: lastPart.id, date }, version: event.version + 1 },
    ];
  });
}
