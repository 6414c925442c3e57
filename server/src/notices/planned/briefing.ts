import { eachDay, weekdayOf } from '@pencilled/core/days';
import type { DayRange } from '@pencilled/core/fields';
import { type Occurrence, occurrencesIn } from '@pencilled/core/occurrences';
import { max } from 'date-fns';
import { and, eq, gt, inArray, type SQL, sql } from 'drizzle-orm';

import { toEvent, touching } from '../../calendar/read-events';
import type { Context } from '../../context';
import { events } from '../../db/tables/events';
import { households } from '../../db/tables/households';
import { notices } from '../../db/tables/notices';
import { isSubscribed } from '../../household/households';
import { byHousehold, type Family, idsOf } from '../families';
import type { DueWindow, Span } from './span';

/** Leaves the series that meet on other weekdays in the database: for one day, that is most rows. */
function likelyIn(range: DayRange): SQL | undefined {
  const weekdays = eachDay(range.from, range.to).map(weekdayOf).join('|');
  const meetsOnOtherDays = sql`${events.endDate} is null and substring(${events.rrule} from 'BYDAY=([A-Z,]+)') !~ ${weekdays}`;
  return and(touching(range), sql`(${meetsOnOtherDays}) is not true`);
}

/** Subscribed households that may have an event in the range, and have not had the key. */
export function awaitingBrief(span: Span, key: string, range: DayRange): SQL | undefined {
  const inRange = and(eq(events.householdId, households.id), likelyIn(range));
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

export async function loadOccurrences(
  context: Context,
  families: readonly Family[],
  range: DayRange,
): Promise<(family: Family) => Occurrence[]> {
  const rowsOf = byHousehold(
    await context.db
      .select()
      .from(events)
      .where(and(inArray(events.householdId, idsOf(families)), likelyIn(range)))
      .orderBy(events.date, events.id),
  );
  return ({ household }) => {
    const opened = rowsOf(household).map((row) => toEvent(context, row));
    return occurrencesIn(opened, range);
  };
}
