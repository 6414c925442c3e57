import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Block } from '@/components/ui/Block';
import { Pending } from '@/components/ui/Pending';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SheetFrame } from '@/components/ui/SheetFrame';
import { Text } from '@/components/ui/Text';
import { useDocumentWords } from '@/hooks/use-document-words';
import { documentsQuery } from '@/services/documents';

import { DocumentRow } from './DocumentRow';
import { DocumentView } from './DocumentView';

/** For an adult child's unlocked private space. Parents have the vault itself. */
export function OwnDocuments(): ReactNode {
  const { t } = useTranslation();
  const words = useDocumentWords();
  const query = useQuery(documentsQuery);
  const [openId, setOpenId] = useState<string>();
  const open = query.data?.find(({ id }) => id === openId);

  return (
    <>
      <SectionLabel label={t('vault.own.title')} />
      {!query.data && <Pending query={query} />}
      {query.data?.length === 0 && (
        <Block>
          <Text tone="muted">{t('vault.own.empty')}</Text>
        </Block>
      )}
      {query.data?.map((document) => (
        <DocumentRow key={document.id} document={document} onPress={() => setOpenId(document.id)} />
      ))}
      {open && (
        <SheetFrame title={words.name(open)} onClose={() => setOpenId(undefined)}>
          <ScrollView>
            <DocumentView document={open} />
          </ScrollView>
        </SheetFrame>
      )}
    </>
  );
}
