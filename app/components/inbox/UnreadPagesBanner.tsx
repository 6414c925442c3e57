import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';

/** Warns that the cards leave some pages out. With none, it draws nothing. */
export function UnreadPagesBanner({ pages }: { readonly pages: readonly number[] }): ReactNode {
  const { t } = useTranslation();
  if (pages.length === 0) return null;

  const key = pages.length === 1 ? 'inbox.letter.unreadPage' : 'inbox.letter.unreadPages';
  return (
    <Block>
      <Banner tone="warning" icon="alert-outline" text={t(key, { numbers: pages.join(', ') })} />
    </Block>
  );
}
