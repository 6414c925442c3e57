import { type Proposal, proposalsSchema } from '@pencilled/core/proposals';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { api } from '@/services/api';
import { isUnderWay } from '@/services/outbox-rules';
import { type Decision, isDecision } from '@/services/writes';
import { type OutboxState, useOutbox } from '@/stores/outbox-queue';

import { useSnapshot } from './use-snapshot';

const NO_CARDS: Proposal[] = [];

/** What this phone has decided of a card, unless the server did not take it. */
function decisionOn(id: string, { entries, delivered }: OutboxState): Decision | undefined {
  return [...entries, ...delivered]
    .filter((entry) => entry.write.id === id && isUnderWay(entry))
    .map(({ write }) => write)
    .find(isDecision);
}

/** A card with this phone's decision laid over it, until the server's copy has caught up. */
export function useCardAsDecided(card: Proposal): Proposal {
  const decidedBy = useSnapshot(({ me }) => me.id);
  const decision = useOutbox((outbox) => decisionOn(card.id, outbox));
  if (!decision || card.status !== 'pending') return card;
  if (decision.kind === 'reject') return { ...card, decidedBy, status: 'rejected' };
  return { ...card, decidedBy, status: 'approved', change: decision.body };
}

/** Those of the cards that neither the server nor this phone has seen decided. */
export function useUndecided(cards: readonly Proposal[]): Proposal[] {
  return useOutbox(
    useShallow((outbox) =>
      cards.filter(({ id, status }) => status === 'pending' && !decisionOn(id, outbox)),
    ),
  );
}

/** Newest first. With no connection there are none. */
export function useRecentlyDecided(enabled: boolean): Proposal[] {
  const { data } = useQuery({
    queryKey: ['cards', 'decided'],
    queryFn: () => api.get('/proposals/decided', proposalsSchema),
    enabled,
  });
  return data ?? NO_CARDS;
}

/** The waiting cards. One that is decided while they are shown keeps its place among them. */
export function useWaitingCards(decided: readonly Proposal[]): Proposal[] {
  const pending = useSnapshot(({ proposals }) => proposals);
  const [shown, setShown] = useState(pending);
  const shownIds = new Set(shown.map(({ id }) => id));
  const arrived = pending.filter(({ id }) => !shownIds.has(id));
  if (arrived.length > 0) setShown([...shown, ...arrived]);

  const latest = new Map([...pending, ...decided].map((card) => [card.id, card]));
  return useOutbox(
    useShallow((outbox) =>
      shown.flatMap((card) => latest.get(card.id) ?? (decisionOn(card.id, outbox) ? card : [])),
    ),
  );
}
