import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { unlock, type UnlockOutcome } from '@/stores/lock-store';

export interface Unlocking {
  readonly button: {
    readonly label: string;
    readonly isBusy: boolean;
    readonly onPress: () => void;
  };
  readonly outcome?: UnlockOutcome;
  readonly error: unknown;
}

/** The Unlock button, and how its last press ended. */
export function useUnlocking(): Unlocking {
  const { t } = useTranslation();
  const { mutate, isPending, data, error } = useMutation({ mutationFn: unlock });
  const button = { label: t('common.lock.unlock'), isBusy: isPending, onPress: mutate };
  return { button, outcome: data, error };
}
