import { DOCUMENT_TYPES, mayOwnDocuments, mustExpire } from '@pencilled/core/documents';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { FormDate } from '@/components/form/FormDate';
import { FormText } from '@/components/form/FormText';
import { Choices } from '@/components/ui/Choices';
import type { DocumentFormValues } from '@/hooks/use-document-form';
import { useMembers } from '@/hooks/use-snapshot';

interface Props {
  readonly control: Control<DocumentFormValues>;
}

export function DocumentInputs({ control }: Props): ReactNode {
  const { t } = useTranslation();
  const owner = useController({ control, name: 'memberId' });
  const owners = useMembers().filter(
    (each) => mayOwnDocuments(each) || each.id === owner.field.value,
  );
  const type = useController({ control, name: 'type', rules: { deps: 'expiresOn' } }).field;
  const mayLastForEver = !mustExpire(type.value);

  return (
    <>
      <Field
        label={t('vault.form.owner')}
        error={owner.fieldState.error && t('vault.form.chooseOwner')}
      >
        <Choices
          role="radio"
          choices={owners.map(({ id, displayName, colour }) => ({
            value: id,
            label: displayName,
            colour,
          }))}
          chosen={[owner.field.value]}
          onPress={owner.field.onChange}
        />
      </Field>
      <Field label={t('vault.form.type')}>
        <Choices
          role="radio"
          choices={DOCUMENT_TYPES.map((value) => ({
            value,
            label: t(value === 'other' ? 'vault.form.otherType' : `vault.types.${value}`),
          }))}
          chosen={[type.value]}
          onPress={type.onChange}
        />
      </Field>
      <FormDate
        control={control}
        name="expiresOn"
        mode="date"
        label={t('vault.form.expiresOn')}
        isOptional={mayLastForEver}
        placeholder={mayLastForEver ? t('vault.neverExpires') : undefined}
      />
      <FormText
        control={control}
        name="number"
        label={t('vault.form.number')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <FormText control={control} name="country" label={t('vault.form.country')} />
      <FormText
        control={control}
        name="title"
        label={t('vault.form.title')}
        hint={t('vault.form.titleHint')}
        placeholder={t(`vault.types.${type.value}`)}
      />
    </>
  );
}
