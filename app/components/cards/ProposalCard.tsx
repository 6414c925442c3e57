import type { Proposal } from '@pencilled/core/proposals';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { useCardAsDecided } from '@/hooks/use-cards';
import { useEditor } from '@/hooks/use-editor';
import type { Decision } from '@/services/writes';
import { decideCard } from '@/stores/cards-store';
import { showFailure } from '@/stores/toast-store';
import { approvalOf, type Review } from '@/utils/card-review';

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
  const { id, isPrivate } = proposal;
  const editor = useEditor();
  const card = useCardAsDecided(proposal);
  const [wasWaiting] = useState(card.status === 'pending');
  const { isPending, mutate: decide } = useMutation({
    mutationFn: (decision: Decision) => decideCard(proposal, decision),
    onError: showFailure,
  });

  function edit(review: Review): void {
    editor.open(
      <CardEditor id={id} isPrivate={isPrivate} review={review} onClose={editor.close} />,
    );
  }

  if (card.status !== 'pending') {
    return (
      <Settling isAnimated={wasWaiting && card.status === 'approved'}>
        <DecidedRow proposal={card} />
      </Settling>
    );
  }
  return (
    <WaitingNote
      proposal={card}
      isBusy={isPending}
      onApprove={(review) => decide({ kind: 'approve', id, body: approvalOf(review) })}
      onReject={() => decide({ kind: 'reject', id })}
      onEdit={edit}
      onShowQuote={onShowQuote && (() => onShowQuote(proposal))}
    />
  );
}
