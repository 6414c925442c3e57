import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoStoreBanner } from '@/components/gate/NoStoreBanner';
import { SubscriptionOffer } from '@/components/gate/SubscriptionOffer';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { usePurchase, useSubscription } from '@/hooks/use-subscription';
import { showToast } from '@/stores/toast-store';

import { TopicPage } from './TopicPage';

export function SubscriptionTopic(): ReactNode {
  const { t } = useTranslation();
  const { isActive } = useSubscription();
  const purchase = usePurchase(() => showToast(t('settings.subscription.renewed')));

  return (
    <TopicPage name="subscription">
      <Block>
        <SubscriptionOffer />
        <FailureBanner error={purchase.error} />
        <ButtonRow>
          <Button
            kind={isActive ? 'outline' : 'primary'}
            label={t('settings.paywall.renew')}
            isBusy={purchase.isBusy}
            onPress={purchase.start}
          />
        </ButtonRow>
        {purchase.isUnavailable && <NoStoreBanner />}
      </Block>
    </TopicPage>
  );
}
