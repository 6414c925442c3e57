import type { DayRange } from '@pencilled/core/fields';
import { byStart, type Occurrence, occurrenceOn, startDaysIn } from '@pencilled/core/occurrences';
import { max } from 'date-fns';
import { and, eq, gt, inArray, type SQL, sql } from 'drizzle-orm';

import { toEvent, touching } from '../../calendar/read-events';
import type { Context } from '../../context';
import { type EventRow, events } from '../../db/tables/events';
import { households } from '../../db/tables/households';
import { notices } from '../../db/tables/notices';
import { isSubscribed } from '../../household/households';
import { byHousehold, type Family, idsOf } from '../families';
import type { DueWindow, Span } from './span';

/** Subscribed households that may have an event in the range, and have not had the key. */
export function awaitingBrief(span: Span, key: string, range: DayRange): SQL | undefined {
  const inRange = and(eq(events.householdId, households.id), touching(range));
  const withKey = and(eq(notices.householdId, households.id), eq(notices.key, key));
  return and(
    gt(households.subscriptionExpiresAt, span.from),
    sql`exists (select from ${events} where ${inRange})`,
    sql`not exists (select from ${notices} where ${withKey})`,
  );
}

/** Briefs stop with the subscription, also those that a phone would schedule ahead. */
export function isPaidFor({ household }: Family, span: Span, { at }: DueWindow): boolean {
  return isSubscribed(household, max([at, span.from]));
}

/** Most series do not fall on a given day, so a row is unsealed only when it does. */
function occurrencesOfRow(context: Context, row: EventRow, range: DayRange): Occurrence[] {
  const days = startDaysIn(row, range);
  if (days.length === 0) return [];
  const event = toEvent(context, row);
  return days.map((day) => occurrenceOn(event, day));
}

export async function loadOccurrences(
  context: Context,
  families: readonly Family[],
  range: DayRange,
): Promise<(family: Family) => Occurrence[]> {
  const rowsOf = byHousehold(
    await context.db
      .select()
      .from(events)
      .where(and(inArray(events.householdId, idsOf(families)), touching(range)))
      .orderBy(events.date, events.id),
  );
  return ({ household }) =>
    rowsOf(household)
      .flatMap((row) => occurrencesOfRow(context, row, range))
      .sort(byStart);
}
