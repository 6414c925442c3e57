import type { EventAudience } from '@pencilled/core/events';
import { nextStartDay } from '@pencilled/core/occurrences';
import type { Proposal } from '@pencilled/core/proposals';
import { create } from 'zustand';

import { unlockedApi } from '@/services/api';
import { services } from '@/services/device/services';
import { queryClient } from '@/services/queries';
import { type Decision, isDecision, requestFor } from '@/services/writes';
import { type CardKind, needsUnlock } from '@/utils/cards';
import { eventRecordId } from '@/utils/record-ids';

import { linkDeviceCalendarIfUnasked } from './device-calendar-store';
import { useHousehold } from './household-store';
import { goTo } from './navigation-store';
import { discardEntries, useOutbox } from './outbox-queue';
import { queueWrite } from './outbox-store';
import { showFailure } from './toast-store';

/** The answers to "Who is this for?", by card. They outlast a card that scrolls out of its list. */
export const useChosenAudiences = create<Record<string, EventAudience>>(() => ({}));

export function chooseAudience(cardIds: readonly string[], audience: EventAudience): void {
  useChosenAudiences.setState(Object.fromEntries(cardIds.map((id) => [id, audience])));
}

function markApprovals(decisions: readonly Decision[]): void {
  const approved = decisions.filter((decision) => decision.kind === 'approve');
  if (approved.length > 0) void services().system.tapHaptic();
  if (approved.some(({ body }) => 'event' in body)) {
    linkDeviceCalendarIfUnasked().catch(showFailure);
  }
}

/** For the family's cards, which may be decided with no connection. */
export async function queueDecisions(decisions: readonly Decision[]): Promise<void> {
  const overruled = useOutbox
    .getState()
    .entries.filter(({ state, write }) => state === 'setAside' && isDecision(write))
    .filter(({ write }) => decisions.some(({ id }) => id === write.id));
  await queueWrite(...decisions);
  markApprovals(decisions);
  if (overruled.length > 0) await discardEntries(overruled);
}

/** A card that needs unlock must never rest in the outbox. */
export async function decideCard(card: CardKind, decision: Decision): Promise<void> {
  if (!needsUnlock(card)) return queueDecisions([decision]);
  await unlockedApi.send(requestFor(decision));
  markApprovals([decision]);
  await queryClient.invalidateQueries();
}

/** Goes to the event or the trip that an approved card made. */
export function openRecordOf({ id, change }: Proposal): void {
  if (!('event' in change)) return goTo('trips', id);
  // A moved event keeps its id, but an occurrence that left its series takes the card's.
  const hasCardsId = useHousehold.getState().snapshot?.events.some((event) => event.id === id);
  const eventId = change.kind === 'moveEvent' && !hasCardsId ? change.eventId : id;
  const { date } = change.event;
  goTo('week', eventRecordId(eventId, nextStartDay(change.event, date) ?? date));
}
