import {
  type Trip,
  type TripDetail,
  tripFieldsSchema,
  type TripSummary,
} from '@pencilled/core/trips';
import { and, eq, type SQL } from 'drizzle-orm';

import { type Viewer, visibleTrips } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { members } from '../db/tables/members';
import { travellers, trips } from '../db/tables/trips';
import { loadChecklists } from './read-checklists';

export const sealedTripSchema = tripFieldsSchema.pick({ destination: true });

/** The earliest comes first. */
export async function listTrips(
  { db, sealer }: Context,
  viewer: Viewer,
  filter?: SQL,
): Promise<Trip[]> {
  const wanted = and(visibleTrips(viewer), filter);
  const rows = await db.select().from(trips).where(wanted).orderBy(trips.startDate, trips.id);
  const going = await db
    .select({ tripId: travellers.tripId, memberId: travellers.memberId })
    .from(travellers)
    .innerJoin(trips, eq(trips.id, travellers.tripId))
    .innerJoin(members, eq(members.id, travellers.memberId))
    .where(wanted)
    .orderBy(members.position);

  return rows.map(({ id, startDate, endDate, version, sealed }) => ({
    ...sealer.open(sealedTripSchema, sealed),
    id,
    startDate,
    endDate,
    version,
    travellerIds: going.filter(({ tripId }) => tripId === id).map(({ memberId }) => memberId),
  }));
}

export async function findTrip(context: Context, viewer: Viewer, id: string): Promise<Trip> {
  return onlyRow(await listTrips(context, viewer, eq(trips.id, id)));
}

export async function loadTrip(context: Context, viewer: Viewer, id: string): Promise<TripDetail> {
  return onlyRow(await loadChecklists(context, viewer, [await findTrip(context, viewer, id)]));
}

export async function listTripSummaries(context: Context, viewer: Viewer): Promise<TripSummary[]> {
  const all = await listTrips(context, viewer);
  const notOver = all.filter(({ endDate }) => endDate >= viewer.today);
  const checked = await loadChecklists(context, viewer, notOver);

  return all.map((trip) => {
    const items = checked.find(({ id }) => id === trip.id)?.items ?? [];
    return { ...trip, warningCount: items.filter(({ warning }) => warning).length };
  });
}
