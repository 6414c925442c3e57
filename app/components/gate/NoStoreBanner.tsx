import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';

import { HouseholdNumber } from './HouseholdNumber';

/** How to renew when the app has no store to buy from. */
export function NoStoreBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Banner tone="warning" icon="store-off-outline" text={t('settings.paywall.noStore')} />
      <HouseholdNumber />
    </>
  );
}
