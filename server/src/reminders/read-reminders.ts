import { type Reminder, reminderSchema } from '@pencilled/core/reminders';
import { and, eq, gte, or } from 'drizzle-orm';

import { type Viewer, visibleSharedReminders } from '../access';
import type { Context } from '../context';
import { type ReminderRow, reminders } from '../db/tables/reminders';

export const sealedReminderSchema = reminderSchema.pick({ text: true });

export function toReminder({ sealer }: Context, row: ReminderRow): Reminder {
  const { id, date, time, done, sealed } = row;
  return { id, date, time, done, ...sealer.open(sealedReminderSchema, sealed) };
}

/** Those still open, and ticked ones until their day has passed. */
export async function listSharedReminders(context: Context, viewer: Viewer): Promise<Reminder[]> {
  const isCurrent = or(eq(reminders.done, false), gte(reminders.date, viewer.today));
  const rows = await context.db
    .select()
    .from(reminders)
    .where(and(visibleSharedReminders(viewer), isCurrent))
    .orderBy(reminders.date, reminders.time, reminders.id);
  return rows.map((row) => toReminder(context, row));
}
