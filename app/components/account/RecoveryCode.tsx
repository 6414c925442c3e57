import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';

import { CodeCard } from './CodeCard';

export function RecoveryCode({ code }: { readonly code: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text>{t('account.recovery.keepIt')}</Text>
      <CodeCard code={code} message={t('account.recovery.message', { code })} />
      <Banner tone="warning" icon="eye-off-outline" text={t('account.recovery.secret')} />
    </>
  );
}
