import type { Day } from '@pencilled/core/days';
import { cancelWithDetached } from '@pencilled/core/detached-events';
import { applyMove, type EventOrigin, type Move, newEvent } from '@pencilled/core/event-edits';
import type { EventFields } from '@pencilled/core/events';
import { startsOn } from '@pencilled/core/occurrences';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { announceEventChange } from '../notices/event-changes';
import { Refusal } from '../refusal';
import { findEvent, listDetachedEvents } from './read-events';
import { insertEvent, replaceEvents, requireValidEvent } from './store-events';

/** Like the other changes that a card can make, it runs inside the caller's `changeHousehold`. */
export async function addEvent(
  context: Context,
  viewer: Viewer,
  fields: EventFields,
  origin: EventOrigin,
): Promise<void> {
  await requireValidEvent(context, viewer, fields);
  const event = newEvent(fields, origin);
  await insertEvent(context, viewer, event);
  await announceEventChange(context, viewer, [], [event]);
}

export async function moveOccurrence(
  context: Context,
  viewer: Viewer,
  move: Move & { readonly eventId: string },
  origin: EventOrigin,
): Promise<void> {
  const event = await findEvent(context, viewer, move.eventId);
  if (!event || !startsOn(event, move.before.date)) throw new Refusal('eventGone');
  await requireValidEvent(context, viewer, move.event);
  await replaceEvents(context, viewer, [event], applyMove(event, move, origin));
}

export async function cancelOccurrences(
  context: Context,
  viewer: Viewer,
  { eventId, dates }: { readonly eventId: string; readonly dates: readonly Day[] },
): Promise<void> {
  const event = await findEvent(context, viewer, eventId);
  const detached = await listDetachedEvents(context, viewer, eventId);
  const left = event && cancelWithDetached(event, dates, detached);
  if (!left) throw new Refusal('eventGone');
  await replaceEvents(context, viewer, [event, ...detached], left);
}
