import type { Day } from '@pencilled/core/days';
import { formatDay } from '@pencilled/core/day-words';
import type { Language } from '@pencilled/core/fields';

import { lettering, toJpeg } from './drawing';

/** A travel policy from an insurer that does not exist. */
interface PolicySpecimen {
  readonly holder: string;
  readonly number: string;
  readonly birthDate: Day;
  readonly issuedOn: Day;
  readonly expiresOn: Day;
}

const WIDTH = 1240;
const HEIGHT = 900;
const INK = '#0d4a73';

const WORDS = {
  en: {
    insurer: 'Utopia Mutual',
    title: 'Travel insurance policy',
    number: 'Policy number',
    holder: 'Insured person',
    birthDate: 'Date of birth',
    issuedOn: 'Date of issue',
    period: 'Period of cover',
    span: (from: string, to: string) => `from ${from} to ${to}`,
    warning: 'SPECIMEN. Not a real document.',
  },
  ru: {
    insurer: 'Утопия Гарант',
    title: 'Полис страхования путешественников',
    number: 'Номер полиса',
    holder: 'Застрахованное лицо',
    birthDate: 'Дата рождения',
    issuedOn: 'Дата выдачи',
    period: 'Срок страхования',
    span: (from: string, to: string) => `с ${from} по ${to}`,
    warning: 'SPECIMEN. ОБРАЗЕЦ. Не является документом.',
  },
};

export function drawPolicy(specimen: PolicySpecimen, language: Language): Promise<Buffer> {
  const words = WORDS[language];
  const printed = (day: Day): string => formatDay(day, 'date', language);
  const facts = {
    [words.number]: specimen.number,
    [words.holder]: specimen.holder,
    [words.birthDate]: printed(specimen.birthDate),
    [words.issuedOn]: printed(specimen.issuedOn),
    [words.period]: words.span(printed(specimen.issuedOn), printed(specimen.expiresOn)),
  };

  return toJpeg(WIDTH, HEIGHT, [
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="#ffffff"/>`,
    `<rect width="${WIDTH}" height="220" fill="#e4f0f8"/>`,
    lettering(words.insurer, 70, 100, { size: 54, colour: INK, isBold: true }),
    lettering(words.title, 70, 168, { size: 38, colour: INK }),
    ...Object.entries(facts).flatMap(([label, value], row) => [
      lettering(label, 70, 320 + row * 90, { size: 32, colour: INK }),
      lettering(value, 450, 320 + row * 90, { size: 36, isBold: true }),
      `<rect x="70" y="${350 + row * 90}" width="1100" height="2" fill="#e4f0f8"/>`,
    ]),
    lettering(words.warning, 70, 820, { size: 34, colour: '#b3261e', isBold: true }),
  ]);
}
