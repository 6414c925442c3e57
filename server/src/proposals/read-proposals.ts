import { cardSchema, type Proposal } from '@pencilled/core/proposals';
import { subDays } from 'date-fns';
import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import { type Caller, type Viewer, visibleFamilyProposals, visibleProposals } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { type ProposalRow, proposals } from '../db/tables/proposals';

const RECENT_DAYS = 14;
const RECENT_CARDS = 30;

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

/** The latest decisions, newest first. For a nanny or a child: what became of their own cards. */
export async function listDecidedProposals(context: Context, viewer: Viewer): Promise<Proposal[]> {
  const isRecent = gt(proposals.decidedAt, subDays(context.clock.now(), RECENT_DAYS));
  const rows = await context.db
    .select()
    .from(proposals)
    .where(and(visibleFamilyProposals(viewer), isRecent))
    .orderBy(desc(proposals.decidedAt), desc(proposals.position))
    .limit(RECENT_CARDS);
  return rows.map((row) => toProposal(context, row));
}

export async function findProposalRow(
  { db }: Context,
  caller: Caller,
  id: string,
): Promise<ProposalRow> {
  const isIt = and(visibleProposals(caller), eq(proposals.id, id));
  return onlyRow(await db.select().from(proposals).where(isIt));
}

export async function loadProposal(
  context: Context,
  caller: Caller,
  id: string,
): Promise<Proposal> {
  return toProposal(context, await findProposalRow(context, caller, id));
}
