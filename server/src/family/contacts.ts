import { type Contact, contactFieldsSchema } from '@pencilled/core/contacts';
import { eq } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { contacts } from '../db/tables/contacts';

export async function listContacts({ db, sealer }: Context, viewer: Viewer): Promise<Contact[]> {
  const rows = await db
    .select()
    .from(contacts)
    .where(eq(contacts.householdId, viewer.householdId))
    .orderBy(contacts.createdAt, contacts.id);
  return rows.map(({ id, sealed }) => ({ id, ...sealer.open(contactFieldsSchema, sealed) }));
}
