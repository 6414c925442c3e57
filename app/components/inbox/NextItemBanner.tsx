import type { InboxItem } from '@pencilled/core/inbox';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { useItemWords } from '@/hooks/use-item-words';
import { goTo } from '@/stores/navigation-store';

export function NextItemBanner({ next }: { readonly next: InboxItem }): ReactNode {
  const { t } = useTranslation();
  const label = t('inbox.next', { title: useItemWords().title(next) });
  return (
    <Block>
      <Banner
        tone="good"
        icon="check-all"
        text={t('inbox.allDecided')}
        actions={[{ label, icon: 'arrow-right', onPress: () => goTo('inbox', next.id) }]}
      />
    </Block>
  );
}
