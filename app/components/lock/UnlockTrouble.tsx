import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { FailureBanner } from '@/components/ui/FailureBanner';
import type { Unlocking } from '@/hooks/use-unlocking';

/** Why the last try did not unlock. */
export function UnlockTrouble({ unlocking }: { readonly unlocking: Unlocking }): ReactNode {
  const { t } = useTranslation();
  if (unlocking.outcome !== 'noScreenLock') return <FailureBanner error={unlocking.error} />;
  return <Banner tone="warning" icon="cellphone-lock" text={t('common.lock.noScreenLock')} />;
}
