import type { EventAudience } from '@pencilled/core/events';
import type { Change, Proposal } from '@pencilled/core/proposals';

import { isComplete, type Present, reviewCard } from './card-review';
import { needsUnlock } from './cards';

interface SafeApproval {
  readonly kind: 'approve';
  readonly id: string;
  readonly body: Change;
}

/** What "Approve all" takes: each complete, unflagged card that concerns the family. */
export function safeApprovals(
  undecided: readonly Proposal[],
  present: Present,
  audiences: Record<string, EventAudience>,
): SafeApproval[] {
  return undecided.flatMap((card) => {
    if (card.remarks.concerns === 'otherClasses' || needsUnlock(card)) return [];
    const { change, flags } = reviewCard(card, present, audiences[card.id]);
    const isSafe = flags.length === 0 && isComplete(change);
    return isSafe ? { kind: 'approve', id: card.id, body: change } : [];
  });
}
