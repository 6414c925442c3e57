import { searchEvents } from '@pencilled/core/event-search';
import { type CalendarEvent, eventSchema } from '@pencilled/core/events';
import type { DayRange } from '@pencilled/core/fields';
import { and, eq, getTableColumns, gte, isNull, lte, or, type SQL } from 'drizzle-orm';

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

const { householdId, createdAt, lastDate, ...EVENT_COLUMNS } = getTableColumns(events);

/** Each field is named, because spreading thousands of rows is several times slower. */
export function toEvent(
  { sealer }: Context,
  row: Pick<EventRow, keyof typeof EVENT_COLUMNS>,
): CalendarEvent {
  const { title, place, note, sourcePhrase } = sealer.open(sealedEventSchema, row.sealed);
  const { detachedFromId: seriesId, detachedFromDate: date } = row;
  return {
    id: row.id,
    version: row.version,
    title,
    place,
    note,
    sourcePhrase,
    sourceItemId: row.sourceItemId,
    date: row.date,
    endDate: row.endDate,
    startTime: row.startTime,
    endTime: row.endTime,
    rrule: row.rrule,
    skippedDates: row.skippedDates,
    detachedFrom: seriesId && date ? { seriesId, date } : null,
    childIds: row.childIds,
    wholeFamily: row.wholeFamily,
    takerId: row.takerId,
  };
}

/** Events that may have an occurrence in the range. */
export function touching({ from, to }: DayRange): SQL | undefined {
  return and(lte(events.date, to), or(isNull(events.lastDate), gte(events.lastDate, from)));
}

async function selectEvents(
  context: Context,
  viewer: Viewer,
  filter?: SQL,
  limit?: number,
): Promise<CalendarEvent[]> {
  const query = context.db
    .select(EVENT_COLUMNS)
    .from(events)
    .where(and(eq(events.householdId, viewer.householdId), filter))
    .orderBy(events.date, events.id);
  const rows = await (limit ? query.limit(limit) : query);
  return rows.map((row) => eventAsSeenBy(viewer, toEvent(context, row)));
}

/** By their first day. With a limit, only the earliest so many. */
export function listEvents(
  context: Context,
  viewer: Viewer,
  range: DayRange,
  limit?: number,
): Promise<CalendarEvent[]> {
  return selectEvents(context, viewer, touching(range), limit);
}

export async function listEventsInAny(
  context: Context,
  viewer: Viewer,
  ranges: readonly DayRange[],
): Promise<CalendarEvent[]> {
  if (ranges.length === 0) return [];
  return selectEvents(context, viewer, or(...ranges.map(touching)));
}

export function listDetachedEvents(
  context: Context,
  viewer: Viewer,
  seriesId: string,
): Promise<CalendarEvent[]> {
  return selectEvents(context, viewer, eq(events.detachedFromId, seriesId));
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
