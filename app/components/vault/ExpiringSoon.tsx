import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { useToday } from '@/hooks/use-days';
import { useSnapshot } from '@/hooks/use-snapshot';
import { isExpiringSoon } from '@/utils/time-left';

import { ExpiryRow } from './ExpiryRow';

/** Today's group. The snapshot holds expiries for parents only, and never a number. */
export function ExpiringSoon(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const expiries = useSnapshot((snapshot) => snapshot.expiries);
  const soon = expiries.filter(({ expiresOn }) => isExpiringSoon(expiresOn, today));
  if (soon.length === 0) return null;

  return (
    <>
      <SectionLabel label={t('vault.expiringSoon')} />
      {soon.map((expiry) => (
        <ExpiryRow key={expiry.id} expiry={expiry} />
      ))}
    </>
  );
}
