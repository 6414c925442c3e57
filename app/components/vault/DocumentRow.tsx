import type { VaultDocument } from '@pencilled/core/documents';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { DOCUMENT_ICONS } from '@/constants/documents';
import { useDocumentWords } from '@/hooks/use-document-words';

import { ExpiryBadge } from './ExpiryBadge';

interface Props {
  readonly document: VaultDocument;
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

export function DocumentRow({ document, ...row }: Props): ReactNode {
  const words = useDocumentWords();
  return (
    <Row
      {...row}
      icon={DOCUMENT_ICONS[document.type]}
      title={words.name(document)}
      subtitle={words.summary(document)}
      trailing={<ExpiryBadge expiresOn={document.expiresOn} />}
    />
  );
}
