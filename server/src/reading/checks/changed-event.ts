import type { Day } from '@pencilled/core/days';
import { type CalendarEvent, eventWith } from '@pencilled/core/events';
import { isChild } from '@pencilled/core/members';
import { startsOn } from '@pencilled/core/occurrences';
import { isSameEvent } from '@pencilled/core/same-event';

import type { Letter } from '../letter';
import {
  type Audience,
  audienceReaderFor,
  childIdsOf,
  EVERYONE,
  leavesOut,
} from '../people/audience';
import type { Evidence } from './evidence';
import { findNamesakes } from './namesakes';

/** A model is not told whose each event is, so of two children's lessons it may name either. */
function forNamedChild(
  known: CalendarEvent,
  audience: Audience,
  day: Day,
  events: readonly CalendarEvent[],
): CalendarEvent {
  if (audience.concerns !== 'ourChildren' || !leavesOut(audience, known)) return known;
  const wanted = { ...known, childIds: childIdsOf(audience) };
  const theirs = findNamesakes(wanted, events);
  const isOfSameKind = (event: CalendarEvent): boolean => !event.rrule === !known.rrule;
  return theirs.find((event) => startsOn(event, day)) ?? theirs.find(isOfSameKind) ?? known;
}

/**
 * The event that a finding moves or cancels. A model may garble its id, or offer a moved event as
 * a new one, so failing the id it is the only event of that name on the old day.
 */
export function findChangedEvent(
  { finding, found }: Evidence,
  audience: Audience,
  events: readonly CalendarEvent[],
): CalendarEvent | undefined {
  const { action, eventId, title, previousDate } = finding;
  const isTimetable = action === 'move' && finding.repeat && found?.repeat;
  if (action === 'trip' || isTimetable) return undefined;
  if (action === 'add' && (!found?.replaces || finding.repeat)) return undefined;
  const oldDay = action === 'cancel' ? found?.date : (found?.replaces?.date ?? previousDate);
  const withId = events.find(({ id }) => id === eventId);
  if (withId) return forNamedChild(withId, audience, oldDay ?? finding.date, events);
  if (audience.concerns === 'otherClasses') return undefined;

  const childIds = childIdsOf(audience);
  const [named, another] = events.filter((event) =>
    isSameEvent(event, eventWith({ title, childIds, date: oldDay ?? event.date })),
  );
  return another ? undefined : named;
}

/**
 * "The Year 4 trip is off" says nothing of a Year 3 child's trip, so its card is folded away, unless
 * the family took that event from another class in the first place.
 */
export function audienceOfChange(
  { finding }: Evidence,
  known: CalendarEvent,
  audience: Audience,
  { members }: Letter,
): Audience {
  if (!leavesOut(audience, known))
    return audience.concerns === 'otherClasses' ? EVERYONE : audience;
  const read = audienceReaderFor(members.filter(isChild));
  if (audience.concerns === 'otherClasses') {
    const origin = read(`${known.title}. ${known.sourcePhrase}`);
    return origin?.concerns === 'otherClasses' ? EVERYONE : audience;
  }
  // A letter that only greets one child's class may still speak of the other's club.
  return read(finding.quote) ? { concerns: 'otherClasses', reasons: [] } : audience;
}
