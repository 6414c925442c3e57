import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { SheetFrameProps } from '@/components/ui/SheetFrame';
import { Failure } from '@/utils/failure';

import { DiscardSheet } from './DiscardSheet';

interface Props<Values extends FieldValues> extends SheetFrameProps {
  readonly form: UseFormReturn<Values>;
  /** The sheet closes when this resolves. If it rejects, the sheet stays and says why. */
  readonly onSave: (values: Values) => Promise<unknown>;
  readonly saveLabel?: string;
  readonly otherActions?: readonly ButtonProps[];
}

/** An editor. What was typed is never lost without a question. */
export function FormSheet<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { title, form, onSave, onClose, saveLabel, otherActions = [], children } = props;
  const { t } = useTranslation();
  const { isDirty, errors } = useFormState({ control: form.control });
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const saving = useMutation({
    mutationFn: (values: Values) => onSave(values),
    onSuccess: () => onClose(),
  });

  const save: ButtonProps = {
    label: saveLabel ?? t('common.save'),
    isBusy: saving.isPending,
    onPress: () => void form.handleSubmit((values) => saving.mutate(values))(),
  };

  // In a long form the wrong field may be scrolled out of view.
  const hasWrongField = Object.keys(errors).length > 0;
  return (
    <Sheet
      title={title}
      error={hasWrongField ? new Failure('invalidInput') : saving.error}
      actions={[...otherActions, save]}
      onClose={isDirty ? () => setIsAskingToDiscard(true) : onClose}
    >
      {children}
      {isAskingToDiscard && (
        <DiscardSheet onDiscard={onClose} onClose={() => setIsAskingToDiscard(false)} />
      )}
    </Sheet>
  );
}
