import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { useAssistantGate } from '@/hooks/use-assistant-gate';
import { useSnapshot } from '@/hooks/use-snapshot';
import { showToast } from '@/stores/toast-store';

import { AssistantGateSheet } from './AssistantGateSheet';

/** Says why the assistant is off, within a page's margins. While it is on, this draws nothing. */
export function AssistantLockedBanner(): ReactNode {
  const { t } = useTranslation();
  const gate = useAssistantGate();
  const block = useSnapshot(({ me }) => me.assistantBlock);
  const turnOn = {
    label: t('settings.gate.turnOn'),
    onPress: () => gate.attempt(() => showToast(t('settings.gate.isOn'))),
  };

  return (
    <>
      {block && (
        <Block>
          <Banner icon="lock-outline" text={t(`errors.${block}`)} actions={[turnOn]} />
        </Block>
      )}
      <AssistantGateSheet gate={gate} />
    </>
  );
}
