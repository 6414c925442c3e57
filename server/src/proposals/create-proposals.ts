import { randomUUID } from 'node:crypto';

import type { Card, Proposal } from '@pencilled/core/proposals';

import { proposalAudience } from '../access';
import type { Context } from '../context';
import { proposals } from '../db/tables/proposals';
import { publish } from '../live/publish';
import { sealedProposalSchema, toProposal } from './read-proposals';

interface Origin {
  readonly householdId: string;
  readonly createdBy: Proposal['createdBy'];
  readonly authorId: string | null;
  readonly sourceItemId?: string;
  readonly sourceTitle?: string;
  readonly chatMessageId?: string;
  readonly privateLoginId?: string | null;
}

/** Saves pending cards. Family cards are saved inside `changeHousehold`; private ones never are. */
export async function createProposals(
  context: Context,
  { sourceTitle = '', ...origin }: Origin,
  cards: readonly (Card & { id?: string })[],
): Promise<Proposal[]> {
  if (cards.length === 0) return [];
  const values = cards.map((card) => ({
    ...origin,
    id: card.id ?? randomUUID(),
    kind: card.change.kind,
    sealed: context.sealer.seal(sealedProposalSchema, { ...card, sourceTitle }),
    createdAt: context.clock.now(),
  }));
  const rows = await context.db.insert(proposals).values(values).returning();

  for (const row of rows) {
    const frame = { type: 'proposal.created', id: row.id } as const;
    await publish(context, row.householdId, proposalAudience(row), frame);
  }
  return rows.map((row) => toProposal(context, row));
}
