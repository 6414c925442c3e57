import { firstYearOf } from '@pencilled/core/occurrences';
import type { Change } from '@pencilled/core/proposals';
import { isSameChange } from '@pencilled/core/same-event';

import type { Viewer } from '../access';
import { listEvents } from '../calendar/read-events';
import type { Context } from '../context';
import { Refusal } from '../refusal';
import { listTrips } from '../trips/read-trips';

/** The saved records that a change could double, each written as the change that would add it. */
async function listSavedAlike(context: Context, viewer: Viewer, change: Change): Promise<Change[]> {
  if (change.kind === 'addTrip') {
    const trips = await listTrips(context, viewer);
    return trips.map((trip) => ({ kind: 'addTrip', trip }));
  }
  if (change.kind !== 'addEvent') return [];
  const events = await listEvents(context, viewer, firstYearOf(change.event));
  return events.map((event) => ({ kind: 'addEvent', event }));
}

/** The phone that approves may not have heard yet that the card's twin was approved. */
export async function refuseDouble(
  context: Context,
  viewer: Viewer,
  change: Change,
): Promise<void> {
  const saved = await listSavedAlike(context, viewer, change);
  if (saved.some((each) => isSameChange(each, change))) throw new Refusal('alreadyAdded');
}
