import { problemsOf } from '@pencilled/core/event-rules';
import { type CalendarEvent, type EventFields, hasAudience } from '@pencilled/core/events';
import { MAX_SKIPPED_DATES } from '@pencilled/core/limits';
import { lastDayOf } from '@pencilled/core/occurrences';
import { eq, inArray } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { type EventRow, events } from '../db/tables/events';
import { requireMembers } from '../family/require-members';
import { announceEventChange } from '../notices/event-changes';
import { Refusal } from '../refusal';
import { sealedEventSchema } from './read-events';

export async function requireValidEvent(
  context: Context,
  { householdId }: Viewer,
  event: EventFields,
): Promise<void> {
  if (!hasAudience(event)) throw new Refusal('needsAudience');
  if (problemsOf(event).length > 0) throw new Refusal('invalidInput');
  await requireMembers(context, householdId, event.childIds, ['child']);
  if (!event.takerId) return;
  await requireMembers(context, householdId, [event.takerId], ['parent', 'nanny', 'driver']);
}

function toColumns(
  { sealer }: Context,
  event: CalendarEvent,
): Omit<EventRow, 'householdId' | 'createdAt'> {
  if (event.skippedDates.length > MAX_SKIPPED_DATES) throw new Refusal('invalidInput');
  const { title, place, note, sourcePhrase, detachedFrom, ...clear } = event;
  return {
    ...clear,
    detachedFromId: detachedFrom?.seriesId ?? null,
    detachedFromDate: detachedFrom?.date ?? null,
    lastDate: lastDayOf(event),
    sealed: sealer.seal(sealedEventSchema, event),
  };
}

/** An id that is already taken, in whichever household, is refused and overwrites nothing. */
export async function insertEvent(
  context: Context,
  { householdId }: Viewer,
  event: CalendarEvent,
): Promise<void> {
  onlyRow(
    await context.db
      .insert(events)
      .values({ ...toColumns(context, event), householdId, createdAt: context.clock.now() })
      .onConflictDoNothing()
      .returning({ id: events.id }),
  );
}

/** Stores what a change left in the place of some events. One in both lists is unchanged. */
export async function replaceEvents(
  context: Context,
  viewer: Viewer,
  former: readonly CalendarEvent[],
  successors: readonly CalendarEvent[],
): Promise<void> {
  const { db } = context;
  const formerIds = former.map(({ id }) => id);
  const goneIds = formerIds.filter((id) => !successors.some((event) => event.id === id));
  if (goneIds.length > 0) await db.delete(events).where(inArray(events.id, goneIds));

  for (const event of successors.filter((each) => !former.includes(each))) {
    if (!formerIds.includes(event.id)) await insertEvent(context, viewer, event);
    else await db.update(events).set(toColumns(context, event)).where(eq(events.id, event.id));
  }
  await announceEventChange(context, viewer, former, successors);
}
