import { MAX_NAMES_IN_A_LIST, type Profile, splitNames } from '@pencilled/core/members';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/form/TextField';

interface Props {
  readonly control: Control<Profile>;
  readonly name: 'otherNames' | 'classes';
}

/** A few names, typed on one line. */
export function NameListField({ control, name }: Props): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState(field.value.join(', '));

  function change(text: string): void {
    setTyped(text);
    field.onChange(splitNames(text));
  }

  return (
    <TextField
      label={t(`family.child.${name}.label`)}
      placeholder={t(`family.child.${name}.placeholder`)}
      hint={t(`family.child.${name}.hint`)}
      error={fieldState.error && t('family.child.tooManyNames', { most: MAX_NAMES_IN_A_LIST })}
      autoCapitalize="words"
      autoCorrect={false}
      value={typed}
      onChangeText={change}
    />
  );
}
