import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { AssistantGate } from '@/hooks/use-assistant-gate';
import { usePurchase, useSubscription } from '@/hooks/use-subscription';

import { NoStoreBanner } from './NoStoreBanner';
import { SubscriptionOffer } from './SubscriptionOffer';

export function PaywallSheet({ gate }: { readonly gate: AssistantGate }): ReactNode {
  const { t } = useTranslation();
  const { lastDay } = useSubscription();
  const purchase = usePurchase(gate.carryOn);
  const renew = {
    label: t(purchase.isUnavailable ? 'settings.paywall.check' : 'settings.paywall.renew'),
    isBusy: purchase.isBusy,
    onPress: purchase.start,
  };

  return (
    <Sheet
      title={t('settings.paywall.title')}
      error={purchase.error}
      actions={[{ kind: 'quiet', label: t('common.notNow'), onPress: gate.giveUp }, renew]}
      onClose={gate.giveUp}
    >
      <Text>{t('settings.paywall.text', { day: lastDay })}</Text>
      {purchase.isUnavailable ? <NoStoreBanner /> : <SubscriptionOffer />}
    </Sheet>
  );
}
