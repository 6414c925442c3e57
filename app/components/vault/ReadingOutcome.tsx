import type { DocumentReading } from '@pencilled/core/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AssistantGateSheet } from '@/components/gate/AssistantGateSheet';
import { Banner } from '@/components/ui/Banner';
import { Quote } from '@/components/ui/Quote';
import { StickyNote } from '@/components/ui/StickyNote';
import { Text } from '@/components/ui/Text';
import { useAssistantGate } from '@/hooks/use-assistant-gate';
import { useFormatDay } from '@/hooks/use-days';
import type { FilingStep } from '@/hooks/use-filing';
import { failureText } from '@/utils/failure';

interface Props {
  readonly step: FilingStep;
  readonly onRead: () => void;
}

function FoundExpiry({ reading }: { readonly reading: DocumentReading }): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const { expiresOn } = reading.document;
  if (!expiresOn) {
    return <Banner tone="warning" icon="calendar-search" text={t('vault.filing.noExpiryFound')} />;
  }

  return (
    <StickyNote>
      <Text variant="strong">
        {t('vault.filing.expires', { date: formatDay(expiresOn, 'date') })}
      </Text>
      <Quote phrase={reading.sourcePhrase} />
      <Text variant="secondary" tone="muted">
        {t(reading.isFromMachineZone ? 'vault.filing.fromMachineZone' : 'vault.filing.fromPrint')}
      </Text>
    </StickyNote>
  );
}

/** The top of the card: where the expiry came from, or why it is left to the parent. */
export function ReadingOutcome({ step, onRead }: Props): ReactNode {
  const { t } = useTranslation();
  const gate = useAssistantGate();
  if (step.name === 'byHand') return null;
  if (step.name === 'read') return <FoundExpiry reading={step.reading} />;

  const onPress = (): void => gate.attempt(onRead);
  return (
    <>
      {step.name === 'readingFailed' ? (
        <Banner
          tone="warning"
          icon="alert-outline"
          text={t('vault.filing.readingFailed', { reason: failureText(step.error) })}
          actions={[{ label: t('common.retry'), onPress }]}
        />
      ) : (
        <Banner
          icon="pencil-outline"
          text={t('vault.filing.assistantOff')}
          actions={[{ label: t('vault.filing.readWithAssistant'), onPress }]}
        />
      )}
      <AssistantGateSheet gate={gate} />
    </>
  );
}
