import type { VaultDocument } from '@pencilled/core/documents';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { IconButton } from '@/components/ui/IconButton';
import { type MenuItem, MenuSheet } from '@/components/ui/MenuSheet';
import { useDocumentWords } from '@/hooks/use-document-words';
import type { Filing } from '@/hooks/use-filing';
import { deleteDocument } from '@/services/documents';

interface Props {
  readonly document: VaultDocument;
  readonly onFile: Filing['start'];
  readonly onDeleted: () => void;
}

/** The header's buttons for an open document. */
export function DocumentActions({ document, onFile, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useDocumentWords();
  const [sheet, setSheet] = useState<'menu' | 'deletion'>();
  const closeSheet = (): void => setSheet(undefined);

  const items: MenuItem[] = [
    {
      icon: 'camera-outline',
      title: t(document.pageCount > 0 ? 'vault.detail.replacePages' : 'vault.detail.addPages'),
      onPress() {
        closeSheet();
        onFile('replacePages', document);
      },
    },
    {
      icon: 'delete-outline',
      tone: 'danger',
      title: t('common.delete'),
      onPress: () => setSheet('deletion'),
    },
  ];

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('common.edit')}
        onPress={() => onFile('edit', document)}
      />
      <IconButton
        icon="dots-vertical"
        label={t('vault.detail.more')}
        onPress={() => setSheet('menu')}
      />
      {sheet === 'menu' && (
        <MenuSheet title={words.owned(document)} items={items} onClose={closeSheet} />
      )}
      {sheet === 'deletion' && (
        <ConfirmWorkSheet
          title={t('vault.detail.deleteTitle')}
          text={t('vault.detail.deleteText')}
          confirm={{ label: t('common.delete') }}
          work={() => deleteDocument(document.id).then(onDeleted)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
