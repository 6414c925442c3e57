/** Steps for server and app tests alike. */
import { randomUUID } from 'node:crypto';

export const BOOKING = `Booking confirmation ABC123
Passengers: Elena Volkova, Leo Volkov
Outbound flight UT101, London to Lisbon, 24 July 2027, departs 09:40
Return flight UT102, Lisbon to London, 7 August 2027, departs 18:15`;

/** Saves a trip to Portugal, or what `known` makes of it, and returns its id. */
export async function planTrip(parent, travellers, { id = randomUUID(), ...known } = {}) {
  await parent.put(`/trips/${id}`, {
    destination: 'Portugal',
    startDate: '2027-07-24',
    endDate: '2027-08-07',
    travellerIds: travellers.map((traveller) => traveller.id),
    ...known,
  });
  return id;
}

/** A fresh one holds the passport, the visa and the insurance, in that order. */
export async function checklistOf(parent, tripId, traveller) {
  const { items } = await parent.get(`/trips/${tripId}`);
  return items.filter(({ memberId }) => memberId === traveller.id);
}
