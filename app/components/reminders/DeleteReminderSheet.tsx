import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';

interface Props {
  readonly text: string;
  readonly onDelete: () => Promise<void>;
  readonly onClose: () => void;
}

export function DeleteReminderSheet({ text, onDelete, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ConfirmWorkSheet
      title={t('reminders.deleteTitle')}
      text={t('reminders.deleteText', { text })}
      confirm={{ label: t('reminders.deleteConfirm') }}
      work={onDelete}
      onClose={onClose}
    />
  );
}
