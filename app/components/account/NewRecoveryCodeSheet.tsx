import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { markRecoveryCodeSaved } from '@/stores/account';

import { RecoverySheet } from './RecoverySheet';

export function NewRecoveryCodeSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <RecoverySheet
      title={t('account.recovery.title')}
      text={t('account.recovery.replaces')}
      savedLabel={t('account.recovery.saved')}
      onSaved={markRecoveryCodeSaved}
      onClose={onClose}
    />
  );
}
