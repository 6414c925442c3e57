import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeCard } from '@/components/account/CodeCard';
import { Field } from '@/components/form/Field';
import { useSnapshot } from '@/hooks/use-snapshot';

/** What the server's operator finds a household by. */
export function HouseholdNumber(): ReactNode {
  const { t } = useTranslation();
  const id = useSnapshot(({ household }) => household.id);
  return (
    <Field label={t('settings.paywall.number')} hint={t('settings.paywall.numberHint')}>
      <CodeCard code={id} message={t('settings.paywall.request', { id })} />
    </Field>
  );
}
