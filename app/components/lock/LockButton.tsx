import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { lock } from '@/stores/lock-store';

export function LockButton(): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="lock-open-outline" label={t('common.lock.lockNow')} onPress={lock} />;
}
