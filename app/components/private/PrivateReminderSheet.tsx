import type { Reminder } from '@pencilled/core/reminders';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteReminderSheet } from '@/components/reminders/DeleteReminderSheet';
import { ReminderSheet } from '@/components/reminders/ReminderSheet';
import { Banner } from '@/components/ui/Banner';
import type { ButtonProps } from '@/components/ui/Button';
import { deletePrivateReminder, savePrivateReminder } from '@/hooks/use-private-reminders';
import { useCan } from '@/hooks/use-snapshot';

export interface EditedReminder {
  readonly id: string;
  /** Left out for a new one. */
  readonly saved?: Reminder;
}

interface Props extends EditedReminder {
  readonly isHidden: boolean;
  readonly onClose: () => void;
}

export function PrivateReminderSheet({ id, saved, isHidden, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const isSeenByParents = useCan('shareRemindersWithParents');
  const [isDeleting, setIsDeleting] = useState(false);
  const deletion: ButtonProps = {
    kind: 'danger',
    label: t('common.delete'),
    onPress: () => setIsDeleting(true),
  };

  return (
    <ReminderSheet
      title={t(saved ? 'reminders.edit' : 'reminders.new')}
      initial={saved}
      isHidden={isHidden}
      otherActions={saved && [deletion]}
      onSave={(fields) => savePrivateReminder({ ...fields, id, done: saved?.done ?? false })}
      onClose={onClose}
    >
      {isSeenByParents && <Banner icon="eye" text={t('chat.private.child.willBeSeen')} />}
      {saved && isDeleting && (
        <DeleteReminderSheet
          text={saved.text}
          onDelete={() => deletePrivateReminder(id).then(onClose)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </ReminderSheet>
  );
}
