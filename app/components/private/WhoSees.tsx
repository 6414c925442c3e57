import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { useDevices } from '@/hooks/use-devices';
import { useCan } from '@/hooks/use-snapshot';
import { goTo } from '@/stores/navigation-store';

/** Names the other devices too: whoever has seen the recovery code may have signed one in. */
export function WhoSees(): ReactNode {
  const { t } = useTranslation();
  const isSeenByParents = useCan('shareRemindersWithParents');
  const others = useDevices().data?.filter(({ isThisOne }) => !isThisOne) ?? [];
  const names = [...new Set(others.map(({ deviceName }) => deviceName))].join(', ');
  const review = { label: t('account.devices.title'), onPress: () => goTo('settings', 'recovery') };

  return (
    <Block>
      {isSeenByParents ? (
        <Banner icon="eye" text={t('chat.private.child.whoSees')} />
      ) : (
        <Banner icon="eye-off" text={t('chat.private.adult.whoSees')} />
      )}
      {others.length > 0 && (
        <Banner
          icon="cellphone-link"
          text={t('chat.private.otherDevices', { names })}
          actions={[review]}
        />
      )}
    </Block>
  );
}
