import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { DOCUMENT_ICONS } from '@/constants/documents';
import { useToday } from '@/hooks/use-days';
import { useDocumentWords } from '@/hooks/use-document-words';
import { useSnapshot } from '@/hooks/use-snapshot';
import { goTo } from '@/stores/navigation-store';
import { isExpiringSoon } from '@/utils/time-left';

import { ExpiryBadge } from './ExpiryBadge';

/** Today's group. The snapshot holds expiries for parents only, and never a number. */
export function ExpiringSoon(): ReactNode {
  const { t } = useTranslation();
  const words = useDocumentWords();
  const today = useToday();
  const expiries = useSnapshot((snapshot) => snapshot.expiries);
  const soon = expiries.filter(({ expiresOn }) => isExpiringSoon(expiresOn, today));
  if (soon.length === 0) return null;

  return (
    <>
      <SectionLabel label={t('vault.expiringSoon')} />
      {soon.map((expiry) => (
        <Row
          key={expiry.id}
          icon={DOCUMENT_ICONS[expiry.type]}
          title={words.owned(expiry)}
          trailing={<ExpiryBadge expiresOn={expiry.expiresOn} />}
          onPress={() => goTo('documents', expiry.id)}
        />
      ))}
    </>
  );
}
