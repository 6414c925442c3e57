import type { Contact } from '@pencilled/core/contacts';
import type { Expiry } from '@pencilled/core/documents';
import type { Member } from '@pencilled/core/members';
import type { Note } from '@pencilled/core/notes';
import type { Reminder } from '@pencilled/core/reminders';
import type { TripFields } from '@pencilled/core/trips';

import { can, type Viewer } from '../../access';
import type { Context } from '../../context';
import { listContacts } from '../../family/contacts';
import { listMembers } from '../../family/members';
import { listNotes } from '../../family/notes';
import { listPrivateReminders, listSharedReminders } from '../../reminders/read-reminders';
import { listTrips } from '../../trips/read-trips';
import { listExpiries } from '../../vault/expiries';

/** What a chat may draw on, beside the calendar and its own messages. */
export interface Records {
  readonly members: readonly Member[];
  readonly contacts: readonly Contact[];
  readonly sharedReminders: readonly Reminder[];
  readonly privateReminders: readonly Reminder[];
  readonly notes: readonly Note[];
  readonly trips: readonly (TripFields & { readonly id: string })[];
  readonly documents: readonly Expiry[];
}

async function loadUnguardedRecords(context: Context, viewer: Viewer): Promise<Records> {
  const [members, contacts, sharedReminders, notes] = await Promise.all([
    listMembers(context, viewer),
    listContacts(context, viewer),
    listSharedReminders(context, viewer),
    listNotes(context, viewer),
  ]);
  return {
    members,
    contacts,
    sharedReminders,
    notes,
    privateReminders: [],
    trips: [],
    documents: [],
  };
}

/** Only what every reader of the family chat may see, whoever is asking. */
export async function loadFamilyRecords(context: Context, author: Viewer): Promise<Records> {
  const records = await loadUnguardedRecords(context, author);
  return { ...records, notes: records.notes.filter((note) => note.remembered) };
}

/** All that the owner of a private chat may see, except a document's number and picture. */
export async function loadPrivateRecords(context: Context, owner: Viewer): Promise<Records> {
  const [records, privateReminders, trips, documents] = await Promise.all([
    loadUnguardedRecords(context, owner),
    listPrivateReminders(context, owner, owner.id),
    can(owner, 'manageTrips') ? listTrips(context, owner) : [],
    listExpiries(context, owner),
  ]);
  return { ...records, privateReminders, trips, documents };
}
