import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentExplanation } from '@/components/gate/ConsentExplanation';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { FailureBanner } from '@/components/ui/FailureBanner';
import { useSnapshot } from '@/hooks/use-snapshot';
import { setConsent } from '@/stores/household-settings';

import { ChildPermissions } from './ChildPermissions';
import { TopicPage } from './TopicPage';

export function AssistantTopic(): ReactNode {
  const { t } = useTranslation();
  const hasConsented = useSnapshot(({ me }) => me.hasConsented);
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const agreeing = useMutation({ mutationFn: () => setConsent(true) });

  return (
    <TopicPage name="assistant">
      <Block>
        <ConsentExplanation />
        <FailureBanner error={agreeing.error} />
        <ButtonRow>
          {hasConsented ? (
            <Button
              kind="outline"
              label={t('settings.consent.withdraw')}
              onPress={() => setIsWithdrawing(true)}
            />
          ) : (
            <Button
              label={t('settings.consent.agree')}
              isBusy={agreeing.isPending}
              onPress={agreeing.mutate}
            />
          )}
        </ButtonRow>
      </Block>
      <ChildPermissions />
      {isWithdrawing && (
        <ConfirmWorkSheet
          title={t('settings.consent.withdrawTitle')}
          text={t('settings.consent.withdrawText')}
          confirm={{ label: t('settings.consent.withdrawNow') }}
          work={() => setConsent(false)}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </TopicPage>
  );
}
