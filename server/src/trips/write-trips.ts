import { randomUUID } from 'node:crypto';

import { MAX_TRIPS } from '@pencilled/core/limits';
import { ROLES } from '@pencilled/core/members';
import {
  BUILT_ITEM_KINDS,
  type TripFields,
  type TripSave,
  validTripSchema,
} from '@pencilled/core/trips';
import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';

import { type Viewer, visibleTrips } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { checklistItems, travellers, trips } from '../db/tables/trips';
import { requireMembers } from '../family/require-members';
import { changeHousehold } from '../household/changes';
import { refuseStaleEdit } from '../household/stale-edits';
import { Refusal } from '../refusal';
import { listTrips, sealedTripSchema } from './read-trips';

/** Those who stay keep their checklist. Each newcomer gets a fresh one. */
async function setTravellers(
  { db, clock }: Context,
  viewer: Viewer,
  tripId: string,
  travellerIds: string[],
): Promise<void> {
  const common = { householdId: viewer.householdId, createdAt: clock.now() };
  await db
    .delete(travellers)
    .where(and(eq(travellers.tripId, tripId), notInArray(travellers.memberId, travellerIds)));

  const newcomers = await db
    .insert(travellers)
    .values(travellerIds.map((memberId) => ({ ...common, id: randomUUID(), tripId, memberId })))
    .onConflictDoNothing()
    .returning({ travellerId: travellers.id });
  const items = newcomers.flatMap(({ travellerId }) =>
    BUILT_ITEM_KINDS.map((kind) => ({ ...common, id: randomUUID(), travellerId, kind })),
  );
  if (items.length > 0) await db.insert(checklistItems).values(items);
}

/** What was found out about a visa for one place says nothing of another. */
async function reopenVisaChecks({ db }: Context, tripId: string): Promise<void> {
  const party = db
    .select({ id: travellers.id })
    .from(travellers)
    .where(eq(travellers.tripId, tripId));
  await db
    .update(checklistItems)
    .set({ done: false, documentId: null })
    .where(and(eq(checklistItems.kind, 'visa'), inArray(checklistItems.travellerId, party)));
}

/** Runs inside `changeHousehold`. A trip that is there already is rewritten. */
export async function addTrip(
  context: Context,
  viewer: Viewer,
  fields: TripFields,
  { id }: { readonly id: string },
): Promise<void> {
  const { db, sealer, clock } = context;
  if (fields.travellerIds.length === 0) throw new Refusal('needsAudience');
  if (!validTripSchema.safeParse(fields).success) throw new Refusal('invalidInput');
  await requireMembers(context, viewer.householdId, fields.travellerIds, ROLES);

  const { startDate, endDate } = fields;
  const values = { startDate, endDate, sealed: sealer.seal(sealedTripSchema, fields) };
  const saved = await db
    .insert(trips)
    .values({ ...values, id, householdId: viewer.householdId, createdAt: clock.now() })
    .onConflictDoUpdate({
      target: trips.id,
      set: { ...values, version: sql`${trips.version} + 1` },
      setWhere: visibleTrips(viewer),
    })
    .returning({ id: trips.id });
  onlyRow(saved);
  if ((await db.$count(trips, visibleTrips(viewer))) > MAX_TRIPS) throw new Refusal('tooManyTrips');
  await setTravellers(context, viewer, id, fields.travellerIds);
}

/** The same travellers make the same trip, in whatever order they were chosen. */
function withSortedTravellers<Fields extends TripFields>(trip: Fields): Fields {
  return { ...trip, travellerIds: [...trip.travellerIds].sort() };
}

export function saveTrip(
  outer: Context,
  viewer: Viewer,
  id: string,
  fields: TripSave,
): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async (context) => {
    const [before] = await listTrips(context, viewer, eq(trips.id, id));
    refuseStaleEdit(before && withSortedTravellers(before), withSortedTravellers(fields));
    await addTrip(context, viewer, fields, { id });
    const isSamePlace = before?.destination.toLowerCase() === fields.destination.toLowerCase();
    if (before && !isSamePlace) await reopenVisaChecks(context, id);
  });
}

export function deleteTrip(outer: Context, viewer: Viewer, id: string): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async ({ db }) => {
    await db.delete(trips).where(and(visibleTrips(viewer), eq(trips.id, id)));
  });
}
