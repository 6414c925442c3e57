import { randomUUID } from 'node:crypto';

import { MAX_TRIPS } from '@pencilled/core/limits';
import { ROLES } from '@pencilled/core/members';
import {
  BUILT_ITEM_KINDS,
  type Trip,
  type TripFields,
  validTripSchema,
} from '@pencilled/core/trips';
import { and, eq, inArray, notInArray } from 'drizzle-orm';

import { type Viewer, visibleTrips } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { checklistItems, travellers, trips } from '../db/tables/trips';
import { requireMembers } from '../family/require-members';
import { changeHousehold } from '../household/changes';
import { Refusal } from '../refusal';
import { listTrips, sealedTripSchema } from './read-trips';

/** Those who stay keep their checklist. Each newcomer gets a fresh one. */
async function setTravellers({ db, clock }: Context, viewer: Viewer, trip: Trip): Promise<void> {
  const common = { householdId: viewer.householdId, createdAt: clock.now() };
  const { id: tripId, travellerIds } = trip;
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
    .set({ done: false })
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
    .onConflictDoUpdate({ target: trips.id, set: values, setWhere: visibleTrips(viewer) })
    .returning({ id: trips.id });
  onlyRow(saved);
  if ((await db.$count(trips, visibleTrips(viewer))) > MAX_TRIPS) throw new Refusal('tooManyTrips');
  await setTravellers(context, viewer, { ...fields, id });
}

export function saveTrip(
  outer: Context,
  viewer: Viewer,
  id: string,
  fields: TripFields,
): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async (context) => {
    const [before] = await listTrips(context, viewer, eq(trips.id, id));
    await addTrip(context, viewer, fields, { id });
    if (before && before.destination !== fields.destination) await reopenVisaChecks(context, id);
  });
}

export function deleteTrip(outer: Context, viewer: Viewer, id: string): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async ({ db }) => {
    await db.delete(trips).where(and(visibleTrips(viewer), eq(trips.id, id)));
  });
}
