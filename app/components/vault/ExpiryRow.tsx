import type { Expiry } from '@pencilled/core/documents';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { DOCUMENT_ICONS } from '@/constants/documents';
import { useDocumentWords } from '@/hooks/use-document-words';
import { goTo } from '@/stores/navigation-store';

import { ExpiryBadge } from './ExpiryBadge';

interface Props {
  readonly expiry: Expiry;
  readonly subtitle?: string;
}

export function ExpiryRow({ expiry, subtitle }: Props): ReactNode {
  const words = useDocumentWords();
  return (
    <Row
      icon={DOCUMENT_ICONS[expiry.type]}
      title={words.owned(expiry)}
      subtitle={subtitle}
      trailing={<ExpiryBadge expiresOn={expiry.expiresOn} />}
      onPress={() => goTo('documents', expiry.id)}
    />
  );
}
