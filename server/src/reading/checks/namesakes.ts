import type { CalendarEvent, EventFields } from '@pencilled/core/events';
import { mayBeForSameChild, nameOf } from '@pencilled/core/same-event';

/** Every card of a letter looks through the same events, so their names are worked out once. */
const knownNames = new WeakMap<readonly CalendarEvent[], string[]>();

/**
 * The events that bear its name and may be the same child's, whatever their days and times. With no
 * day to go by, a like name is not enough: "Swimming squad" is not "Swimming".
 */
export function findNamesakes(
  wanted: EventFields,
  events: readonly CalendarEvent[],
): CalendarEvent[] {
  const names = knownNames.get(events) ?? events.map(nameOf);
  knownNames.set(events, names);
  const name = nameOf(wanted);
  return events.filter((event, index) => names[index] === name && mayBeForSameChild(event, wanted));
}
