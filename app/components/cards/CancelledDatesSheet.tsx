import type { Day } from '@pencilled/core/days';
import { cancelledDatesSchema } from '@pencilled/core/proposals';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { Choices } from '@/components/ui/Choices';
import { useFormatDay } from '@/hooks/use-days';
import { useZodForm } from '@/hooks/use-zod-form';
import { toggled } from '@/utils/toggled';

interface Props {
  readonly title: string;
  readonly saveLabel: string;
  readonly initial: Day[];
  readonly onSave: (dates: Day[]) => Promise<unknown>;
  readonly onClose: () => void;
}

/** Chooses which of a cancellation's dates are really off. */
export function CancelledDatesSheet({ initial, onSave, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const form = useZodForm(cancelledDatesSchema, { dates: initial });
  const { field, fieldState } = useController({ control: form.control, name: 'dates' });

  return (
    <FormSheet {...sheet} form={form} onSave={({ dates }) => onSave([...dates].sort())}>
      <Field label={t('cards.editor.datesOff')} error={fieldState.error?.message}>
        <Choices
          role="checkbox"
          choices={initial.map((day) => ({ value: day, label: formatDay(day, 'short') }))}
          chosen={field.value}
          onPress={(day) => field.onChange(toggled(field.value, day))}
        />
      </Field>
    </FormSheet>
  );
}
