import type { InboxItem, ItemKind } from '@pencilled/core/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useItemWords } from '@/hooks/use-item-words';
import { useSnapshot } from '@/hooks/use-snapshot';
import { canRetryHelp } from '@/utils/letter-failures';
import { kindOfQueued, type QueuedLetter } from '@/utils/queued-letter';

import { ItemBadge } from './ItemBadge';

interface RowProps {
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

const ICONS: Record<ItemKind | 'booking' | 'identityDocument', IconName> = {
  text: 'text-box',
  photo: 'camera',
  pdf: 'file-pdf-box',
  voice: 'microphone',
  booking: 'ticket-confirmation',
  identityDocument: 'passport',
};

export function ItemRow({ item, ...row }: RowProps & { readonly item: InboxItem }): ReactNode {
  const words = useItemWords();
  return (
    <Row
      {...row}
      icon={ICONS[item.subject === 'letter' ? item.kind : item.subject]}
      title={words.title(item)}
      subtitle={words.sent(item)}
      trailing={<ItemBadge item={item} />}
    />
  );
}

/** A letter that is still on the phone. */
export function QueuedRow({
  letter,
  ...row
}: RowProps & { readonly letter: QueuedLetter }): ReactNode {
  const { t } = useTranslation();
  const submittedBy = useSnapshot(({ me }) => me.id);
  const sent = useItemWords().sent({ ...letter, submittedBy });
  const kind = kindOfQueued(letter);
  const { failure, progress = 0 } = letter;

  function badge(): ReactNode {
    if (!failure) return <Badge tone="accent" label={`${Math.round(progress * 100)}%`} />;
    if (canRetryHelp(failure.code)) return <Badge tone="accent" label={t('inbox.status.new')} />;
    return <Badge tone="danger" label={t('inbox.status.failed')} />;
  }

  return (
    <Row
      {...row}
      icon={ICONS[kind]}
      title={t(`inbox.kinds.${kind}`)}
      subtitle={failure ? t('inbox.queued.notSent') : sent}
      trailing={badge()}
    />
  );
}
