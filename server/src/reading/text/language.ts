import type { Language } from '@pencilled/core/fields';

/** Russian letters quote English names and addresses far more than English ones quote Russian. */
export function languageOf(text: string): Language {
  const cyrillic = text.replace(/[^а-яё]+/gi, '').length;
  const latin = text.replace(/[^a-z]+/gi, '').length;
  return cyrillic * 2 > latin ? 'ru' : 'en';
}
