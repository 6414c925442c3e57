import type { Day } from '@pencilled/core/days';
import { formatDay } from '@pencilled/core/day-words';

import { escaped, lettering, MONO, toJpeg } from './drawing';

/** A passport of Utopia or a visa of Erewhon. Neither state exists. */
interface IdentitySpecimen {
  readonly type: 'passport' | 'visa';
  readonly surname: string;
  readonly givenName: string;
  readonly number: string;
  readonly birthDate: Day;
  readonly issuedOn: Day;
  readonly expiresOn: Day;
}

const WIDTH = 1250;
const HEIGHT = 880;
const ZONE_WIDTH = 44;
const CHECK_WEIGHTS = [7, 3, 1];
const DESIGNS = {
  passport: {
    state: 'REPUBLIC OF UTOPIA',
    code: 'UTO',
    paper: '#f4eef0',
    ink: '#6d1f3a',
    tint: '#e6d5db',
  },
  visa: {
    state: 'KINGDOM OF EREWHON',
    code: 'EWH',
    paper: '#edf4ee',
    ink: '#1f5c3d',
    tint: '#d3e5d8',
  },
};

function checkDigitOf(field: string): number {
  const weighted = [...field].map(
    (character, index) => (parseInt(character, 36) || 0) * (CHECK_WEIGHTS[index % 3] ?? 0),
  );
  return weighted.reduce((sum, value) => sum + value, 0) % 10;
}

function machineZoneOf(specimen: IdentitySpecimen): string[] {
  const { type, surname, givenName } = specimen;
  const short = (day: Day): string => day.replaceAll('-', '').slice(2);
  const [number, birth, expiry] = [
    specimen.number.padEnd(9, '<'),
    short(specimen.birthDate),
    short(specimen.expiresOn),
  ].map((field) => field + checkDigitOf(field));

  return [
    `${type.charAt(0)}<${DESIGNS[type].code}${surname}<<${givenName}`
      .toUpperCase()
      .padEnd(ZONE_WIDTH, '<'),
    `${number}UTO${birth}X${expiry}`.padEnd(ZONE_WIDTH - 1, '<') +
      checkDigitOf(`${number}${birth}${expiry}`),
  ];
}

export function drawIdentityPage(specimen: IdentitySpecimen): Promise<Buffer> {
  const { state, paper, ink, tint } = DESIGNS[specimen.type];
  const printed = (day: Day): string => formatDay(day, 'date', 'en');
  const facts = {
    Number: specimen.number,
    Surname: specimen.surname,
    'Given names': specimen.givenName,
    'Date of birth': printed(specimen.birthDate),
    'Date of issue': printed(specimen.issuedOn),
    'Date of expiry': printed(specimen.expiresOn),
  };

  return toJpeg(WIDTH, HEIGHT, [
    `<rect width="${WIDTH}" height="${HEIGHT}" fill="${paper}"/>`,
    `<rect y="680" width="${WIDTH}" height="200" fill="#ffffff"/>`,
    lettering(state, 60, 90, { size: 44, colour: ink, isBold: true }),
    lettering(`SPECIMEN ${specimen.type.toUpperCase()}`, 60, 145, { size: 34, colour: ink }),
    `<rect x="60" y="200" width="300" height="380" rx="12" fill="${tint}"/>`,
    `<circle cx="210" cy="345" r="78" fill="${paper}"/>`,
    `<path d="M85 560a125 120 0 0 1 250 0z" fill="${paper}"/>`,
    ...Object.entries(facts).flatMap(([label, value], row) => [
      lettering(label, 420, 235 + row * 68, { size: 30, colour: ink }),
      lettering(value.toUpperCase(), 680, 235 + row * 68, { size: 36, isBold: true }),
    ]),
    lettering('SPECIMEN. Not a real document.', 60, 642, { size: 28, colour: '#b3261e' }),
    ...machineZoneOf(specimen).map(
      (line, row) => `<text x="56" y="${762 + row * 68}" font-family="${MONO}" font-size="38"
        letter-spacing="3">${escaped(line)}</text>`,
    ),
  ]);
}
