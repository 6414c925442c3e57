import { searchEvents } from '@pencilled/core/event-search';
import { type CalendarEvent, eventSchema } from '@pencilled/core/events';
import type { DayRange } from '@pencilled/core/fields';
import { and, eq, gte, isNull, lte, or, type SQL } from 'drizzle-orm';

import { eventAsSeenBy, type Viewer } from '../access';
import type { Context } from '../context';
import { type EventRow, events } from '../db/tables/events';
import { Refusal } from '../refusal';

export const sealedEventSchema = eventSchema.pick({
  title: true,
  place: true,
  note: true,
  sourcePhrase: true,
});

export function toEvent({ sealer }: Context, row: EventRow): CalendarEvent {
  const { householdId, createdAt, lastDate, sealed, ...clear } = row;
  return { ...clear, ...sealer.open(sealedEventSchema, sealed) };
}

/** Events that may have an occurrence in the range. */
export function touching({ from, to }: DayRange): SQL | undefined {
  return and(lte(events.date, to), or(isNull(events.lastDate), gte(events.lastDate, from)));
}

async function selectEvents(
  context: Context,
  viewer: Viewer,
  filter?: SQL,
): Promise<CalendarEvent[]> {
  const rows = await context.db
    .select()
    .from(events)
    .where(and(eq(events.householdId, viewer.householdId), filter))
    .orderBy(events.date, events.id);
  return rows.map((row) => eventAsSeenBy(viewer, toEvent(context, row)));
}

export function listEvents(
  context: Context,
  viewer: Viewer,
  range: DayRange,
): Promise<CalendarEvent[]> {
  return selectEvents(context, viewer, touching(range));
}

export async function findEvent(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<CalendarEvent | undefined> {
  const [event] = await selectEvents(context, viewer, eq(events.id, id));
  return event;
}

export async function getEvent(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<CalendarEvent> {
  const event = await findEvent(context, viewer, id);
  if (!event) throw new Refusal('notFound');
  return event;
}

/** Text is sealed, so it is searched here, and only as far as the viewer may read it. */
export async function listMatchingEvents(
  context: Context,
  viewer: Viewer,
  text: string,
): Promise<CalendarEvent[]> {
  const found = searchEvents(await selectEvents(context, viewer), text, viewer.today);
  return found.map(({ event }) => event);
}
