import type { ChecklistItem, ChecklistWarning } from '@pencilled/core/trips';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TickRow } from '@/components/reminders/TickRow';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useTripWords } from '@/hooks/use-trip-words';
import { changeChecklistItem } from '@/services/trips';
import { showFailure } from '@/stores/toast-store';

import { ItemMenu } from './ItemMenu';

function toneOf(warning: ChecklistWarning | null): Tone {
  if (!warning) return 'muted';
  return warning === 'expiresBeforeReturn' ? 'danger' : 'warning';
}

export function ChecklistRow({ item }: { readonly item: ChecklistItem }): ReactNode {
  const { t } = useTranslation();
  const words = useTripWords();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const ticking = useMutation({
    mutationFn: (done: boolean) => changeChecklistItem(item.id, { done }),
    // Quick taps on one box reach the server in their order.
    scope: { id: item.id },
    onError: showFailure,
  });
  const done = ticking.isPending ? ticking.variables : item.done;
  const vaultState = words.vaultState(item.document, item.warning);

  return (
    <>
      <TickRow
        text={item.text}
        done={done}
        trailing={item.warning && <Icon name="alert" size={20} tone={toneOf(item.warning)} />}
        onTick={() => ticking.mutate(!done)}
        onPress={() => setIsMenuOpen(true)}
      >
        {vaultState !== '' && (
          <Text variant="secondary" tone={toneOf(item.warning)}>
            {vaultState}
          </Text>
        )}
        {item.otherDocuments.map((other) => (
          <Text key={other.id} variant="secondary" tone={toneOf(other.warning)}>
            {t(other.type === 'passport' ? 'trips.item.otherPassport' : 'trips.item.otherPolicy', {
              state: words.vaultState(other, other.warning),
            })}
          </Text>
        ))}
      </TickRow>
      {isMenuOpen && <ItemMenu item={item} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
