import { MAX_CHECKLIST_ITEMS } from '@pencilled/core/limits';
import type { ItemChange, NewItem } from '@pencilled/core/trips';
import { and, eq, inArray } from 'drizzle-orm';

import { type Viewer, visibleChecklistItems } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { checklistItems, travellers } from '../db/tables/trips';
import { changeHousehold } from '../household/changes';
import { Refusal } from '../refusal';
import { requireDocument } from '../vault/list-documents';
import { sealedItemSchema } from './read-checklists';
import { findTrip } from './read-trips';

export function addChecklistItem(
  outer: Context,
  viewer: Viewer,
  tripId: string,
  item: NewItem,
): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async (context) => {
    const { db, sealer, clock } = context;
    await findTrip(context, viewer, tripId);
    const party = await db.select().from(travellers).where(eq(travellers.tripId, tripId));
    const traveller = party.find(({ memberId }) => memberId === item.memberId);
    if (!traveller) throw new Refusal('unknownMember');

    await db
      .insert(checklistItems)
      .values({
        id: item.id,
        householdId: viewer.householdId,
        travellerId: traveller.id,
        sealed: sealer.seal(sealedItemSchema, item),
        createdAt: clock.now(),
      })
      .onConflictDoNothing();

    const partyIds = party.map(({ id }) => id);
    const count = await db.$count(checklistItems, inArray(checklistItems.travellerId, partyIds));
    if (count > MAX_CHECKLIST_ITEMS) throw new Refusal('tooManyChecklistItems');
  });
}

export function changeChecklistItem(
  outer: Context,
  viewer: Viewer,
  id: string,
  change: ItemChange,
): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async (context) => {
    if ('documentId' in change && change.documentId) {
      await requireDocument(context, viewer, change.documentId);
    }
    const changed = await context.db
      .update(checklistItems)
      .set(change)
      .where(and(visibleChecklistItems(viewer), eq(checklistItems.id, id)))
      .returning({ id: checklistItems.id });
    onlyRow(changed);
  });
}

export function deleteChecklistItem(outer: Context, viewer: Viewer, id: string): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async ({ db }) => {
    await db
      .delete(checklistItems)
      .where(and(visibleChecklistItems(viewer), eq(checklistItems.id, id)));
  });
}
