import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { useSnapshot } from '@/hooks/use-snapshot';
import { goTo } from '@/stores/navigation-store';

/** Points a household with an empty diary to the main way of filling it. */
export function FirstLetterHint(): ReactNode {
  const { t } = useTranslation();
  const isEmpty = useSnapshot(({ events, proposals }) => events.length + proposals.length === 0);
  if (!isEmpty) return null;

  return (
    <Block>
      <Banner
        icon="email-fast-outline"
        text={t('calendar.today.firstLetter')}
        actions={[{ label: t('calendar.today.openInbox'), onPress: () => goTo('inbox') }]}
      />
    </Block>
  );
}
