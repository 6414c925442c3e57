import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useUnlocking } from '@/hooks/use-unlocking';

import { UnlockTrouble } from './UnlockTrouble';

/** Fills a page in place of whatever needs unlock. */
export function LockedNotice({ title }: { readonly title: string }): ReactNode {
  const { t } = useTranslation();
  const unlocking = useUnlocking();

  return (
    <Notice icon="fingerprint" title={title} text={t('common.lock.text')} action={unlocking.button}>
      <UnlockTrouble unlocking={unlocking} />
    </Notice>
  );
}
