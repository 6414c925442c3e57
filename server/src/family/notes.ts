import { MAX_NOTES } from '@pencilled/core/limits';
import { type Note, type NoteEdit, noteFieldsSchema } from '@pencilled/core/notes';
import { and, eq, sql } from 'drizzle-orm';

import { type Viewer, visibleNotes } from '../access';
import type { Context } from '../context';
import { notes } from '../db/tables/notes';
import { changeHousehold } from '../household/changes';
import { refuseStaleEdit } from '../household/stale-edits';
import { Refusal } from '../refusal';
import { requireMembers } from './require-members';

const sealedNoteSchema = noteFieldsSchema.pick({ text: true });

/** Oldest first. */
export async function listNotes({ db, sealer }: Context, viewer: Viewer): Promise<Note[]> {
  const rows = await db.select().from(notes).where(visibleNotes(viewer)).orderBy(notes.position);
  return rows.map(({ id, childId, authorId, remembered, version, createdAt, sealed }) => ({
    ...sealer.open(sealedNoteSchema, sealed),
    id,
    childId,
    authorId,
    remembered,
    version,
    createdAt: createdAt.toISOString(),
  }));
}

/** Runs inside `changeHousehold`. A note that is there already is rewritten, and keeps its author. */
export async function addNote(
  context: Context,
  { householdId }: Viewer,
  { id, authorId, ...note }: Omit<Note, 'version' | 'createdAt'>,
): Promise<void> {
  const { db, sealer, clock } = context;
  const { childId, remembered } = note;
  await requireMembers(context, householdId, childId ? [childId] : [], ['child']);

  const fields = { childId, remembered, sealed: sealer.seal(sealedNoteSchema, note) };
  const isOurs = eq(notes.householdId, householdId);
  const saved = await db
    .insert(notes)
    .values({ ...fields, id, householdId, authorId, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: notes.id,
      set: { ...fields, version: sql`${notes.version} + 1` },
      setWhere: isOurs,
    })
    .returning({ id: notes.id });
  if (saved.length === 0) throw new Refusal('notFound');
  if ((await db.$count(notes, isOurs)) > MAX_NOTES) throw new Refusal('tooManyNotes');
}

export function saveNote(
  outer: Context,
  viewer: Viewer,
  id: string,
  note: NoteEdit,
): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async (context) => {
    const stored = (await listNotes(context, viewer)).find((each) => each.id === id);
    refuseStaleEdit(stored, note);
    await addNote(context, viewer, { ...note, id, authorId: viewer.id });
  });
}

export function deleteNote(outer: Context, viewer: Viewer, id: string): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async ({ db }) => {
    await db.delete(notes).where(and(visibleNotes(viewer), eq(notes.id, id)));
  });
}
