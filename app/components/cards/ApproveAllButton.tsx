import type { Proposal } from '@pencilled/core/proposals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useUndecided } from '@/hooks/use-cards';
import { useCan, useDerived } from '@/hooks/use-snapshot';
import { queueDecisions, useChosenAudiences } from '@/stores/cards-store';
import { showFailure } from '@/stores/toast-store';
import { safeApprovals } from '@/utils/safe-approvals';

export function ApproveAllButton({
  proposals,
}: {
  readonly proposals: readonly Proposal[];
}): ReactNode {
  const { t } = useTranslation();
  const mayDecide = useCan('decideProposals');
  const audiences = useChosenAudiences();
  const undecided = useUndecided(proposals);
  const approvals = useDerived((present) => safeApprovals(undecided, present, audiences));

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
