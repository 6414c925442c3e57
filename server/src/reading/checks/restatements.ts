import { type CalendarEvent, type EventFields, haveSameFields } from '@pencilled/core/events';
import { fieldsOfOccurrence, occurrenceOn, startsOn } from '@pencilled/core/occurrences';
import type { Card } from '@pencilled/core/proposals';

import type { Scan } from '../dates/find-dates';
import { ADDED } from '../dates/wording';
import type { Letter } from '../letter';
import { fold } from '../text/patterns';
import { withDoubt } from './days';
import { stillStates } from './evidence';
import { movedTimes } from './moves';
import { findNamesakes } from './namesakes';
import { withValidEnd } from './new-records';

/** "Swimming 16–19 February" is a course of its own, not one lesson grown longer. */
function fallsOn(event: EventFields, known: CalendarEvent): boolean {
  if (known.rrule && event.endDate) return false;
  return startsOn(known, event.date);
}

/** Letters word one place in many ways, so a known place stays. */
function updated(before: EventFields, event: EventFields): EventFields {
  return withValidEnd({
    ...before,
    ...(event.startTime !== before.startTime && movedTimes(before, event)),
    endDate: event.endDate ?? before.endDate,
    place: before.place || event.place,
  });
}

/**
 * A reminder that gives an all-day event a place, or a span another last day, changes it. A new
 * hour may as well be a second event's or the time to collect, so it is flagged.
 */
export function checkRestatement(card: Card, letter: Letter, scan: Scan): Card {
  const { change, remarks } = card;
  if (change.kind !== 'addEvent' || change.event.rrule) return card;
  if (remarks.concerns === 'otherClasses' || ADDED.test(fold(card.sourcePhrase))) return card;
  const namesakes = findNamesakes(change.event, letter.events);
  const [known, another] = namesakes.filter((event) => fallsOn(change.event, event));
  if (!known || another) return card;

  const before = fieldsOfOccurrence(occurrenceOn(known, change.event.date));
  const event = updated(before, change.event);
  const isTimedAlike =
    before.startTime && haveSameFields(before, { ...event, place: before.place });
  if (isTimedAlike || haveSameFields(before, event)) return card;
  const isRetimed = before.startTime !== event.startTime;
  const keepsOldTime = before.startTime && stillStates(scan.dates, before.date, before.startTime);
  if (isRetimed && keepsOldTime) return card;

  const move: Card = { ...card, change: { kind: 'moveEvent', eventId: known.id, before, event } };
  if (!isRetimed) return move;
  const flags = withDoubt(remarks.flags, event.date, 'secondEvent');
  return { ...move, remarks: { ...remarks, flags } };
}
