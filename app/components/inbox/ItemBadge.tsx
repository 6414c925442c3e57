import type { InboxItem } from '@pencilled/core/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { useIsStillReading } from '@/hooks/use-is-still-reading';
import { useCan } from '@/hooks/use-snapshot';

export function ItemBadge({ item }: { readonly item: InboxItem }): ReactNode {
  const { t } = useTranslation();
  const isStillReading = useIsStillReading(item);
  const canDecide = useCan('decideProposals');

  switch (item.status) {
    case 'new':
      return (
        <Badge
          tone="accent"
          label={t(`inbox.status.${item.isAlreadySent ? 'alreadySent' : 'new'}`)}
        />
      );
    case 'processing':
      return (
        <Badge
          tone="accent"
          label={t(`inbox.status.${isStillReading ? 'stillReading' : 'reading'}`)}
        />
      );
    case 'proposed':
      return canDecide ? (
        <Badge tone="warning" label={t('inbox.status.toReview', { number: item.pendingCards })} />
      ) : (
        <Badge tone="warning" label={t('inbox.status.withParents')} />
      );
    case 'done':
      return <Badge tone="good" label={t('inbox.status.done')} />;
    case 'failed':
      return <Badge tone="danger" label={t('inbox.status.failed')} />;
  }
}
