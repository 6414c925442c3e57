import type { Change, Proposal } from '@pencilled/core/proposals';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useCardAsDecided } from '@/hooks/use-cards';
import type { Decision } from '@/services/writes';
import { decideCard } from '@/stores/cards-store';
import { showFailure } from '@/stores/toast-store';

import { CardEditor } from './CardEditor';
import { DecidedRow } from './DecidedRow';
import { Settling } from './Settling';
import { WaitingNote } from './WaitingNote';

interface Props {
  readonly proposal: Proposal;
  /** Finds the card's quote in its letter. */
  readonly onShowQuote?: (proposal: Proposal) => void;
}

/** A sticky note while it waits, and a ruled row once it is decided. It brings its own margins. */
export function ProposalCard({ proposal, onShowQuote }: Props): ReactNode {
  const { id } = proposal;
  const { data, isPending, mutateAsync } = useMutation({
    mutationFn: (decision: Decision) => decideCard(proposal, decision),
  });
  const card = useCardAsDecided(data?.id === id ? data : proposal);
  const [wasWaiting] = useState(card.status === 'pending');
  const [edited, setEdited] = useState<Change>();

  const approve = (body: Change): Promise<unknown> => mutateAsync({ kind: 'approve', id, body });

  return (
    <>
      {card.status === 'pending' ? (
        <WaitingNote
          proposal={card}
          isBusy={isPending}
          onApprove={(change) => approve(change).catch(showFailure)}
          onReject={() => mutateAsync({ kind: 'reject', id }).catch(showFailure)}
          onEdit={setEdited}
          onShowQuote={onShowQuote && (() => onShowQuote(proposal))}
        />
      ) : (
        <Settling isAnimated={wasWaiting && card.status === 'approved'}>
          <DecidedRow proposal={card} />
        </Settling>
      )}
      {edited && (
        <CardEditor
          change={edited}
          isPrivate={card.isPrivate}
          onSave={approve}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
}
