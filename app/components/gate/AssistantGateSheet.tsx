import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { AssistantGate } from '@/hooks/use-assistant-gate';
import { useCan } from '@/hooks/use-snapshot';

import { ConsentSheet } from './ConsentSheet';
import { OfflineSheet } from './OfflineSheet';
import { PaywallSheet } from './PaywallSheet';

/** Shows what stopped an attempt to use the assistant, and the way past it. */
export function AssistantGateSheet({ gate }: { readonly gate: AssistantGate }): ReactNode {
  const { t } = useTranslation();
  const maySubscribe = useCan('manageSubscription');
  const { obstacle, giveUp } = gate;

  if (!obstacle) return null;
  if (obstacle === 'offline') return <OfflineSheet gate={gate} />;
  if (obstacle === 'needsConsent') return <ConsentSheet gate={gate} />;
  if (obstacle === 'needsSubscription' && maySubscribe) return <PaywallSheet gate={gate} />;
  return (
    <Sheet
      title={t('settings.gate.askParent')}
      actions={[{ label: t('settings.gate.understood'), onPress: giveUp }]}
      onClose={giveUp}
    >
      <Text>{t(`settings.gate.${obstacle}`)}</Text>
    </Sheet>
  );
}
