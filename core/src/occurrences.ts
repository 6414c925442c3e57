import { addDays, type Day, daysBetween } from './days';
import type { CalendarEvent, EventFields } from './events';
import type { DayRange } from './fields';
import { seriesDays } from './series';

/** One appearance of an event on the calendar. */
export interface Occurrence {
  readonly event: CalendarEvent;
  readonly date: Day;
  /** The same as `date`, unless the event spans several days. */
  readonly lastDate: Day;
}

type Dates = Pick<EventFields, 'date' | 'endDate' | 'rrule' | 'skippedDates'>;

function extraDaysOf(event: Dates): number {
  return event.endDate ? daysBetween(event.date, event.endDate) : 0;
}

/** The first day of each of an event's occurrences that touches the range. */
export function startDaysIn(event: Dates, range: DayRange): Day[] {
  if (event.date > range.to) return [];
  if (!event.rrule) return (event.endDate ?? event.date) >= range.from ? [event.date] : [];

  const from = addDays(range.from, -extraDaysOf(event));
  const days = seriesDays(event.rrule, event.date, { from, to: range.to });
  return days.filter((day) => !event.skippedDates.includes(day));
}

export function occurrenceOn(event: CalendarEvent, date: Day): Occurrence {
  return { event, date, lastDate: event.endDate ? addDays(date, extraDaysOf(event)) : date };
}

function byStart(first: Occurrence, second: Occurrence): number {
  const firstStart = first.date + (first.event.startTime ?? '');
  const secondStart = second.date + (second.event.startTime ?? '');
  if (firstStart === secondStart) return 0;
  return firstStart < secondStart ? -1 : 1;
}

/** Every occurrence that touches the range, in order, with a day's all-day ones first. */
export function occurrencesIn(events: readonly CalendarEvent[], range: DayRange): Occurrence[] {
  return events
    .flatMap((event) => startDaysIn(event, range).map((date) => occurrenceOn(event, date)))
    .sort(byStart);
}
