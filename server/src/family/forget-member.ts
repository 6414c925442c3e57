import { isDeepStrictEqual } from 'node:util';

import type { EventFields } from '@pencilled/core/events';
import type { Change, Proposal } from '@pencilled/core/proposals';
import { and, arrayContains, eq, inArray, or, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { events } from '../db/tables/events';
import { inboxItems } from '../db/tables/inbox';
import { proposals } from '../db/tables/proposals';
import { listProposals } from '../proposals/read-proposals';
import { resealProposal } from '../proposals/reseal';

/** An event that was for this child alone stays in the calendar, as the whole family's. */
async function forgetInEvents(
  { db }: Context,
  householdId: string,
  memberId: string,
): Promise<void> {
  const others = sql`array_remove(${events.childIds}, ${memberId}::uuid)`;
  await db
    .update(events)
    .set({
      childIds: others,
      wholeFamily: sql`cardinality(${others}) = 0`,
      version: sql`${events.version} + 1`,
    })
    .where(and(eq(events.householdId, householdId), arrayContains(events.childIds, [memberId])));
}

function eventWithout(event: EventFields, memberId: string): EventFields {
  return {
    ...event,
    childIds: event.childIds.filter((id) => id !== memberId),
    takerId: event.takerId === memberId ? null : event.takerId,
  };
}

function changeWithout(change: Change, memberId: string): Change {
  switch (change.kind) {
    case 'addEvent':
      return { ...change, event: eventWithout(change.event, memberId) };
    case 'moveEvent':
      return {
        ...change,
        before: eventWithout(change.before, memberId),
        event: eventWithout(change.event, memberId),
      };
    case 'cancelEvent':
      return { ...change, before: eventWithout(change.before, memberId) };
    case 'addTrip': {
      const travellerIds = change.trip.travellerIds.filter((id) => id !== memberId);
      return { ...change, trip: { ...change.trip, travellerIds } };
    }
    default:
      return change;
  }
}

function isOnlyAbout(change: Change, memberId: string): boolean {
  if (change.kind === 'addNote') return change.note.childId === memberId;
  return change.kind === 'addDocument' && change.document.memberId === memberId;
}

/** A document's card takes with it the inbox item that holds the document's picture. */
async function deleteCard({ db }: Context, { id, change, sourceItemId }: Proposal): Promise<void> {
  await db.delete(proposals).where(eq(proposals.id, id));
  if (change.kind === 'addDocument' && sourceItemId) {
    await db.delete(inboxItems).where(eq(inboxItems.id, sourceItemId));
  }
}

async function forgetInCard(context: Context, card: Proposal, memberId: string): Promise<void> {
  if (isOnlyAbout(card.change, memberId)) return deleteCard(context, card);
  const reasons = card.remarks.reasons.filter(({ childId }) => childId !== memberId);
  const without = {
    ...card,
    change: changeWithout(card.change, memberId),
    remarks: { ...card.remarks, reasons },
  };
  if (!isDeepStrictEqual(without, card)) await resealProposal(context, without);
}

/** Takes a member out of the lists and the sealed values, which no foreign key reaches. */
export async function forgetMember(
  context: Context,
  householdId: string,
  memberId: string,
): Promise<void> {
  await forgetInEvents(context, householdId, memberId);

  const matters = or(
    eq(proposals.status, 'pending'),
    inArray(proposals.kind, ['addNote', 'addDocument']),
  );
  const cards = await listProposals(context, and(eq(proposals.householdId, householdId), matters));
  for (const card of cards) await forgetInCard(context, card, memberId);
}
