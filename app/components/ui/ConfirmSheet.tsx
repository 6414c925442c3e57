import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends Omit<SheetProps, 'actions'> {
  /** What will happen. */
  readonly text: string;
  readonly confirm: ButtonProps;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ text, confirm, children, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const cancel: ButtonProps = { kind: 'quiet', label: t('common.cancel'), onPress: sheet.onClose };
  return (
    <Sheet {...sheet} actions={[cancel, { kind: 'danger', ...confirm }]}>
      <Text>{text}</Text>
      {children}
    </Sheet>
  );
}
