import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';
import type { SheetFrameProps } from '@/components/ui/SheetFrame';
import { makeRecoveryCode } from '@/stores/account';

import { RecoveryCode } from './RecoveryCode';

interface Props extends SheetFrameProps {
  /** Why a new code is about to be made. */
  readonly text: string;
  readonly savedLabel: string;
  readonly onSaved: (recoveryCode: string) => Promise<void>;
}

/** Makes a new recovery code, and shows it until it has been saved. */
export function RecoverySheet({ text, savedLabel, onSaved, children, ...frame }: Props): ReactNode {
  const { t } = useTranslation();
  const making = useMutation({ mutationFn: makeRecoveryCode });
  const saving = useMutation({
    mutationFn: (saved: string) => onSaved(saved),
    onSuccess: () => frame.onClose(),
  });
  const code = making.data;

  if (!code) {
    const label = t('account.recovery.make');
    return (
      <ConfirmSheet
        {...frame}
        text={text}
        error={making.error}
        confirm={{ kind: 'primary', label, isBusy: making.isPending, onPress: making.mutate }}
      >
        {children}
      </ConfirmSheet>
    );
  }

  const saved = { label: savedLabel, isBusy: saving.isPending, onPress: () => saving.mutate(code) };
  return (
    <Sheet {...frame} error={saving.error} actions={[saved]}>
      <RecoveryCode code={code} />
      {children}
    </Sheet>
  );
}
