import * as limits from '@pencilled/core/limits';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from '@/locales/en';
import { ru } from '@/locales/ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  initAsync: false,
  resources: { en: { translation: en }, ru: { translation: ru } },
  interpolation: {
    // Text is drawn as text, so nothing needs escaping for HTML.
    escapeValue: false,
    // Any message may name a limit, such as {{MAX_FILE_MB}}.
    defaultVariables: { ...limits },
  },
});
