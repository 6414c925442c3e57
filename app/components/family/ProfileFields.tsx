import type { NameAndColour } from '@pencilled/core/members';
import type { ReactNode } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormText } from '@/components/form/FormText';

import { ColourField } from './ColourField';

interface Props {
  readonly control: Control<NameAndColour>;
  readonly others?: readonly NameAndColour[];
}

export function ProfileFields({ control, others }: Props): ReactNode {
  const { t } = useTranslation();
  const name = useWatch({ control, name: 'displayName' });
  const { field: colour } = useController({ control, name: 'colour' });

  return (
    <>
      <FormText
        control={control}
        name="displayName"
        label={t('family.profile.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ColourField name={name} others={others} value={colour.value} onChange={colour.onChange} />
    </>
  );
}
