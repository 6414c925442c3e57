import type { Day } from './days';
import { applyCancellation, type Reach } from './event-edits';
import type { CalendarEvent } from './events';
import { ruleFallsOn, startsOn } from './occurrences';
import { repeatOf } from './series';

export function isDetachedFrom(series: CalendarEvent, event: CalendarEvent): boolean {
  return event.detachedFrom?.seriesId === series.id;
}

/** The event that one date of a series lives on as. */
export function findDetached(
  seriesId: string,
  date: Day,
  events: readonly CalendarEvent[],
): CalendarEvent | undefined {
  return events.find(({ detachedFrom: link }) => link?.seriesId === seriesId && link.date === date);
}

function reaches({ scope, occurrenceDate }: Reach, date: Day): boolean {
  return scope === 'all' || (scope === 'following' && date >= occurrenceDate);
}

/** A series that no longer repeats is itself the one occurrence of its date. */
function hasNoPlaceFor(event: CalendarEvent, date: Day): boolean {
  if (!event.rrule) return event.date <= date;
  const { until } = repeatOf(event.rrule);
  return until !== null && until < date;
}

/** A moved lesson stands for its new day once an edit has moved the series there too. */
function relink(
  lesson: CalendarEvent,
  oldDate: Day,
  series: CalendarEvent,
  edited: CalendarEvent,
): CalendarEvent {
  const hasArrived = startsOn(edited, lesson.date) && !startsOn(series, lesson.date);
  const date = hasArrived && !ruleFallsOn(edited, oldDate) ? lesson.date : oldDate;
  if (edited.id === series.id && date === oldDate) return lesson;
  return { ...lesson, detachedFrom: { seriesId: edited.id, date }, version: lesson.version + 1 };
}

function skipDatesOf(detached: readonly CalendarEvent[], part: CalendarEvent): CalendarEvent[] {
  if (!part.rrule) return [part];
  const dates = detached.flatMap(({ detachedFrom: link }) =>
    link?.seriesId === part.id ? link.date : [],
  );
  return applyCancellation(part, dates);
}

/**
 * What stands in the place of a series and its detached events after an edit or a deletion that
 * leaves `successors`. Each detached event follows the date that it had: into the part that was split
 * off, or out of the calendar.
 */
export function withDetached(
  series: CalendarEvent,
  reach: Reach,
  successors: readonly CalendarEvent[],
  detached: readonly CalendarEvent[],
): CalendarEvent[] {
  const lastPart = successors.at(-1);
  const kept = detached.flatMap((event) => {
    const date = event.detachedFrom?.date;
    if (!series.rrule || !date || !reaches(reach, date)) return event;
    if (!lastPart || hasNoPlaceFor(lastPart, date)) return [];
    return relink(event, date, series, lastPart);
  });
  return [...successors.flatMap((part) => skipDatesOf(kept, part)), ...kept];
}

/**
 * The same after a card's cancellation, or undefined if it finds nothing to cancel. One of its lessons
 * that has since been edited alone goes too, unless it was moved off those dates.
 */
export function cancelWithDetached(
  series: CalendarEvent,
  dates: readonly Day[],
  detached: readonly CalendarEvent[],
): CalendarEvent[] | undefined {
  const named = [series, ...dates.flatMap((date) => findDetached(series.id, date, detached) ?? [])];
  if (!named.some((event) => dates.some((date) => startsOn(event, date)))) return undefined;
  return [series, ...detached].flatMap((event) =>
    named.includes(event) ? applyCancellation(event, dates) : event,
  );
}
