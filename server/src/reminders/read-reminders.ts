import { addDays, type Day } from '@pencilled/core/days';
import { type Reminder, reminderSchema } from '@pencilled/core/reminders';
import { and, eq, gte, or, type SQL } from 'drizzle-orm';

import { type Viewer, visiblePrivateReminders, visibleSharedReminders } from '../access';
import type { Context } from '../context';
import { type ReminderRow, reminders } from '../db/tables/reminders';

const DAYS_A_PRIVATE_TICK_STAYS = 7;

export const sealedReminderSchema = reminderSchema.pick({ text: true });

export function toReminder({ sealer }: Context, row: ReminderRow): Reminder {
  const { id, date, time, done, sealed } = row;
  return { id, date, time, done, ...sealer.open(sealedReminderSchema, sealed) };
}

/** Those still open, and those due or ticked since a day, so that a slip can be taken back. */
function currentSince(since: Day): SQL | undefined {
  const { done, date, tickedOn } = reminders;
  return or(eq(done, false), gte(date, since), gte(tickedOn, since));
}

export function onSharedList(viewer: Viewer): SQL | undefined {
  return and(visibleSharedReminders(viewer), currentSince(viewer.today));
}

export function onPrivateList(viewer: Viewer, ownerId: string): SQL | undefined {
  const since = addDays(viewer.today, -DAYS_A_PRIVATE_TICK_STAYS);
  return and(visiblePrivateReminders(viewer, ownerId), currentSince(since));
}

async function listReminders(context: Context, filter: SQL | undefined): Promise<Reminder[]> {
  const { date, time, id } = reminders;
  const rows = await context.db.select().from(reminders).where(filter).orderBy(date, time, id);
  return rows.map((row) => toReminder(context, row));
}

export function listSharedReminders(context: Context, viewer: Viewer): Promise<Reminder[]> {
  return listReminders(context, onSharedList(viewer));
}

export async function findSharedReminder(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<Reminder | undefined> {
  const isIt = and(visibleSharedReminders(viewer), eq(reminders.id, id));
  const [reminder] = await listReminders(context, isIt);
  return reminder;
}

export function listPrivateReminders(
  context: Context,
  viewer: Viewer,
  ownerId: string,
): Promise<Reminder[]> {
  return listReminders(context, onPrivateList(viewer, ownerId));
}
