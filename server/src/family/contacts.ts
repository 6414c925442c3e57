import { type Contact, contactFieldsSchema } from '@pencilled/core/contacts';
import { MAX_CONTACTS } from '@pencilled/core/limits';
import { and, eq } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { contacts } from '../db/tables/contacts';
import { changeHousehold } from '../household/changes';
import { writeOnce } from '../household/write-once';
import { Refusal } from '../refusal';

/** In alphabetical order. */
export async function listContacts({ db, sealer }: Context, viewer: Viewer): Promise<Contact[]> {
  const rows = await db.select().from(contacts).where(eq(contacts.householdId, viewer.householdId));
  return rows
    .map(({ id, sealed }) => ({ id, ...sealer.open(contactFieldsSchema, sealed) }))
    .sort((one, other) => one.name.localeCompare(other.name));
}

export function saveContact(
  outer: Context,
  viewer: Viewer,
  contact: Contact,
  writeId: string,
): Promise<void> {
  const { householdId } = viewer;
  return writeOnce(outer, viewer, writeId, async ({ db, sealer, clock }) => {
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

export function deleteContact(outer: Context, { householdId }: Viewer, id: string): Promise<void> {
  return changeHousehold(outer, householdId, async ({ db }) => {
    await db
      .delete(contacts)
      .where(and(eq(contacts.householdId, householdId), eq(contacts.id, id)));
  });
}
