import { type Language, LANGUAGES } from '@pencilled/core/fields';
import { fold, pattern } from '@pencilled/server/reading/text/patterns';
import { states } from 'mrz';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const FORMAL_NAMES: Record<string, string> = states;

/** The state of the specimens, which ICAO invented for its own. */
const UTOPIA = { en: 'Utopia', ru: 'Утопия' };

function listCountries(): Record<Language, string>[] {
  const inEnglish = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  const inRussian = new Intl.DisplayNames('ru', { type: 'region', fallback: 'none' });
  return LETTERS.flatMap((first) => LETTERS.map((second) => first + second)).flatMap((code) => {
    const [en, ru] = [inEnglish.of(code), inRussian.of(code)];
    return en && ru ? { en, ru } : [];
  });
}

/** The longest name comes first, so that Nigeria is not taken for Niger. */
const COUNTRIES = [UTOPIA, ...listCountries()].sort((a, b) => b.en.length - a.en.length);

function countryNamedIn(text: string): Record<Language, string> | undefined {
  const folded = fold(text);
  return COUNTRIES.find((names) =>
    LANGUAGES.some((language) => {
      const name = fold(names[language]);
      return folded.includes(name) && pattern`\<${name}`.test(folded);
    }),
  );
}

/** By the machine-readable zone's code, or else by a name in the document's heading. */
export function findCountry(heading: string, stateCode: string, language: Language): string {
  const country = countryNamedIn(FORMAL_NAMES[stateCode] ?? '') ?? countryNamedIn(heading);
  return country?.[language] ?? '';
}
