import type { Day } from '@pencilled/core/days';
import type { CalendarEvent, EventFields } from '@pencilled/core/events';
import { isSameEvent } from '@pencilled/core/same-event';

type EventsByDay = Map<Day, CalendarEvent[]>;

/** A series may fall on any day. */
const ANY_DAY = '';

/** A hundred cards look through thousands of events, so each list is sorted into days once. */
const sortedLists = new WeakMap<readonly CalendarEvent[], EventsByDay>();

function sortIntoDays(events: readonly CalendarEvent[]): EventsByDay {
  const byDay: EventsByDay = new Map();
  for (const event of events) {
    const day = event.rrule ? ANY_DAY : event.date;
    const ofDay = byDay.get(day) ?? [];
    ofDay.push(event);
    byDay.set(day, ofDay);
  }
  return byDay;
}

/** The event that adding `proposed` would double. */
export function findTwin(
  events: readonly CalendarEvent[],
  proposed: EventFields,
): CalendarEvent | undefined {
  const byDay = sortedLists.get(events) ?? sortIntoDays(events);
  sortedLists.set(events, byDay);
  const isTwin = (known: CalendarEvent): boolean => isSameEvent(known, proposed);
  return byDay.get(proposed.date)?.find(isTwin) ?? byDay.get(ANY_DAY)?.find(isTwin);
}
