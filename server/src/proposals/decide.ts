import { isDeepStrictEqual } from 'node:util';

import type { Approval, Change, Proposal } from '@pencilled/core/proposals';
import { and, eq } from 'drizzle-orm';

import { type Caller, proposalAudience, requireMayDecide } from '../access';
import { type Context, inTransaction } from '../context';
import { type ProposalRow, proposals } from '../db/tables/proposals';
import { listMembers } from '../family/members';
import { changeHousehold } from '../household/changes';
import { publish } from '../live/publish';
import { Refusal } from '../refusal';
import { makeRecord } from './make-record';
import { flagWaitingOldNews } from './old-news';
import { findProposalRow, loadProposal, sealedProposalSchema, toProposal } from './read-proposals';
import { refuseDouble } from './refuse-double';

interface Decision {
  readonly status: 'approved' | 'rejected';
  /** The card with the fields that were approved. */
  readonly approved?: Proposal;
  readonly addAnyway?: boolean;
}

/** Once a document is in the vault, its card keeps neither its number nor any of its text. */
function cardToKeep(card: Proposal): Proposal {
  if (card.change.kind !== 'addDocument') return card;
  const change = { ...card.change, document: { ...card.change.document, number: '' } };
  return { ...card, change, sourcePhrase: '', phraseStart: null };
}

/** The same parent may have approved the card with other edits on a second phone. */
function isReplay(caller: Caller, decided: Proposal, { status, approved }: Decision): boolean {
  if (decided.decidedBy !== caller.id || decided.status !== status) return false;
  return !approved || isDeepStrictEqual(cardToKeep(approved).change, decided.change);
}

/** A replay of one's own decision is harmless. Anyone else is told who came first. */
async function answerLateDecision(
  context: Context,
  caller: Caller,
  id: string,
  decision: Decision,
): Promise<Proposal> {
  const proposal = await loadProposal(context, caller, id);
  if (isReplay(caller, proposal, decision)) return proposal;
  const family = await listMembers(context, caller);
  const first = family.find((member) => member.id === proposal.decidedBy);
  throw new Refusal('alreadyDecided', first && { name: first.displayName });
}

async function settle(
  context: Context,
  caller: Caller,
  id: string,
  decision: Decision,
): Promise<Proposal> {
  const { status, approved, addAnyway } = decision;
  const sealed = approved && context.sealer.seal(sealedProposalSchema, cardToKeep(approved));
  const [row] = await context.db
    .update(proposals)
    .set({ status, sealed, decidedBy: caller.id, decidedAt: context.clock.now() })
    .where(and(eq(proposals.id, id), eq(proposals.status, 'pending')))
    .returning();
  if (!row) return answerLateDecision(context, caller, id, decision);

  if (approved) {
    if (!addAnyway) await refuseDouble(context, caller, approved.change);
    await makeRecord(context, caller, approved);
    await flagWaitingOldNews(context, caller, approved.change);
  }
  return toProposal(context, row);
}

/** Only the login's own phones hear of it, and the household's revision stays as it is. */
function settlePrivately(
  outer: Context,
  caller: Caller,
  row: ProposalRow,
  decision: Decision,
): Promise<Proposal> {
  return inTransaction(outer, async (context) => {
    const frame = { type: 'proposal.created', id: row.id } as const;
    await publish(context, row.householdId, proposalAudience(row), frame);
    return settle(context, caller, row.id, decision);
  });
}

function decide(
  outer: Context,
  caller: Caller,
  row: ProposalRow,
  decision: Decision,
): Promise<Proposal> {
  const { id, householdId } = row;
  if (row.status !== 'pending') return answerLateDecision(outer, caller, id, decision);
  if (row.privateLoginId) return settlePrivately(outer, caller, row, decision);
  return changeHousehold(outer, householdId, (context) => settle(context, caller, id, decision));
}

function targetOf(change: Change): string {
  return 'eventId' in change ? `${change.kind} ${change.eventId}` : change.kind;
}

/** The fields may have been edited, but not the card's kind, nor the event that it changes. */
export async function approveProposal(
  context: Context,
  caller: Caller,
  id: string,
  { addAnyway, ...change }: Approval,
): Promise<Proposal> {
  const row = await findProposalRow(context, caller, id);
  requireMayDecide(caller, row);
  const proposal = toProposal(context, row);
  if (targetOf(change) !== targetOf(proposal.change)) throw new Refusal('invalidInput');
  const approved = { ...proposal, change };
  return decide(context, caller, row, { status: 'approved', approved, addAnyway });
}

export async function rejectProposal(
  context: Context,
  caller: Caller,
  id: string,
): Promise<Proposal> {
  const row = await findProposalRow(context, caller, id);
  requireMayDecide(caller, row);
  return decide(context, caller, row, { status: 'rejected' });
}
