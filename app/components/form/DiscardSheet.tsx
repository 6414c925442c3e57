import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface Props {
  readonly onDiscard: () => void;
  readonly onClose: () => void;
}

export function DiscardSheet({ onDiscard, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('common.form.discardTitle')}
      text={t('common.form.discardText')}
      confirm={{ label: t('common.form.discard'), onPress: onDiscard }}
      onClose={onClose}
    />
  );
}
