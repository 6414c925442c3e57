import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { RuledList } from '@/components/ui/RuledList';
import type { Inbox } from '@/hooks/use-inbox';
import { useCan } from '@/hooks/use-snapshot';
import type { Pages } from '@/hooks/use-two-pages';

import { ItemRow, QueuedRow } from './ItemRow';

interface Props {
  readonly inbox: Inbox;
  readonly pages: Pages;
}

export function InboxList({ inbox, pages }: Props): ReactNode {
  const { t } = useTranslation();
  const seesAll = useCan('readWholeInbox');
  const empty = (
    <Notice
      icon="email-open-outline"
      title={t('inbox.empty.title')}
      text={t(seesAll ? 'inbox.empty.text' : 'inbox.empty.textOfOwn')}
    />
  );
  const rows = [...inbox.queued, ...inbox.items];
  const pending = inbox.isIncomplete ? <Pending query={inbox} /> : undefined;

  return (
    <RuledList
      data={rows}
      extraData={pages.selectedId}
      onEndReached={inbox.loadMore}
      ListEmptyComponent={pending ?? empty}
      footer={rows.length > 0 && pending}
      renderItem={({ item }) => {
        const row = {
          isSelected: item.id === pages.selectedId,
          onPress: () => pages.select(item.id),
        };
        return 'status' in item ? (
          <ItemRow item={item} {...row} />
        ) : (
          <QueuedRow letter={item} {...row} />
        );
      }}
    />
  );
}
