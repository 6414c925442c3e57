import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface Props<Values extends FieldValues> extends TextFieldProps {
  readonly control: Control<Values>;
  readonly name: FieldPath<Values>;
}

export function FormText<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { control, name, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <TextField
      {...input}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}
