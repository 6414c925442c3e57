import type { Proposal } from '@pencilled/core/proposals';
import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { proposals } from '../db/tables/proposals';
import { sealedProposalSchema } from './read-proposals';

export async function resealProposal({ db, sealer }: Context, card: Proposal): Promise<void> {
  const sealed = sealer.seal(sealedProposalSchema, card);
  await db.update(proposals).set({ sealed }).where(eq(proposals.id, card.id));
}
