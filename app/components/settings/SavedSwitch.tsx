import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { showFailure } from '@/stores/toast-store';

interface Props {
  readonly title: string;
  readonly subtitle: string;
  readonly value: boolean;
  readonly save: (value: boolean) => Promise<void>;
}

/** A switch that the server keeps. It moves at once, and moves back if the save fails. */
export function SavedSwitch({ value, save, ...row }: Props): ReactNode {
  const saving = useMutation({ mutationFn: save, onError: showFailure });
  return (
    <SwitchRow
      {...row}
      value={saving.isPending ? saving.variables : value}
      disabled={saving.isPending}
      onChange={saving.mutate}
    />
  );
}
