import { randomUUID } from 'node:crypto';

import { MAX_REMINDERS } from '@pencilled/core/limits';
import { differsFrom, type Edit } from '@pencilled/core/record-edits';
import type { Reminder, ReminderContent, ReminderFields } from '@pencilled/core/reminders';
import { and, eq, type SQL } from 'drizzle-orm';

import { type Viewer, visiblePrivateReminders, visibleSharedReminders } from '../access';
import { type Context, inTransaction } from '../context';
import { reminders } from '../db/tables/reminders';
import { changeHousehold } from '../household/changes';
import { refuseOverwrite } from '../household/stale-edits';
import { writeOnce } from '../household/write-once';
import { publish } from '../live/publish';
import { Refusal } from '../refusal';
import {
  findSharedReminder,
  onPrivateList,
  onSharedList,
  sealedReminderSchema,
} from './read-reminders';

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

/** Old ticked reminders do not count, since nobody can see them to delete them. */
async function requireRoom(
  { db }: Context,
  viewer: Viewer,
  { id, isPrivate }: Target,
): Promise<void> {
  const isListed = isPrivate ? onPrivateList(viewer, viewer.id) : onSharedList(viewer);
  if ((await db.$count(reminders, isListed)) < MAX_REMINDERS) return;
  const isNew = (await db.$count(reminders, and(isListed, eq(reminders.id, id)))) === 0;
  if (isNew) throw new Refusal('tooManyReminders');
}

/** An id that is taken on another list changes nothing, and the answer does not give that away. */
async function putReminder(
  context: Context,
  viewer: Viewer,
  reminder: Reminder & Target,
): Promise<void> {
  await requireRoom(context, viewer, reminder);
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
  reminder: Reminder & Edit<ReminderContent>,
  writeId: string,
): Promise<void> {
  return writeOnce(outer, viewer, writeId, async (context) => {
    const stored = await findSharedReminder(context, viewer, reminder.id);
    refuseOverwrite(stored, reminder, 'editConflict');
    await putReminder(context, viewer, { ...reminder, isPrivate: false });
  });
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

export function deleteSharedReminder(
  outer: Context,
  viewer: Viewer,
  id: string,
  before?: ReminderContent,
): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async (context) => {
    const stored = await findSharedReminder(context, viewer, id);
    if (!stored) return;
    if (differsFrom(stored, before)) throw new Refusal('editConflict');
    await context.db.delete(reminders).where(eq(reminders.id, stored.id));
  });
}

export function deletePrivateReminder(outer: Context, viewer: Viewer, id: string): Promise<void> {
  return inTransaction(outer, async (context) => {
    const isOwn = visiblePrivateReminders(viewer, viewer.id);
    await context.db.delete(reminders).where(and(isOwn, eq(reminders.id, id)));
    await tellOwner(context, viewer);
  });
}
