import { newItemSchema, type Trip, type TripDetail } from '@pencilled/core/trips';
import { eq, inArray } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { type ChecklistItemRow, checklistItems, travellers } from '../db/tables/trips';
import { listMemberRows } from '../family/members';
import { listLockedDocuments } from '../vault/expiries';
import { BUILT_ITEM_WORDS, isNeeded } from './built-items';
import { checkAgainstVault } from './vault-check';

export const sealedItemSchema = newItemSchema.pick({ text: true });

function textOf({ sealer }: Context, viewer: Viewer, { kind, sealed }: ChecklistItemRow): string {
  if (kind) return BUILT_ITEM_WORDS[kind][viewer.household.language];
  return sealed ? sealer.open(sealedItemSchema, sealed).text : '';
}

/** Gives each of these trips, which the viewer may see, its travellers' items. */
export async function loadChecklists(
  context: Context,
  viewer: Viewer,
  trips: readonly Trip[],
): Promise<TripDetail[]> {
  const tripIds = trips.map(({ id }) => id);
  const [family, vault, rows] = await Promise.all([
    listMemberRows(context, viewer.householdId),
    listLockedDocuments(context, viewer),
    context.db
      .select({ item: checklistItems, tripId: travellers.tripId, memberId: travellers.memberId })
      .from(checklistItems)
      .innerJoin(travellers, eq(travellers.id, checklistItems.travellerId))
      .where(inArray(travellers.tripId, tripIds))
      .orderBy(checklistItems.position),
  ]);

  return trips.map((trip) => {
    const circumstances = { vault, today: viewer.today, returnDate: trip.endDate };
    const party = family.filter(({ id }) => trip.travellerIds.includes(id));
    const tripRows = rows.filter(({ tripId }) => tripId === trip.id);
    const items = party.flatMap((traveller) =>
      tripRows
        .filter(({ memberId }) => memberId === traveller.id)
        .filter(({ item }) => !item.kind || isNeeded(item.kind, traveller, trip, party))
        .map(({ item, memberId }) => ({
          id: item.id,
          memberId,
          text: textOf(context, viewer, item),
          done: item.done,
          documentId: item.documentId,
          ...checkAgainstVault(item, traveller, circumstances),
        })),
    );
    return { ...trip, items };
  });
}
