import { LANGUAGES } from '@pencilled/core/fields';
import { type HouseholdFields, householdFieldsSchema } from '@pencilled/core/households';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TimeZoneField } from '@/components/account/TimeZoneField';
import { Field } from '@/components/form/Field';
import { FormSheet } from '@/components/form/FormSheet';
import { FormText } from '@/components/form/FormText';
import { Banner } from '@/components/ui/Banner';
import { Choices } from '@/components/ui/Choices';
import { useZodForm } from '@/hooks/use-zod-form';
import { editHousehold } from '@/stores/household-settings';

interface Props {
  readonly initial: HouseholdFields;
  readonly onClose: () => void;
}

export function HouseholdSheet({ initial, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(householdFieldsSchema, initial);
  const language = useController({ control: form.control, name: 'language' }).field;
  const timeZone = useController({ control: form.control, name: 'timeZone' }).field;

  return (
    <FormSheet
      title={t('settings.topics.household')}
      form={form}
      onSave={(fields) => editHousehold(initial, fields)}
      onClose={onClose}
    >
      <FormText control={form.control} name="name" label={t('account.create.name')} />
      <Field label={t('account.create.language')} hint={t('account.create.languageHint')}>
        <Choices
          role="radio"
          choices={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          chosen={[language.value]}
          onPress={language.onChange}
        />
      </Field>
      <TimeZoneField value={timeZone.value} onChange={timeZone.onChange} />
      {timeZone.value !== initial.timeZone && (
        <Banner icon="clock-outline" text={t('settings.household.zoneHint')} />
      )}
    </FormSheet>
  );
}
