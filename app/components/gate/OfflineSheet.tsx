import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { AssistantGate } from '@/hooks/use-assistant-gate';
import { sync } from '@/stores/sync-store';

export function OfflineSheet({ gate }: { readonly gate: AssistantGate }): ReactNode {
  const { t } = useTranslation();
  const reconnecting = useMutation({ mutationFn: sync });
  const retry = {
    label: t('common.retry'),
    isBusy: reconnecting.isPending,
    onPress: () => reconnecting.mutate(undefined, { onSuccess: gate.carryOn }),
  };

  return (
    <Sheet
      title={t('common.needsConnection')}
      actions={[{ kind: 'quiet', label: t('common.notNow'), onPress: gate.giveUp }, retry]}
      onClose={gate.giveUp}
    >
      <Text>{t('settings.gate.offline')}</Text>
    </Sheet>
  );
}
