import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeCard } from '@/components/account/CodeCard';
import { Field } from '@/components/form/Field';
import { Banner } from '@/components/ui/Banner';
import { useSnapshot } from '@/hooks/use-snapshot';

/** How to renew when the app has no store to buy from. */
export function NoStoreBanner(): ReactNode {
  const { t } = useTranslation();
  const id = useSnapshot(({ household }) => household.id);
  return (
    <>
      <Banner tone="warning" icon="store-off-outline" text={t('settings.paywall.noStore')} />
      <Field label={t('settings.paywall.number')} hint={t('settings.paywall.numberHint')}>
        <CodeCard code={id} message={t('settings.paywall.request', { id })} />
      </Field>
    </>
  );
}
