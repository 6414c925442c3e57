import type { Proposal } from '@pencilled/core/proposals';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { useUndecided } from '@/hooks/use-cards';
import { useCan } from '@/hooks/use-snapshot';
import { queueDecisions } from '@/stores/cards-store';

/** Rejects every card of a letter that is still waiting, the folded ones too. */
export function DismissRestButton({
  proposals,
}: {
  readonly proposals: readonly Proposal[];
}): ReactNode {
  const { t } = useTranslation();
  const mayDecide = useCan('decideProposals');
  const undecided = useUndecided(proposals);
  const [isAsking, setIsAsking] = useState(false);
  const count = undecided.length;
  if (!mayDecide || count === 0) return null;

  return (
    <Block>
      <Button
        kind="quiet"
        icon="notification-clear-all"
        label={t(count < proposals.length ? 'cards.dismiss.rest' : 'cards.dismiss.all', {
          number: count,
        })}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmWorkSheet
          title={t('cards.dismiss.title', { count })}
          text={t('cards.dismiss.text')}
          confirm={{ label: t('cards.dismiss.confirm') }}
          work={() => queueDecisions(undecided.map(({ id }) => ({ kind: 'reject', id })))}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Block>
  );
}
