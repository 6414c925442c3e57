import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import type { OutboxEntry } from '@/services/outbox-entries';

import { SetAsideEntry } from './SetAsideEntry';

interface Props {
  readonly entries: readonly OutboxEntry[];
  readonly onClose: () => void;
}

export function SetAsideSheet({ entries, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('sync.setAside.title')} onClose={onClose}>
      {entries.map((entry) => (
        <SetAsideEntry key={entry.position} entry={entry} />
      ))}
    </Sheet>
  );
}
