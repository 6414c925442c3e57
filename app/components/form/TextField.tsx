import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { TYPE } from '@/constants/theme';
import { themedStyles, useColours, useScheme } from '@/hooks/use-theme';
import { noteActivity } from '@/stores/lock-store';

import { Field, type FieldProps, useBoxStyles } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  readonly ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...input }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const box = useBoxStyles();
  const colours = useColours();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={colours.muted}
        onChange={noteActivity}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...input}
        style={[
          box.box,
          isFocused && box.active,
          error !== undefined && box.wrong,
          styles.text,
          input.multiline && styles.multiline,
          style,
        ]}
      />
    </Field>
  );
}

const useStyles = themedStyles((colours) => ({
  text: { fontSize: TYPE.body.fontSize, color: colours.text },
  multiline: { minHeight: 88, maxHeight: 220, textAlignVertical: 'top' },
}));
