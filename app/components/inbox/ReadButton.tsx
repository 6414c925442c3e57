import { type InboxItem, inboxItemSchema } from '@pencilled/core/inbox';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { AssistantGateSheet } from '@/components/gate/AssistantGateSheet';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { useAssistantGate } from '@/hooks/use-assistant-gate';
import { api } from '@/services/api';
import { refetchTopic } from '@/services/queries';
import { takeJustSent } from '@/stores/uploads-store';

interface Props extends Pick<ButtonProps, 'label' | 'kind'> {
  readonly item: InboxItem;
  /** Whether having just sent the item counts as a press, which shows what stopped its reading. */
  readonly followsSending?: boolean;
}

/** Has the assistant read an item, after consent or the paywall where they are in the way. */
export function ReadButton({ item, followsSending, ...button }: Props): ReactNode {
  const gate = useAssistantGate();
  const reading = useMutation({
    mutationFn: () => api.post(`/inbox/${item.id}/reading`, inboxItemSchema),
    onSuccess: () => refetchTopic('inbox'),
  });
  const read = (): void => gate.attempt(() => reading.mutateAsync());

  useEffect(() => {
    if (followsSending && takeJustSent(item.id)) read();
  });

  return (
    <>
      <Button {...button} isBusy={reading.isPending} onPress={read} />
      <AssistantGateSheet gate={gate} />
    </>
  );
}
