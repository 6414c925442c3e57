import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';

import { NewRecoveryCodeSheet } from './NewRecoveryCodeSheet';

/** Parents can let anyone else back in, so only they are pressed to save a code. */
export function RecoveryReminder(): ReactNode {
  const { t } = useTranslation();
  const hasSaved = useSnapshot(({ me }) => me.hasSavedRecoveryCode);
  const managesFamily = useCan('manageFamily');
  const [isOpen, setIsOpen] = useState(false);

  if (hasSaved || !managesFamily) return null;
  return (
    <Block>
      <Banner
        tone="warning"
        icon="key-outline"
        text={t('account.recovery.reminder')}
        actions={[{ label: t('account.recovery.saveNow'), onPress: () => setIsOpen(true) }]}
      />
      {isOpen && <NewRecoveryCodeSheet onClose={() => setIsOpen(false)} />}
    </Block>
  );
}
