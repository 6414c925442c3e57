import type { VaultDocument } from '@pencilled/core/documents';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { MenuSheet } from '@/components/ui/MenuSheet';
import { useDocumentWords } from '@/hooks/use-document-words';
import { useMember } from '@/hooks/use-snapshot';
import { pagePathsOf, sendOutPage, sendOutPdf } from '@/services/documents';
import { showFailure } from '@/stores/toast-store';

/** The share sheet takes one file, so a document of several photos asks which page. */
export function SendOutButton({ document }: { readonly document: VaultDocument }): ReactNode {
  const { t } = useTranslation();
  const owner = useMember(document.memberId);
  const fileName = [useDocumentWords().name(document), owner?.displayName].join(' - ');
  const [isChoosingPage, setIsChoosingPage] = useState(false);
  const sending = useMutation({
    mutationFn: (pagePath: string) =>
      document.isPdf ? sendOutPdf(document, fileName) : sendOutPage(pagePath, fileName),
    onError: showFailure,
  });

  const paths = pagePathsOf(document);
  const [firstPath] = paths;
  if (!firstPath) return null;

  const isOneFile = document.isPdf || paths.length === 1;
  return (
    <>
      <Button
        kind="outline"
        icon="export-variant"
        label={t('vault.detail.sendOut')}
        isBusy={sending.isPending}
        onPress={() => (isOneFile ? sending.mutate(firstPath) : setIsChoosingPage(true))}
        style={styles.button}
      />
      {isChoosingPage && (
        <MenuSheet
          title={t('vault.detail.sendOut')}
          items={paths.map((path, index) => ({
            icon: 'file-image-outline',
            title: t('capture.pages.title', { number: index + 1 }),
            onPress: () => sending.mutate(path),
          }))}
          onClose={() => setIsChoosingPage(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
