import { type Contact, type ContactFields, contactFieldsSchema } from '@pencilled/core/contacts';
import { MAX_CONTACTS } from '@pencilled/core/limits';
import { differsFrom, type Edit } from '@pencilled/core/record-edits';
import { and, eq, type SQL } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { contacts } from '../db/tables/contacts';
import { changeHousehold } from '../household/changes';
import { refuseOverwrite } from '../household/stale-edits';
import { writeOnce } from '../household/write-once';
import { Refusal } from '../refusal';

/** In alphabetical order. */
export async function listContacts(
  { db, sealer }: Context,
  viewer: Viewer,
  filter?: SQL,
): Promise<Contact[]> {
  const rows = await db
    .select()
    .from(contacts)
    .where(and(eq(contacts.householdId, viewer.householdId), filter));
  return rows
    .map(({ id, sealed }) => ({ id, ...sealer.open(contactFieldsSchema, sealed) }))
    .sort((one, other) => one.name.localeCompare(other.name));
}

export function saveContact(
  outer: Context,
  viewer: Viewer,
  contact: Contact & Edit<ContactFields>,
  writeId: string,
): Promise<void> {
  const { householdId } = viewer;
  return writeOnce(outer, viewer, writeId, async (context) => {
    const { db, sealer, clock } = context;
    const [stored] = await listContacts(context, viewer, eq(contacts.id, contact.id));
    refuseOverwrite(stored, contact, 'editConflict');

    const sealed = sealer.seal(contactFieldsSchema, contact);
    const isOurs = eq(contacts.householdId, householdId);
    const saved = await db
      .insert(contacts)
      .values({ id: contact.id, householdId, sealed, createdAt: clock.now() })
      .onConflictDoUpdate({ target: contacts.id, set: { sealed }, setWhere: isOurs })
      .returning({ id: contacts.id });
    if (saved.length === 0) throw new Refusal('notFound');
    if ((await db.$count(contacts, isOurs)) > MAX_CONTACTS) throw new Refusal('tooManyContacts');
  });
}

export function deleteContact(
  outer: Context,
  viewer: Viewer,
  id: string,
  before?: ContactFields,
): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async (context) => {
    const [stored] = await listContacts(context, viewer, eq(contacts.id, id));
    if (!stored) return;
    if (differsFrom(stored, before)) throw new Refusal('editConflict');
    await context.db.delete(contacts).where(eq(contacts.id, stored.id));
  });
}
