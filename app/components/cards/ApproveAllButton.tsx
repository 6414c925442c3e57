import type { Proposal } from '@pencilled/core/proposals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { usePresent, useUndecided } from '@/hooks/use-cards';
import { useCan } from '@/hooks/use-snapshot';
import type { Decision } from '@/services/writes';
import { queueDecisions, useChosenAudiences } from '@/stores/cards-store';
import { showFailure } from '@/stores/toast-store';
import { isComplete, reviewCard, withAudience } from '@/utils/card-review';

/** An approval for each complete, unflagged card that concerns the family. */
function useSafeApprovals(proposals: readonly Proposal[]): Decision[] {
  const present = usePresent();
  const audiences = useChosenAudiences();

  return proposals.flatMap((proposal) => {
    const { id, status, remarks } = proposal;
    if (status !== 'pending' || remarks.concerns === 'otherClasses') return [];
    const { change, flags } = reviewCard(proposal, present);
    const body = withAudience(change, audiences[id]);
    const isSafe = flags.length === 0 && isComplete(body) && body.kind !== 'addDocument';
    return isSafe ? { kind: 'approve', id, body } : [];
  });
}

export function ApproveAllButton({
  proposals,
}: {
  readonly proposals: readonly Proposal[];
}): ReactNode {
  const { t } = useTranslation();
  const mayDecide = useCan('decideProposals');
  const safe = useSafeApprovals(proposals);
  const undecided = useUndecided(proposals);

  const approvals = safe.filter(({ id }) => undecided.some((card) => card.id === id));
  if (!mayDecide || approvals.length < 2) return null;
  return (
    <Button
      kind="link"
      label={t('cards.approveAll', { number: approvals.length })}
      onPress={() => queueDecisions(approvals).catch(showFailure)}
      style={styles.button}
    />
  );
}

/** It overhangs its line, so that the cards stay where they are when it goes. */
const styles = StyleSheet.create({ button: { margin: -8 } });
