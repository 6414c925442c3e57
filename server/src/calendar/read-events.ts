import { type CalendarEvent, eventSchema } from '@pencilled/core/events';
import type { DayRange } from '@pencilled/core/fields';
import { and, eq, gte, isNull, lte, or, type SQL } from 'drizzle-orm';

import { eventAsSeenBy, type Viewer } from '../access';
import type { Context } from '../context';
import { type EventRow, events } from '../db/tables/events';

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

export async function listEvents(
  context: Context,
  viewer: Viewer,
  range: DayRange,
): Promise<CalendarEvent[]> {
  const rows = await context.db
    .select()
    .from(events)
    .where(and(eq(events.householdId, viewer.householdId), touching(range)))
    .orderBy(events.date, events.id);
  return rows.map((row) => eventAsSeenBy(viewer, toEvent(context, row)));
}
