import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConsentExplanation } from '@/components/gate/ConsentExplanation';
import { FormPage } from '@/components/onboarding/FormPage';
import { Block } from '@/components/ui/Block';
import { useSetupStep } from '@/hooks/use-setup-step';
import { useSnapshot } from '@/hooks/use-snapshot';
import { setConsent } from '@/stores/household-settings';

export function ConsentScreen(): ReactNode {
  const { t } = useTranslation();
  const { header, goOn } = useSetupStep();
  const hasConsented = useSnapshot(({ me }) => me.hasConsented);
  const answering = useMutation({ mutationFn: setConsent, onSuccess: () => goOn() });
  // Someone who agreed and came back to this page can take it back.
  const decline = hasConsented ? () => answering.mutate(false) : goOn;

  return (
    <FormPage
      {...header}
      heading={t('settings.consent.question')}
      error={answering.error}
      actions={[
        {
          label: t('settings.consent.agree'),
          isBusy: answering.isPending,
          onPress: () => answering.mutate(true),
        },
        {
          kind: 'quiet',
          label: t('common.notNow'),
          disabled: answering.isPending,
          onPress: decline,
        },
      ]}
    >
      <Block>
        <ConsentExplanation />
      </Block>
    </FormPage>
  );
}
