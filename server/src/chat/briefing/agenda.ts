import { addDays, addMonths, type Day } from '@pencilled/core/days';
import type { CalendarEvent } from '@pencilled/core/events';
import type { DayRange } from '@pencilled/core/fields';
import { type Occurrence, occurrenceOn, occurrencesIn } from '@pencilled/core/occurrences';

import type { Viewer } from '../../access';
import { listEvents } from '../../calendar/read-events';
import type { Context } from '../../context';
import { namedIn, type Topic } from './relevance';

const MONTHS_BACK = 3;
const MONTHS_AHEAD = 60;
const NEAR_DAYS = 14;
const MAX_IN_A_RANGE = 60;
const MAX_NAMED_EVENTS = 15;
const NEXT_OF_A_SERIES = 3;
const MAX_LATER_EVENTS = 40;

/** The part of the calendar that a model is given. */
export interface Agenda {
  readonly occurrences: Occurrence[];
  /** Whether every event of those days is there. */
  readonly covers: (days: DayRange) => boolean;
}

/** Of a series, the one just past and the next few. */
function nearestOccurrences(event: CalendarEvent, today: Day): Occurrence[] {
  if (!event.rrule) return [occurrenceOn(event, event.date)];
  const from = event.date > today ? event.date : today;
  const past = occurrencesIn([event], { from: addDays(today, -NEAR_DAYS), to: addDays(today, -1) });
  const coming = occurrencesIn([event], { from, to: addMonths(from, 12) });
  return [...past.slice(-1), ...coming.slice(0, NEXT_OF_A_SERIES)];
}

/** Coming events stand before past ones, so that a common title does not crowd them out. */
function namedOccurrences(events: CalendarEvent[], topic: Topic, today: Day): Occurrence[] {
  const isPast = (event: CalendarEvent): boolean => !event.rrule && event.date < today;
  const inOrder = [...events.filter((event) => !isPast(event)), ...events.filter(isPast).reverse()];
  return namedIn(topic, inOrder, ({ title, place }) => `${title} ${place}`)
    .slice(0, MAX_NAMED_EVENTS)
    .flatMap((event) => nearestOccurrences(event, today));
}

/** A range of any length is expanded for a year at most, which bounds the work. */
function firstYearOf({ from, to }: DayRange): DayRange {
  const yearLater = addMonths(from, 12);
  return { from, to: to < yearLater ? to : yearLater };
}

/**
 * The days asked about, the events named, and the next two weeks. Some later single events come
 * too, since a question may name one in other words or in the other language.
 */
export async function loadAgenda(
  context: Context,
  viewer: Viewer,
  topic: Topic,
  askedDays: readonly DayRange[],
): Promise<Agenda> {
  const { today } = viewer;
  const near = { from: today, to: addDays(today, NEAR_DAYS) };
  const usual = { from: addMonths(today, -MONTHS_BACK), to: addMonths(today, MONTHS_AHEAD) };
  const ends = [usual, ...askedDays].flatMap(({ from, to }) => [from, to]).sort();
  const events = await listEvents(context, viewer, {
    from: ends.at(0) ?? today,
    to: ends.at(-1) ?? today,
  });

  const ranges = [...askedDays, near]
    .map(firstYearOf)
    .map((days) => ({ days, found: occurrencesIn(events, days) }));
  const whole = ranges.filter(({ found }) => found.length <= MAX_IN_A_RANGE);
  const later = events.filter(({ rrule, date }) => !rrule && date > near.to);
  return {
    occurrences: [
      ...ranges.flatMap(({ found }) => found.slice(0, MAX_IN_A_RANGE)),
      ...namedOccurrences(events, topic, today),
      ...later.slice(0, MAX_LATER_EVENTS).map((event) => occurrenceOn(event, event.date)),
    ],
    covers: ({ from, to }) => whole.some(({ days }) => days.from <= from && to <= days.to),
  };
}
