import { type CalendarEvent, type EventFields, haveSameFields } from '@pencilled/core/events';
import { fieldsOfOccurrence, occurrenceOn, startsOn } from '@pencilled/core/occurrences';
import type { Card } from '@pencilled/core/proposals';
import type { Flag } from '@pencilled/core/remarks';
import { areNamesakes, keyWordsOf } from '@pencilled/core/same-event';

import type { Scan } from '../dates/find-dates';
import { ADDED } from '../dates/wording';
import type { Letter } from '../letter';
import { fold } from '../text/patterns';
import { movedTimes } from './changes';
import { stillStates } from './evidence';
import { withValidEnd } from './new-records';

/** "The trip" restates "Museum trip", but "Sports day picnic" is more than "Sports day". */
function restates(event: EventFields, known: CalendarEvent): boolean {
  if (!startsOn(known, event.date) || !areNamesakes(known, event)) return false;
  const knownWords = keyWordsOf(`${known.title} ${known.place}`);
  return keyWordsOf(event.title).every((word) => knownWords.includes(word));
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
 * A reminder that gives an all-day event a time or a place, or a span another last day, changes it.
 * Another hour may also mean a second event, so it is flagged.
 */
export function checkRestatement(card: Card, letter: Letter, scan: Scan): Card {
  const { change, remarks } = card;
  if (change.kind !== 'addEvent' || change.event.rrule) return card;
  if (remarks.concerns === 'otherClasses') return card;
  const [known, another] = letter.events.filter((event) => restates(change.event, event));
  if (!known || another) return card;

  const before = fieldsOfOccurrence(occurrenceOn(known, change.event.date));
  const event = updated(before, change.event);
  const isTimedAlike =
    before.startTime && haveSameFields(before, { ...event, place: before.place });
  if (isTimedAlike || haveSameFields(before, event)) return card;
  const move: Card = { ...card, change: { kind: 'moveEvent', eventId: known.id, before, event } };
  if (!before.startTime || before.startTime === event.startTime) return move;

  const isSecondEvent =
    ADDED.test(fold(card.sourcePhrase)) || stillStates(scan.dates, before.date, before.startTime);
  if (isSecondEvent) return card;
  if (remarks.flags.length > 0) return move;
  const flag: Flag = { kind: 'timeDisagrees', foundTime: event.startTime };
  return { ...move, remarks: { ...remarks, flags: [flag] } };
}
