import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddLetterSheet } from '@/components/inbox/AddLetterSheet';
import { InboxList } from '@/components/inbox/InboxList';
import { InboxWelcome } from '@/components/inbox/InboxWelcome';
import { ItemMenu } from '@/components/inbox/ItemMenu';
import { ItemPage } from '@/components/inbox/ItemPage';
import { ItemTabs } from '@/components/inbox/ItemTabs';
import { QueuedPage } from '@/components/inbox/QueuedPage';
import { PrivateSpaceButton } from '@/components/pages/PrivateSpaceButton';
import { TwoPages } from '@/components/pages/TwoPages';
import { AddButton } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { Pending } from '@/components/ui/Pending';
import { useUndecided } from '@/hooks/use-cards';
import { useInbox } from '@/hooks/use-inbox';
import { useInboxItem } from '@/hooks/use-inbox-item';
import { useItemView } from '@/hooks/use-item-view';
import { useItemWords } from '@/hooks/use-item-words';
import { useTwoPages } from '@/hooks/use-two-pages';

/** A page this wide holds a letter beside its cards. */
const SIDE_BY_SIDE_WIDTH = 680;

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = useTwoPages();
  const inbox = useInbox();
  const { queued, item, ...lookup } = useInboxItem(pages.selectedId);
  const cards = item?.content?.proposals ?? [];
  const cardsLeft = useUndecided(cards).length;
  const view = useItemView(pages.selectedId);
  const words = useItemWords();
  const [isAdding, setIsAdding] = useState(false);

  const isSideBySide = pages.detailWidth >= SIDE_BY_SIDE_WIDTH;
  // Beside the list the line stays even when blank, so that choosing an item moves no row.
  const hasTabLine = !isSideBySide && (pages.isSplit || Boolean(item?.content));
  const waiting = inbox.waiting.find(({ id }) => id !== pages.selectedId);
  const add = { label: t('inbox.add'), onPress: () => setIsAdding(true) };

  function detail(): ReactNode {
    if (!pages.selectedId) return <InboxWelcome waiting={waiting} />;
    if (queued) return <QueuedPage key={queued.id} letter={queued} onRemoved={pages.close} />;
    if (!item) return <Pending query={lookup} />;
    const isAllDecided = cards.length > 0 && cardsLeft === 0;
    return (
      <ItemPage
        key={item.id}
        item={item}
        view={view}
        hasHeading={pages.isSplit}
        isSideBySide={isSideBySide}
        next={isAllDecided ? waiting : undefined}
      />
    );
  }

  return (
    <>
      <TwoPages
        pages={pages}
        title={t('common.tabs.inbox')}
        actions={pages.isSplit ? <Button icon="plus" {...add} /> : <PrivateSpaceButton />}
        list={
          <>
            <InboxList inbox={inbox} pages={pages} />
            {!pages.isSplit && <AddButton {...add} />}
          </>
        }
        detailTitle={item ? words.title(item) : t('inbox.tabs.letter')}
        detailActions={
          item?.content && <ItemMenu key={item.id} item={item} onDeleted={pages.close} />
        }
        detailTabs={
          hasTabLine && <ItemTabs view={view} cardsLeft={cardsLeft} isBlank={!item?.content} />
        }
        detail={detail()}
      />
      {isAdding && <AddLetterSheet onQueued={pages.select} onClose={() => setIsAdding(false)} />}
    </>
  );
}
