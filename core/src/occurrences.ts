import { addDays, type Day, daysBetween } from './days';
import { type CalendarEvent, type EventFields, fieldsOf } from './events';
import type { DayRange } from './fields';
import { repeatOf, seriesDays } from './series';

/** One appearance of an event on the calendar. */
export interface Occurrence {
  readonly event: CalendarEvent;
  readonly date: Day;
  /** The same as `date`, unless the event spans several days. */
  readonly lastDate: Day;
}

export type EventDates = Pick<EventFields, 'date' | 'endDate' | 'rrule' | 'skippedDates'>;

/** No series leaves more days than this between two occurrences. */
const LONGEST_GAP = 366;

export function extraDaysOf(event: Pick<EventFields, 'date' | 'endDate'>): number {
  return event.endDate ? daysBetween(event.date, event.endDate) : 0;
}

/** A quick test that rules out most of a large calendar. It is exact for all but a series. */
export function mayTouch(event: EventDates, range: DayRange): boolean {
  if (event.date > range.to) return false;
  return Boolean(event.rrule) || (event.endDate ?? event.date) >= range.from;
}

/** The first day of each of an event's occurrences that touches the range. */
export function startDaysIn(event: EventDates, range: DayRange): Day[] {
  if (!mayTouch(event, range)) return [];
  if (!event.rrule) return [event.date];

  const from = event.endDate ? addDays(range.from, -extraDaysOf(event)) : range.from;
  const days = seriesDays(event.rrule, event.date, { from, to: range.to });
  return days.filter((day) => !event.skippedDates.includes(day));
}

export function startsOn(event: EventDates, day: Day): boolean {
  return startDaysIn(event, { from: day, to: day }).includes(day);
}

/** Whether an occurrence would start on the day if no date were skipped. */
export function ruleFallsOn(event: EventDates, day: Day): boolean {
  return startsOn({ ...event, skippedDates: [] }, day);
}

/** The first day of the first occurrence that has not ended before `from`. */
export function nextStartDay(event: EventDates, from: Day): Day | undefined {
  const lastObstacle = [event.date, ...event.skippedDates].reduce(
    (latest, day) => (day > latest ? day : latest),
    from,
  );
  return startDaysIn(event, { from, to: addDays(lastObstacle, LONGEST_GAP) })[0];
}

/** The last day that an occurrence may touch, or null for an endless series. */
export function lastDayOf(event: EventDates): Day | null {
  const lastStart = event.rrule ? repeatOf(event.rrule).until : event.date;
  return lastStart && addDays(lastStart, extraDaysOf(event));
}

/** From an event's first day to its last, but no further than a year. */
export function firstYearOf(event: EventDates): DayRange {
  const yearOn = addDays(event.date, LONGEST_GAP);
  const lastDay = lastDayOf(event);
  return { from: event.date, to: lastDay && lastDay < yearOn ? lastDay : yearOn };
}

export function occurrenceOn(event: CalendarEvent, date: Day): Occurrence {
  return { event, date, lastDate: event.endDate ? addDays(date, extraDaysOf(event)) : date };
}

/** The occurrence that starts on a day, else the next one, else the last that there was. */
export function occurrenceNear(event: CalendarEvent, day: Day): Occurrence {
  if (!event.rrule) return occurrenceOn(event, event.date);
  if (startsOn(event, day)) return occurrenceOn(event, day);
  const date = nextStartDay(event, day) ?? startDaysIn(event, { from: event.date, to: day }).at(-1);
  return occurrenceOn(event, date ?? event.date);
}

/** What a link to an event on a day opens: nothing, if that day was taken out of its series. */
export function findOccurrence(event: CalendarEvent, day: Day): Occurrence | undefined {
  const isPastTheEnd = day > (lastDayOf(event) ?? day);
  if (event.rrule && (isPastTheEnd || event.skippedDates.includes(day))) return undefined;
  return occurrenceNear(event, day);
}

/** An occurrence, written as an event of its own. */
export function fieldsOfOccurrence({ event, date, lastDate }: Occurrence): EventFields {
  const endDate = event.endDate && lastDate;
  return { ...fieldsOf(event), date, endDate, rrule: null, skippedDates: [] };
}

export function touchesDay({ date, lastDate }: Occurrence, day: Day): boolean {
  return date <= day && day <= lastDate;
}

export function byStart(first: Occurrence, second: Occurrence): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  const firstTime = first.event.startTime ?? '';
  const secondTime = second.event.startTime ?? '';
  if (firstTime === secondTime) return 0;
  return firstTime < secondTime ? -1 : 1;
}

/** Every occurrence that touches the range, in order, with a day's all-day ones first. */
export function occurrencesIn(events: readonly CalendarEvent[], range: DayRange): Occurrence[] {
  return events
    .filter((event) => mayTouch(event, range))
    .flatMap((event) => startDaysIn(event, range).map((date) => occurrenceOn(event, date)))
    .sort(byStart);
}
