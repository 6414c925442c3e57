import type { InboxItem } from '@pencilled/core/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { goTo } from '@/stores/navigation-store';

/** The right-hand page while no item is chosen. */
export function InboxWelcome({ waiting }: { readonly waiting?: InboxItem }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon="lead-pencil"
      title={t(waiting ? 'inbox.welcome.waitingTitle' : 'inbox.welcome.title')}
      text={t('inbox.welcome.text')}
      action={
        waiting && { label: t('inbox.welcome.open'), onPress: () => goTo('inbox', waiting.id) }
      }
    />
  );
}
