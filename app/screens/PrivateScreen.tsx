import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedNotice } from '@/components/lock/LockedNotice';
import { OnePage } from '@/components/pages/OnePage';
import { PrivatePages } from '@/components/private/PrivatePages';
import { PrivateReminders } from '@/components/private/PrivateReminders';
import {
  type EditedReminder,
  PrivateReminderSheet,
} from '@/components/private/PrivateReminderSheet';
import { useTwoPages } from '@/hooks/use-two-pages';
import { useWriting } from '@/hooks/use-writing';
import { privateChat } from '@/services/chats';
import { services } from '@/services/device/services';
import { useLock } from '@/stores/lock-store';

/** The draft and the open editor are held here, above the lock, so that they outlast it. */
export function PrivateScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = useTwoPages();
  const writing = useWriting(privateChat);
  const [edited, setEdited] = useState<EditedReminder>();
  const isUnlocked = useLock((lock) => lock.isUnlocked);
  const isFocused = useIsFocused();

  const reminders = (
    <PrivateReminders
      onAdd={() => setEdited({ id: services().phone.randomId() })}
      onEdit={(saved) => setEdited({ id: saved.id, saved })}
    />
  );

  return (
    <>
      {isUnlocked ? (
        <PrivatePages pages={pages} writing={writing} reminders={reminders} />
      ) : (
        <OnePage title={t('common.more.private.title')}>
          <LockedNotice title={t('chat.private.locked')} />
        </OnePage>
      )}
      {edited && (
        <PrivateReminderSheet
          {...edited}
          isHidden={!isUnlocked || !isFocused}
          onClose={() => setEdited(undefined)}
        />
      )}
    </>
  );
}
