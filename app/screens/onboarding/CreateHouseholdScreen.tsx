import { newHouseholdSchema } from '@pencilled/core/accounts';
import { LANGUAGES } from '@pencilled/core/fields';
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TimeZoneField } from '@/components/account/TimeZoneField';
import { DiscardSheet } from '@/components/form/DiscardSheet';
import { Field } from '@/components/form/Field';
import { FormText } from '@/components/form/FormText';
import { FormPage } from '@/components/onboarding/FormPage';
import { Block } from '@/components/ui/Block';
import { Choices } from '@/components/ui/Choices';
import type { SignInProps } from '@/constants/onboarding';
import { useLanguage } from '@/hooks/use-days';
import { useZodForm } from '@/hooks/use-zod-form';
import { services } from '@/services/device/services';
import { createHousehold } from '@/stores/sign-in';

const formSchema = newHouseholdSchema.omit({ deviceName: true });

export function CreateHouseholdScreen({ navigation }: SignInProps<'createHousehold'>): ReactNode {
  const { t } = useTranslation();
  const form = useZodForm(formSchema, {
    name: '',
    displayName: '',
    language: useLanguage(),
    timeZone: services().phone.timeZone(),
  });
  const { control } = form;
  const { field: language } = useController({ control, name: 'language' });
  const { field: timeZone } = useController({ control, name: 'timeZone' });
  const creating = useMutation({ mutationFn: createHousehold });
  const submit = (): void => void form.handleSubmit((fields) => creating.mutate(fields))();

  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(useFormState({ control }).isDirty, ({ data }) => setLeaving(data.action));

  return (
    <FormPage
      title={t('account.create.title')}
      heading={t('account.create.heading')}
      subtitle={t('account.create.subtitle')}
      error={creating.error}
      actions={[{ label: t('common.continue'), isBusy: creating.isPending, onPress: submit }]}
      onBack={navigation.goBack}
    >
      <Block>
        <FormText
          control={control}
          name="name"
          label={t('account.create.name')}
          placeholder={t('account.create.namePlaceholder')}
          autoCapitalize="words"
        />
        <FormText
          control={control}
          name="displayName"
          label={t('account.create.yourName')}
          autoCapitalize="words"
          autoComplete="given-name"
        />
        <Field label={t('account.create.language')} hint={t('account.create.languageHint')}>
          <Choices
            role="radio"
            choices={LANGUAGES.map((value) => ({
              value,
              label: t(`account.create.languages.${value}`),
            }))}
            chosen={[language.value]}
            onPress={language.onChange}
          />
        </Field>
        <TimeZoneField value={timeZone.value} onChange={timeZone.onChange} />
      </Block>
      {leaving && (
        <DiscardSheet
          onDiscard={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </FormPage>
  );
}
