import { addDays, type Day, daysBetween } from '@pencilled/core/days';
import { type TripFields, validTripSchema } from '@pencilled/core/trips';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import { Choices } from '@/components/ui/Choices';
import type { SheetFrameProps } from '@/components/ui/SheetFrame';
import { useMembers } from '@/hooks/use-snapshot';
import { useZodForm } from '@/hooks/use-zod-form';
import { toggled } from '@/utils/toggled';

interface Props extends SheetFrameProps {
  readonly initial: TripFields;
  readonly saveLabel?: string;
  readonly onSave: (fields: TripFields) => Promise<unknown>;
}

export function TripSheet({ initial, children, ...sheet }: Props): ReactNode {
  const { t } = useTranslation();
  const members = useMembers();
  const form = useZodForm(validTripSchema, initial);
  const { control } = form;
  const start = useController({ control, name: 'startDate', rules: { deps: 'endDate' } }).field;
  const end = useController({ control, name: 'endDate' });
  const travellers = useController({ control, name: 'travellerIds' });

  /** A departure that passes the return takes it along. */
  function moveStart(day: Day): void {
    const length = Math.max(0, daysBetween(start.value, end.field.value));
    if (day > end.field.value) end.field.onChange(addDays(day, length));
    start.onChange(day);
  }

  return (
    <FormSheet {...sheet} form={form}>
      {children}
      <FormText
        control={control}
        name="destination"
        label={t('trips.form.destination')}
        placeholder={t('trips.form.destinationExample')}
      />
      <DateField
        mode="date"
        label={t('trips.form.startDate')}
        value={start.value}
        onChange={moveStart}
      />
      <DateField
        mode="date"
        label={t('trips.form.endDate')}
        value={end.field.value}
        onChange={end.field.onChange}
        error={end.fieldState.error && t('trips.form.endsTooEarly')}
      />
      <Field
        label={t('trips.form.travellers')}
        error={travellers.fieldState.error && t('trips.form.chooseTravellers')}
      >
        <Choices
          role="checkbox"
          choices={members.map(({ id, displayName, colour }) => ({
            value: id,
            label: displayName,
            colour,
          }))}
          chosen={travellers.field.value}
          onPress={(id) => travellers.field.onChange(toggled(travellers.field.value, id))}
        />
      </Field>
    </FormSheet>
  );
}
