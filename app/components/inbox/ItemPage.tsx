import type { InboxItem, ItemDetail } from '@pencilled/core/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedNotice } from '@/components/lock/LockedNotice';
import { PageHeading } from '@/components/ui/PageHeading';
import type { ItemView } from '@/hooks/use-item-view';
import { useItemWords } from '@/hooks/use-item-words';

import { ItemNotice } from './ItemNotice';
import { OpenItem } from './OpenItem';

interface Props {
  readonly item: ItemDetail;
  readonly view: ItemView;
  /** On a narrow screen the header names the item instead. */
  readonly hasHeading: boolean;
  readonly isSideBySide: boolean;
  readonly next?: InboxItem;
}

export function ItemPage({ item, hasHeading, ...open }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useItemWords();
  const about = words.about(item);

  function body(): ReactNode {
    if (!item.mayOpen) return <ItemNotice item={item} />;
    if (!item.content) return <LockedNotice title={t('inbox.letter.locked')} />;
    const caption = hasHeading ? undefined : about;
    return <OpenItem {...open} item={item} content={item.content} caption={caption} />;
  }

  return (
    <>
      {hasHeading && <PageHeading title={words.title(item)} subtitle={about} />}
      {body()}
    </>
  );
}
