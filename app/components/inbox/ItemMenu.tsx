import type { ItemDetail } from '@pencilled/core/inbox';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NewEventSheet } from '@/components/calendar/NewEventSheet';
import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { IconButton } from '@/components/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { useItemWords } from '@/hooks/use-item-words';
import { api, unlockedApi } from '@/services/api';
import { refetchTopic } from '@/services/queries';

interface Props {
  readonly item: ItemDetail;
  readonly onDeleted: () => void;
}

export function ItemMenu({ item, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useItemWords();
  const [sheet, setSheet] = useState<'menu' | 'event' | 'deletion'>();
  const close = (): void => setSheet(undefined);
  const items: MenuItem[] = [
    { icon: 'calendar-plus', title: t('inbox.addByHand'), onPress: () => setSheet('event') },
    {
      icon: 'trash-can-outline',
      tone: 'danger',
      title: t('common.delete'),
      onPress: () => setSheet('deletion'),
    },
  ];

  async function deleteItem(): Promise<void> {
    await (item.subject === 'identityDocument' ? unlockedApi : api).delete(`/inbox/${item.id}`);
    onDeleted();
    await refetchTopic('inbox');
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t('inbox.actions')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && <MenuSheet title={words.title(item)} items={items} onClose={close} />}
      {sheet === 'event' && <NewEventSheet onClose={close} />}
      {sheet === 'deletion' && (
        <ConfirmWorkSheet
          title={t('inbox.deletion.title')}
          text={t('inbox.deletion.text')}
          confirm={{ label: t('inbox.deletion.confirm') }}
          work={deleteItem}
          onClose={close}
        />
      )}
    </>
  );
}
