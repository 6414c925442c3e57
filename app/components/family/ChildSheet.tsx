import { addMonths } from '@pencilled/core/days';
import {
  firstFreeColour,
  isBornBy,
  type Member,
  NO_SCHOOL_DETAILS,
  profileSchema,
} from '@pencilled/core/members';
import { type ReactNode, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormDate } from '@/components/form/FormDate';
import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import { useToday } from '@/hooks/use-days';
import { useNewId } from '@/hooks/use-new-id';
import { useMembers } from '@/hooks/use-snapshot';
import { useZodForm } from '@/hooks/use-zod-form';
import { saveChild } from '@/stores/family';

import { ColourField } from './ColourField';
import { NameListField } from './NameListField';

interface Props {
  /** Left out for a new one. */
  readonly child?: Member;
  readonly onClose: () => void;
}

/** Where the birth date's picker starts. */
const LIKELY_AGE_IN_MONTHS = 8 * 12;

export function ChildSheet({ child, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const newId = useNewId();
  const [before] = useState(child);
  const others = useMembers().filter(({ id }) => id !== child?.id);
  const freeColour = firstFreeColour(others.map((member) => member.colour));
  const schema = profileSchema.refine((profile) => isBornBy(profile, today), {
    path: ['birthDate'],
    error: t('family.child.notBornYet'),
  });
  const form = useZodForm(
    schema,
    child ?? { ...NO_SCHOOL_DETAILS, displayName: '', colour: freeColour },
  );
  const { control } = form;
  const name = useWatch({ control, name: 'displayName' });
  const { field: colour } = useController({ control, name: 'colour' });

  return (
    <FormSheet
      title={t(child ? 'family.profile.edit' : 'family.child.new')}
      form={form}
      onSave={(profile) => saveChild(child?.id ?? newId, { ...profile, before })}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="displayName"
        label={t('family.profile.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <NameListField control={control} name="otherNames" />
      <NameListField control={control} name="classes" />
      <FormDate
        isOptional
        control={control}
        name="birthDate"
        mode="date"
        label={t('family.child.birthDate')}
        hint={t('family.child.birthDateHint')}
        suggestion={addMonths(today, -LIKELY_AGE_IN_MONTHS)}
      />
      <ColourField name={name} others={others} value={colour.value} onChange={colour.onChange} />
    </FormSheet>
  );
}
