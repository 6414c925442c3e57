import type { ChecklistItem } from '@pencilled/core/trips';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { changeChecklistItem, deleteChecklistItem } from '@/services/trips';
import { goTo } from '@/stores/navigation-store';
import { showFailure } from '@/stores/toast-store';

import { LinkSheet } from './LinkSheet';

interface Props {
  readonly item: ChecklistItem;
  readonly onClose: () => void;
}

export function ItemMenu({ item, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'menu' | 'link' | 'removal'>('menu');
  const { document } = item;

  function link(documentId: string | null): void {
    changeChecklistItem(item.id, { documentId }).then(onClose, showFailure);
  }

  function openVault(): void {
    onClose();
    goTo('documents', document?.id ?? null);
  }

  if (sheet === 'link') return <LinkSheet item={item} onLink={link} onClose={onClose} />;
  if (sheet === 'removal') {
    return (
      <ConfirmWorkSheet
        title={t('trips.item.removeTitle')}
        text={item.text}
        confirm={{ label: t('trips.item.remove') }}
        work={() => deleteChecklistItem(item.id)}
        onClose={onClose}
      />
    );
  }

  const items: (MenuItem | false)[] = [
    document !== null && {
      icon: 'folder-outline',
      title: t('trips.item.open'),
      onPress: openVault,
    },
    item.warning === 'noPassport' && {
      icon: 'folder-plus-outline',
      title: t('trips.item.addPassport'),
      onPress: openVault,
    },
    {
      icon: 'link-variant',
      title: t(document ? 'trips.item.linkAnother' : 'trips.item.link'),
      onPress: () => setSheet('link'),
    },
    item.documentId !== null && {
      icon: 'link-variant-off',
      title: t('trips.item.unlink'),
      onPress: () => link(null),
    },
    {
      icon: 'delete-outline',
      tone: 'danger',
      title: t('trips.item.remove'),
      onPress: () => setSheet('removal'),
    },
  ];
  const offered = items.filter((each) => each !== false);
  return <MenuSheet title={item.text} items={offered} onClose={onClose} />;
}
