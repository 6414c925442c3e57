import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useCan } from '@/hooks/use-snapshot';

/** Tells a child, before they approve a private card, who can read the reminder that it makes. */
export function ParentsWillSee(): ReactNode {
  const { t } = useTranslation();
  if (!useCan('shareRemindersWithParents')) return null;
  return <Banner icon="eye" text={t('chat.private.child.onCard')} />;
}
