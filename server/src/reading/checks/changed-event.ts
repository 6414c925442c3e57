import { type CalendarEvent, eventWith } from '@pencilled/core/events';
import { isSameEvent } from '@pencilled/core/same-event';

import type { Audience } from '../people/audience';
import type { Evidence } from './evidence';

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
  if (action === 'add' && (!found?.replaces || finding.repeat)) return undefined;
  const withId = events.find(({ id }) => id === eventId);
  if (withId || audience.concerns === 'otherClasses') return withId;

  const oldDay = action === 'cancel' ? found?.date : (found?.replaces?.date ?? previousDate);
  const childIds = audience.reasons.map((reason) => reason.childId);
  const [named, another] = events.filter((event) =>
    isSameEvent(event, eventWith({ title, childIds, date: oldDay ?? event.date })),
  );
  return another ? undefined : named;
}
