import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { Notice } from '@/components/ui/Notice';
import { unlock } from '@/stores/lock-store';

/** Fills a page in place of whatever needs unlock. */
export function LockedNotice({ title }: { readonly title: string }): ReactNode {
  const { t } = useTranslation();
  const unlocking = useMutation({ mutationFn: unlock });
  const action = {
    label: t('common.lock.unlock'),
    isBusy: unlocking.isPending,
    onPress: unlocking.mutate,
  };

  return (
    <Notice icon="fingerprint" title={title} text={t('common.lock.text')} action={action}>
      {unlocking.data === 'noScreenLock' && (
        <Banner tone="warning" icon="cellphone-lock" text={t('common.lock.noScreenLock')} />
      )}
      <FailureBanner error={unlocking.error} />
    </Notice>
  );
}
