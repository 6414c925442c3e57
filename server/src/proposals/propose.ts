import type { MemberChange, Proposal } from '@pencilled/core/proposals';
import { NO_REMARKS } from '@pencilled/core/remarks';
import { eq } from 'drizzle-orm';

import { type Caller, requireAction } from '../access';
import { requireValidEvent } from '../calendar/store-events';
import type { Context } from '../context';
import { events } from '../db/tables/events';
import { notes } from '../db/tables/notes';
import { proposals } from '../db/tables/proposals';
import { reminders } from '../db/tables/reminders';
import { requireMembers } from '../family/require-members';
import { changeHousehold } from '../household/changes';
import { flagDuplicates } from '../reading/duplicates';
import { createProposals } from './create-proposals';
import { loadProposal } from './read-proposals';

/** An approved card's record takes its id, so a card must not borrow that of another record. */
async function isIdTaken({ db }: Context, id: string): Promise<boolean> {
  for (const table of [proposals, events, reminders, notes]) {
    if ((await db.$count(table, eq(table.id, id))) > 0) return true;
  }
  return false;
}

async function requireProposable(
  context: Context,
  caller: Caller,
  change: MemberChange,
): Promise<void> {
  if (change.kind === 'addEvent') await requireValidEvent(context, caller, change.event);
  if (change.kind !== 'addNote') return;
  requireAction(caller, 'proposeChildNotes');
  const { childId } = change.note;
  await requireMembers(context, caller.householdId, childId ? [childId] : [], ['child']);
}

/** A nanny's or a child's addition becomes a card that names them. A replay finds that card. */
export function propose(
  outer: Context,
  caller: Caller,
  id: string,
  change: MemberChange,
): Promise<Proposal> {
  const { householdId } = caller;
  const card = { change, sourcePhrase: '', phraseStart: null, remarks: NO_REMARKS };

  return changeHousehold(outer, householdId, async (context) => {
    if (!(await isIdTaken(context, id))) {
      await requireProposable(context, caller, change);
      const [checked = card] = await flagDuplicates(context, caller, [card]);
      const origin = { householdId, createdBy: 'member', authorId: caller.id } as const;
      await createProposals(context, origin, [{ ...checked, id }]);
    }
    return loadProposal(context, caller, id);
  });
}
