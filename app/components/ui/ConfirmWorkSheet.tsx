import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { ButtonProps } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import type { SheetFrameProps } from './SheetFrame';

interface Props extends SheetFrameProps {
  /** What will happen. */
  readonly text: string;
  readonly confirm: Omit<ButtonProps, 'onPress'>;
  /** The sheet closes when this resolves. If it rejects, the sheet stays and says why. */
  readonly work: () => Promise<unknown>;
}

/** Asks first, then does something that takes time or may fail. */
export function ConfirmWorkSheet({ confirm, work, ...sheet }: Props): ReactNode {
  const working = useMutation({ mutationFn: () => work(), onSuccess: () => sheet.onClose() });
  return (
    <ConfirmSheet
      {...sheet}
      error={working.error}
      confirm={{ ...confirm, isBusy: working.isPending, onPress: working.mutate }}
    />
  );
}
