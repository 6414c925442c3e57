import { wallClockAt } from '@pencilled/core/days';
import { addHours, subHours } from 'date-fns';
import { and, eq, inArray, not, type SQL, sql } from 'drizzle-orm';

import { reminderAudience } from '../../access';
import type { Context } from '../../context';
import { households } from '../../db/tables/households';
import { type ReminderRow, reminders } from '../../db/tables/reminders';
import { toReminder } from '../../reminders/read-reminders';
import { byHousehold, type Family, idsOf, membersIn } from '../families';
import type { Draft } from '../records';
import type { Planner } from './planner';
import { type Span, windowOn } from './span';

const DUE_HOURS = 2;

/** Open reminders around the span. The hour to spare covers a change of the clocks. */
function openAround({ from, to, timeZone }: Span): SQL | undefined {
  const first = wallClockAt(subHours(from, DUE_HOURS + 1), timeZone);
  const last = wallClockAt(addHours(to, 1), timeZone);
  return and(
    not(reminders.done),
    sql`(${reminders.date}, ${reminders.time}) between (${first.day}, ${first.time}) and (${last.day}, ${last.time})`,
  );
}

function contentOf(
  context: Context,
  { words }: Family,
  row: ReminderRow,
): Pick<Draft, 'title' | 'body' | 'link'> {
  if (row.privateOwnerId) {
    const link = 'pencilled://private';
    return { title: words.privateReminder, body: words.privateReminderHint, link };
  }
  const link = `pencilled://today/reminder:${row.id}`;
  return { title: words.reminder, body: toReminder(context, row).text, link };
}

export const dueReminders: Planner = {
  candidates(span) {
    const isOpen = and(eq(reminders.householdId, households.id), openAround(span));
    return sql`exists (select from ${reminders} where ${isOpen})`;
  },

  async plan(context, families, span) {
    const remindersOf = byHousehold(
      await context.db
        .select()
        .from(reminders)
        .where(and(inArray(reminders.householdId, idsOf(families)), openAround(span)))
        .orderBy(reminders.id),
    );
    return families.flatMap((family) =>
      remindersOf(family.household).flatMap((row) => {
        const window = windowOn(span, row.date, { time: row.time, hours: DUE_HOURS });
        if (!window) return [];
        return {
          ...window,
          ...contentOf(context, family, row),
          key: `reminder:${row.id}:${row.date}T${row.time}`,
          to: membersIn(family, reminderAudience(row.privateOwnerId)),
        };
      }),
    );
  },
};
