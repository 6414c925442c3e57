import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { goTo } from '@/stores/navigation-store';

export function PrivateSpaceButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="lock-outline"
      label={t('common.openPrivateSpace')}
      onPress={() => goTo('private')}
    />
  );
}
