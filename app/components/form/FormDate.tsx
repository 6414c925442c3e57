import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { DateField, type DateFieldProps } from './DateField';

interface Props<Values extends FieldValues> extends Omit<DateFieldProps, 'value' | 'onChange'> {
  readonly control: Control<Values>;
  readonly name: FieldPath<Values>;
  readonly isOptional?: boolean;
}

export function FormDate<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { control, name, isOptional, ...picker } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <DateField
      {...picker}
      value={field.value ?? null}
      onChange={field.onChange}
      onClear={isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}
