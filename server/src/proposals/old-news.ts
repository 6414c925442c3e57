import { isDeepStrictEqual } from 'node:util';

import type { EventFields } from '@pencilled/core/events';
import type { Card, Change } from '@pencilled/core/proposals';
import type { Flag } from '@pencilled/core/remarks';
import { isSameEvent } from '@pencilled/core/same-event';
import { desc } from 'drizzle-orm';

import { approvedAlterations, type Viewer } from '../access';
import type { Context } from '../context';
import { proposals } from '../db/tables/proposals';
import { listPendingProposals, toProposal } from './read-proposals';
import { resealProposal } from './reseal';

const MOST_ALTERATIONS = 100;

/** The occurrences that a change takes off their days. */
function takenOffBy(change: Change): EventFields[] {
  if (change.kind === 'cancelEvent' && !change.isReplaced) {
    return change.dates.map((date) => ({ ...change.before, date }));
  }
  const leavesDay = change.kind === 'moveEvent' && change.event.date !== change.before.date;
  return leavesDay ? [change.before] : [];
}

/** Whether `change` would put back on its day what `approved` took off it. */
function undoes(change: Change, approved: Change): boolean {
  if (!('event' in change)) return false;
  if (change.kind === 'moveEvent' && takenOffBy(change).length === 0) return false;
  return takenOffBy(approved).some((gone) => isSameEvent(gone, change.event));
}

/** `approved` starts with the latest. */
export function flagIfOldNews<Flagged extends Card>(
  card: Flagged,
  approved: readonly Change[],
): Flagged {
  const { change, remarks } = card;
  const undone = approved.find((each) => undoes(change, each));
  if (!undone || !('event' in change)) return card;

  const doubt = undone.kind === 'moveEvent' ? 'wasMoved' : 'wasCancelled';
  const flag: Flag = { kind: 'dateDisagrees', foundDate: change.event.date, doubt };
  const others = remarks.flags.filter((each) => !isDeepStrictEqual(each, flag));
  return { ...card, remarks: { ...remarks, flags: [flag, ...others] } };
}

export async function listLatestAlterations(context: Context, viewer: Viewer): Promise<Change[]> {
  const rows = await context.db
    .select()
    .from(proposals)
    .where(approvedAlterations(viewer))
    .orderBy(desc(proposals.decidedAt), desc(proposals.position))
    .limit(MOST_ALTERATIONS);
  return rows.map((row) => toProposal(context, row).change);
}

/** A second card for an event may still be waiting when that event is moved or cancelled. */
export async function flagWaitingOldNews(
  context: Context,
  viewer: Viewer,
  approved: Change,
): Promise<void> {
  if (takenOffBy(approved).length === 0) return;
  const waiting = await listPendingProposals(context, viewer);
  for (const card of waiting.filter(({ change }) => undoes(change, approved))) {
    await resealProposal(context, flagIfOldNews(card, [approved]));
  }
}
