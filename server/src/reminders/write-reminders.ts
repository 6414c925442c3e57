import { randomUUID } from 'node:crypto';

import type { Reminder, ReminderFields } from '@pencilled/core/reminders';
import { and, eq, type SQL } from 'drizzle-orm';

import { type Viewer, visiblePrivateReminders, visibleSharedReminders } from '../access';
import { type Context, inTransaction } from '../context';
import { reminders } from '../db/tables/reminders';
import { changeHousehold } from '../household/changes';
import { writeOnce } from '../household/write-once';
import { publish } from '../live/publish';
import { sealedReminderSchema } from './read-reminders';

interface Target {
  readonly id: string;
  /** In the viewer's own private space, and not shared with the family. */
  readonly isPrivate: boolean;
}

function listOf(viewer: Viewer, { isPrivate }: Target): SQL | undefined {
  return isPrivate ? visiblePrivateReminders(viewer, viewer.id) : visibleSharedReminders(viewer);
}

/** The owner's phones schedule a reminder's notice, so they alone hear of a private one. */
function tellOwner(context: Context, { id, householdId }: Viewer): Promise<void> {
  const frame = { type: 'household.changed', id: householdId } as const;
  return publish(context, householdId, [{ memberId: id }], frame);
}

function changeList(
  context: Context,
  viewer: Viewer,
  { isPrivate }: Target,
  work: (context: Context) => Promise<void>,
): Promise<void> {
  if (isPrivate) return inTransaction(context, work);
  return changeHousehold(context, viewer.householdId, work);
}

/** An id that is taken on another list changes nothing, and the answer does not give that away. */
async function putReminder(
  context: Context,
  viewer: Viewer,
  reminder: Reminder & Target,
): Promise<void> {
  const { id, date, time, done, isPrivate } = reminder;
  const sealed = context.sealer.seal(sealedReminderSchema, reminder);
  const set = { sealed, date, time, done, tickedOn: done ? viewer.today : null };
  await context.db
    .insert(reminders)
    .values({
      ...set,
      id,
      householdId: viewer.householdId,
      privateOwnerId: isPrivate ? viewer.id : null,
      createdAt: context.clock.now(),
    })
    .onConflictDoUpdate({ target: reminders.id, set, setWhere: listOf(viewer, reminder) });
  if (isPrivate) await tellOwner(context, viewer);
}

/** For an approved card. It runs inside the approval's transaction. */
export function addReminder(
  context: Context,
  viewer: Viewer,
  reminder: ReminderFields & Target,
): Promise<void> {
  // Parents see a child's reminder, so its id must not lead back to a private card.
  const id = reminder.isPrivate ? randomUUID() : reminder.id;
  return putReminder(context, viewer, { ...reminder, id, done: false });
}

export function saveSharedReminder(
  outer: Context,
  viewer: Viewer,
  reminder: Reminder,
  writeId: string,
): Promise<void> {
  return writeOnce(outer, viewer, writeId, (context) =>
    putReminder(context, viewer, { ...reminder, isPrivate: false }),
  );
}

export function savePrivateReminder(
  outer: Context,
  viewer: Viewer,
  reminder: Reminder,
): Promise<void> {
  return inTransaction(outer, (context) =>
    putReminder(context, viewer, { ...reminder, isPrivate: true }),
  );
}

export function deleteReminder(outer: Context, viewer: Viewer, target: Target): Promise<void> {
  return changeList(outer, viewer, target, async (context) => {
    await context.db
      .delete(reminders)
      .where(and(listOf(viewer, target), eq(reminders.id, target.id)));
    if (target.isPrivate) await tellOwner(context, viewer);
  });
}
