import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import type { AssistantGate } from '@/hooks/use-assistant-gate';
import { setConsent } from '@/stores/household-settings';

import { ConsentExplanation } from './ConsentExplanation';

export function ConsentSheet({ gate }: { readonly gate: AssistantGate }): ReactNode {
  const { t } = useTranslation();
  const agreeing = useMutation({ mutationFn: setConsent });
  const agree = {
    label: t('settings.consent.agree'),
    isBusy: agreeing.isPending,
    onPress: () => agreeing.mutate(true, { onSuccess: gate.carryOn }),
  };

  return (
    <Sheet
      title={t('settings.consent.question')}
      error={agreeing.error}
      actions={[{ kind: 'quiet', label: t('common.notNow'), onPress: gate.giveUp }, agree]}
      onClose={gate.giveUp}
    >
      <ConsentExplanation />
    </Sheet>
  );
}
