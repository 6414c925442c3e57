import type { ChecklistItem } from '@pencilled/core/trips';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedNotice } from '@/components/lock/LockedNotice';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { DocumentList } from '@/components/vault/DocumentList';
import { documentsQuery } from '@/services/documents';
import { useLock } from '@/stores/lock-store';

interface ChoiceProps {
  readonly item: ChecklistItem;
  readonly onLink: (documentId: string) => void;
}

interface Props extends ChoiceProps {
  readonly onClose: () => void;
}

/** The traveller's own come first. The rest are offered too, since one policy may cover a family. */
function DocumentChoices({ item, onLink }: ChoiceProps): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(documentsQuery);
  if (!query.data) return <Pending query={query} />;

  const own = query.data.filter(({ memberId }) => memberId === item.memberId);
  const others = query.data.filter(({ memberId }) => memberId !== item.memberId);
  return (
    <DocumentList
      documents={[...own, ...others]}
      selectedId={item.document?.id ?? null}
      onSelect={onLink}
      empty={
        <Notice
          icon="passport"
          title={t('vault.empty.title')}
          text={t('trips.item.nothingToLink')}
        />
      }
    />
  );
}

export function LinkSheet({ onClose, ...choices }: Props): ReactNode {
  const { t } = useTranslation();
  const isUnlocked = useLock((lock) => lock.isUnlocked);

  return (
    <SheetFrame title={t('trips.item.link')} onClose={onClose}>
      {isUnlocked ? <DocumentChoices {...choices} /> : <LockedNotice title={t('vault.locked')} />}
    </SheetFrame>
  );
}
