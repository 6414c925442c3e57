import { LANGUAGES } from '@pencilled/core/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/form/Field';
import { Block } from '@/components/ui/Block';
import { Choices } from '@/components/ui/Choices';
import { changePreferences, usePreferences } from '@/stores/preferences-store';
import { showFailure } from '@/stores/toast-store';

import { TopicPage } from './TopicPage';

const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export function AppearanceTopic(): ReactNode {
  const { t } = useTranslation();
  const preferences = usePreferences();

  return (
    <TopicPage name="appearance">
      <Block>
        <Field label={t('settings.appearance.language')} hint={t('settings.appearance.hint')}>
          <Choices
            role="radio"
            choices={LANGUAGE_CHOICES.map((value) => ({
              value,
              label: t(`settings.languages.${value}`),
            }))}
            chosen={[preferences.language]}
            onPress={(language) => changePreferences({ language }).catch(showFailure)}
          />
        </Field>
      </Block>
      <Block>
        <Field label={t('settings.appearance.theme')}>
          <Choices
            role="radio"
            choices={THEME_CHOICES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            chosen={[preferences.theme]}
            onPress={(theme) => changePreferences({ theme }).catch(showFailure)}
          />
        </Field>
      </Block>
    </TopicPage>
  );
}
