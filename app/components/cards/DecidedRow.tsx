import type { Proposal } from '@pencilled/core/proposals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NewEventSheet } from '@/components/calendar/NewEventSheet';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useCardWords } from '@/hooks/use-card-words';
import { useEditor } from '@/hooks/use-editor';
import { useIsWaitingToSync } from '@/hooks/use-outbox';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';
import { openRecordOf } from '@/stores/cards-store';
import { joinDetails } from '@/utils/names';

/** An approved card leads to its record. A rejected event can still be copied into the form. */
export function DecidedRow({ proposal }: { readonly proposal: Proposal }): ReactNode {
  const { id, change, status, decidedBy } = proposal;
  const { t } = useTranslation();
  const words = useCardWords();
  const mayAdd = useCan('editSchedule');
  const isMyDecision = useSnapshot(({ me }) => me.id === decidedBy);
  const isUnsent = useIsWaitingToSync(id);
  const editor = useEditor();

  const isApproved = status === 'approved';
  const copyable = !isApproved && mayAdd && 'event' in change ? change.event : undefined;
  const hasPage = isApproved && ('event' in change || change.kind === 'addTrip');
  const remark = joinDetails(
    !isMyDecision && t('cards.decidedBy', { name: words.nameOf(decidedBy) }),
    isUnsent && t('sync.waitingToSync'),
    copyable && t('cards.copy'),
  );

  const copy = (): void => editor.open(<NewEventSheet initial={copyable} onClose={editor.close} />);

  return (
    <Row
      title={words.title(change)}
      subtitle={[words.when(change), remark].filter(Boolean).join('\n')}
      tone={isApproved ? 'text' : 'muted'}
      trailing={
        isApproved ? (
          <Badge tone="good" label={t('cards.approved')} />
        ) : (
          <Badge tone="danger" label={t('cards.rejected')} />
        )
      }
      onPress={hasPage ? () => openRecordOf(proposal) : copyable && copy}
    />
  );
}
