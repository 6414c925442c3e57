import { withDetached } from '@pencilled/core/detached-events';
import {
  applyEventDeletion,
  applyEventEdit,
  type EventDeletion,
  type EventEdit,
  holdsDate,
  type Reach,
} from '@pencilled/core/event-edits';
import { type CalendarEvent, type EventFields, haveSameFields } from '@pencilled/core/events';
import { startsOn } from '@pencilled/core/occurrences';
import {
  applyRestoration,
  findReplacement,
  type Restoration,
  skipsDate,
} from '@pencilled/core/skipped-dates';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { writeOnce } from '../household/write-once';
import { Refusal } from '../refusal';
import { addEvent } from './change-events';
import { getEvent, listDetachedEvents, listEvents } from './read-events';
import { replaceEvents, requireValidEvent } from './store-events';

async function requireUnchanged(
  context: Context,
  viewer: Viewer,
  id: string,
  { before, ...reach }: EventDeletion,
): Promise<CalendarEvent> {
  const event = await getEvent(context, viewer, id);
  if (!haveSameFields(before, event)) throw new Refusal('editConflict');
  if (!holdsDate(event, reach)) throw new Refusal('notFound');
  return event;
}

async function replaceWithDetached(
  context: Context,
  viewer: Viewer,
  event: CalendarEvent,
  reach: Reach,
  successors: readonly CalendarEvent[],
): Promise<void> {
  const detached = await listDetachedEvents(context, viewer, event.id);
  const left = withDetached(event, reach, successors, detached);
  await replaceEvents(context, viewer, [event, ...detached], left);
}

export function createEvent(
  outer: Context,
  viewer: Viewer,
  id: string,
  fields: EventFields,
): Promise<void> {
  return writeOnce(outer, viewer, id, (context) =>
    addEvent(context, viewer, fields, { id, sourcePhrase: '', sourceItemId: null }),
  );
}

export function editEvent(
  outer: Context,
  viewer: Viewer,
  id: string,
  edit: EventEdit,
): Promise<void> {
  return writeOnce(outer, viewer, edit.writeId, async (context) => {
    const event = await requireUnchanged(context, viewer, id, edit);
    await requireValidEvent(context, viewer, { ...edit.fields, skippedDates: event.skippedDates });
    await replaceWithDetached(context, viewer, event, edit, applyEventEdit(event, edit));
  });
}

export function deleteEvent(
  outer: Context,
  viewer: Viewer,
  id: string,
  deletion: EventDeletion,
): Promise<void> {
  return writeOnce(outer, viewer, deletion.writeId, async (context) => {
    const event = await requireUnchanged(context, viewer, id, deletion);
    await replaceWithDetached(
      context,
      viewer,
      event,
      deletion,
      applyEventDeletion(event, deletion),
    );
  });
}

export function restoreDate(
  outer: Context,
  viewer: Viewer,
  id: string,
  { writeId, before, occurrenceDate: date }: Restoration,
): Promise<void> {
  return writeOnce(outer, viewer, writeId, async (context) => {
    const series = await getEvent(context, viewer, id);
    // Both parents may have heard that the lesson is back on.
    if (startsOn(series, date)) return;
    if (!haveSameFields(before, series)) throw new Refusal('editConflict');
    if (!skipsDate(series, date)) throw new Refusal('notFound');

    const others = [
      ...(await listDetachedEvents(context, viewer, id)),
      ...(await listEvents(context, viewer, { from: date, to: date })),
    ];
    if (findReplacement(series, date, others)) throw new Refusal('dateReplaced');
    await replaceEvents(context, viewer, [series], [applyRestoration(series, date)]);
  });
}
