import type { VaultDocument } from '@pencilled/core/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { PageHeading } from '@/components/ui/PageHeading';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { useToday } from '@/hooks/use-days';
import { useDocumentWords } from '@/hooks/use-document-words';
import type { Filing } from '@/hooks/use-filing';
import { useMember } from '@/hooks/use-snapshot';
import { isExpiringSoon } from '@/utils/time-left';

import { DocumentView } from './DocumentView';

interface Props {
  readonly document: VaultDocument;
  readonly onFile: Filing['start'];
}

export function DocumentDetail({ document, onFile }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useDocumentWords();
  const owner = useMember(document.memberId);
  const today = useToday();

  const actions: ButtonProps[] = [];
  if (document.pageCount === 0) {
    const onPress = (): void => onFile('replacePages', document);
    actions.push({ icon: 'camera-outline', label: t('vault.detail.addPages'), onPress });
  }
  if (document.expiresOn) {
    actions.push({
      kind: isExpiringSoon(document.expiresOn, today) ? 'primary' : 'outline',
      icon: 'autorenew',
      label: t('vault.detail.renew'),
      onPress: () => onFile('renew', document),
    });
  }

  return (
    <RuledScroll>
      <PageHeading title={words.name(document)} subtitle={document.country}>
        {owner && <Chip label={owner.displayName} colour={owner.colour} />}
      </PageHeading>
      <DocumentView document={document} actions={actions} />
    </RuledScroll>
  );
}
