import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedNotice } from '@/components/lock/LockedNotice';
import { OnePage } from '@/components/pages/OnePage';
import { FilingSheets } from '@/components/vault/FilingSheets';
import { OpenVault } from '@/components/vault/OpenVault';
import { useFiling } from '@/hooks/use-filing';
import { useTwoPages } from '@/hooks/use-two-pages';
import { useLock } from '@/stores/lock-store';

export function DocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = useTwoPages();
  const filing = useFiling();
  const isUnlocked = useLock((lock) => lock.isUnlocked);

  if (!isUnlocked) {
    return (
      <OnePage title={t('common.tabs.documents')}>
        <LockedNotice title={t(filing.task ? 'vault.lockedWithDraft' : 'vault.locked')} />
      </OnePage>
    );
  }

  return (
    <>
      <OpenVault pages={pages} onFile={filing.start} />
      <FilingSheets filing={filing} onSaved={pages.select} />
    </>
  );
}
