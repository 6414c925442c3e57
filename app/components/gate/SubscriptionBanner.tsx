import { SUBSCRIPTION_WARNING_DAYS } from '@pencilled/core/subscription';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { useCan } from '@/hooks/use-snapshot';
import { useSubscription } from '@/hooks/use-subscription';
import { goTo } from '@/stores/navigation-store';

/** Tells a parent that briefs are stopping, so that silence is not taken for a quiet day. */
export function SubscriptionBanner(): ReactNode {
  const { t } = useTranslation();
  const maySubscribe = useCan('manageSubscription');
  const { isActive, lastDay, daysLeft } = useSubscription();
  if (!maySubscribe || (isActive && daysLeft > SUBSCRIPTION_WARNING_DAYS)) return null;

  const open = {
    label: t('settings.subscription.open'),
    onPress: () => goTo('settings', 'subscription'),
  };
  return (
    <Block>
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        text={t(`settings.subscription.${isActive ? 'endsSoon' : 'hasEnded'}`, { day: lastDay })}
        actions={[open]}
      />
    </Block>
  );
}
