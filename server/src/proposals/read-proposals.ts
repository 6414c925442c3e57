import { cardSchema, type Proposal } from '@pencilled/core/proposals';
import { and, eq, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { type Viewer, visibleFamilyProposals } from '../access';
import type { Context } from '../context';
import { type ProposalRow, proposals } from '../db/tables/proposals';

export const sealedProposalSchema = cardSchema.extend({ sourceTitle: z.string() });

export function toProposal({ sealer }: Context, row: ProposalRow): Proposal {
  return {
    ...sealer.open(sealedProposalSchema, row.sealed),
    id: row.id,
    sourceItemId: row.sourceItemId,
    chatMessageId: row.chatMessageId,
    createdBy: row.createdBy,
    authorId: row.authorId,
    isPrivate: row.privateLoginId !== null,
    status: row.status,
    decidedBy: row.decidedBy,
    decidedAt: row.decidedAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

/** In the order that they were made. The filter must include one from `access.ts`. */
export async function listProposals(
  context: Context,
  filter: SQL | undefined,
): Promise<Proposal[]> {
  const rows = await context.db.select().from(proposals).where(filter).orderBy(proposals.position);
  return rows.map((row) => toProposal(context, row));
}

export function listPendingProposals(context: Context, viewer: Viewer): Promise<Proposal[]> {
  const isPending = eq(proposals.status, 'pending');
  return listProposals(context, and(visibleFamilyProposals(viewer), isPending));
}
