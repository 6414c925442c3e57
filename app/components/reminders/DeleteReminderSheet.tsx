import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface Props {
  readonly text: string;
  readonly onDelete: () => Promise<void>;
  readonly onClose: () => void;
}

export function DeleteReminderSheet({ text, onDelete, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const deleting = useMutation({ mutationFn: () => onDelete() });

  return (
    <ConfirmSheet
      title={t('reminders.deleteTitle')}
      text={t('reminders.deleteText', { text })}
      error={deleting.error}
      confirm={{
        label: t('reminders.deleteConfirm'),
        isBusy: deleting.isPending,
        onPress: deleting.mutate,
      }}
      onClose={onClose}
    />
  );
}
