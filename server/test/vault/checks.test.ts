import fc from 'fast-check';
import { expect, test } from 'vitest';

import { LEO, MASHA, read } from './read-text';
import { DATES_LINE, PASSPORT_TEXT, PRINTED_PASSPORT } from './samples';

test.each([
  'Date of expiry 05 APR 2027',
  'Date of expiry / Date d’expiration\n05 APR /AVR 27',
  'Expiration Date 05APR2027',
  'expires: april 5th, 2027',
  'Valid until 5th of April 2027',
  'VALID UNTIL 2027-04-05',
  'Expiry 05/04/2027',
  'Date of expiry\n\n05  04  2027',
  'FROM 06-10-26 UNTIL 05-04-27',
  'Period of cover: 6 Apr 2026 – 5 Apr 2027',
  'Date of issue    Date of expiry\n05 APR 2022    05 APR 2027',
  'Date of expiry    Date of issue\n05 APR 2027    05 APR 2022',
  'Date of birth\nDate of issue\nDate of expiry\n02.06.2016\n05.04.2022\n05.04.2027',
  'Date of birth ▒▒▒\nDate of expiry 05.04.2027',
  'Дата выдачи / Date of issue   Дата окончания срока действия / Date of expiry\n05.04.2022 05.04.2027',
  'Срок страхования с 1 марта 2027 г. по 5 апреля 2027 г.',
  'Действует с 00 ч. 00 мин. 06.04.2026 г. по 24 ч. 00 мин. 05.04.2027 г.',
  'Cover from 00:01 on 6 April 2026 to 23:59 on 5 April 2027',
  'Renewal date: 5 April 2027',
  'Действителен до «05» апреля 2027 года',
])('%j expires on 5 April 2027', (text) => {
  expect(read(text).document.expiresOn).toBe('2027-04-05');
});

test('a household in the Americas reads the month first', () => {
  expect(read('Expiry 04/05/2027', { isMonthFirst: true }).document.expiresOn).toBe('2027-04-05');
});

test('an expiry in the past is still read', () => {
  expect(read('Issued 5 Apr 2015\nExpires 5 Apr 2020').document.expiresOn).toBe('2020-04-05');
});

test.each([
  ['a birth date', PRINTED_PASSPORT, '2 JUN 2016', '2016-06-02'],
  ['an issue date', PRINTED_PASSPORT, 'Date of issue 5 APR 2022', '2022-04-05'],
  ['a Russian issue date', 'Дата выдачи 05.04.2022', '05.04.2022', '2022-04-05'],
  [
    'an issue date under a row of labels',
    'Issue  Expiry\n05.04.2022  ▒▒',
    '05.04.2022',
    '2022-04-05',
  ],
  [
    'an issue date after a smudged expiry',
    'Expiry ▒▒\nIssue 05.04.2022',
    '05.04.2022',
    '2022-04-05',
  ],
  ['a past date with a label in French', 'Délivré le 05.04.2022', '05.04.2022', '2022-04-05'],
  ['a coming start date', 'Valid from 1 Mar 2027', '1 Mar 2027', '2027-03-01'],
  ['a start date after its time', 'с 00:00 01.03.2027', '01.03.2027', '2027-03-01'],
  ['a quote that is not in the text', PRINTED_PASSPORT, 'Expires 5 APR 2027', '2027-04-05'],
  ['a day that its quote does not print', PRINTED_PASSPORT, '5 APR 2027', '2037-04-05'],
])('%s from the model is not taken for the expiry', (_name, text, expiryQuote, expiresOn) => {
  const reading = read(text, { answer: { expiryQuote, expiresOn } });

  expect(reading).toMatchObject({ document: { expiresOn: null }, sourcePhrase: '' });
});

test("a coming date with a label in another language is taken on the model's word", () => {
  const answer = { expiryQuote: 'Gültig bis 05.04.2027', expiresOn: '2027-04-05' };

  expect(read('Gültig bis 05.04.2027', { answer }).document.expiresOn).toBe('2027-04-05');
});

test('a number that is not in the text is left empty', () => {
  expect(read(PRINTED_PASSPORT, { answer: { number: '999999999' } }).document.number).toBe('');
});

test.each([
  ['the birth date in the zone', [{ ...LEO, displayName: 'Lyova' }, MASHA], 'leo'],
  ['the name, between twins', [{ ...MASHA, birthDate: '2016-06-02' }, LEO], 'leo'],
  ['the birth date, between namesakes', [{ ...LEO, id: 'father', birthDate: null }, LEO], 'leo'],
  ['nothing when only a namesake fits', [{ ...LEO, birthDate: '1985-11-23' }], null],
])('the owner is told by %s', (_rule, owners, ownerId) => {
  expect(read(PASSPORT_TEXT, { owners }).document.memberId).toBe(ownerId);
});

test('the offline reader reads a Russian policy', () => {
  const text = `Полис страхования путешественников № ВЗР-4471-2983
    Застрахованное лицо: Волков Лев
    Дата рождения: 02.06.2016
    Срок страхования с 28.01.2026 по 27.01.2027`;

  expect(read(text, { language: 'ru' }).document).toEqual({
    memberId: 'leo',
    type: 'insurance',
    title: 'Страховка для поездок',
    number: 'ВЗР-4471-2983',
    country: '',
    expiresOn: '2027-01-27',
  });
});

test.each([
  ['GBR', 'en', 'United Kingdom'],
  ['RUS', 'ru', 'Россия'],
  ['NGA', 'en', 'Nigeria'],
])("the offline reader names %s in the household's language", (code, language, country) => {
  expect(read(`P<${code}VOLKOV<<LEO\n${DATES_LINE}`, { language }).document.country).toBe(country);
});

test('a quote is always a slice of the text, however that is damaged', () => {
  const damage = fc.tuple(fc.nat(PASSPORT_TEXT.length), fc.nat(40), fc.string({ unit: 'binary' }));

  fc.assert(
    fc.property(damage, ([at, length, noise]) => {
      const text = PASSPORT_TEXT.slice(0, at) + noise + PASSPORT_TEXT.slice(at + length);
      const { sourcePhrase, phraseStart } = read(text);
      expect(text.startsWith(sourcePhrase, phraseStart ?? 0)).toBe(true);
    }),
    { seed: 7 },
  );
});

test('no smudged line turns a birth or issue date into the expiry', () => {
  const lines = fc.shuffledSubarray(PASSPORT_TEXT.split('\n'));
  const lengths = fc.array(fc.nat(50), { minLength: 10, maxLength: 10 });

  fc.assert(
    fc.property(lines, lengths, (kept, legible) => {
      const text = kept.map((line, index) => line.slice(0, legible[index])).join('\n');
      expect(['2016-06-02', '2022-04-05']).not.toContain(read(text).document.expiresOn);
    }),
    { seed: 7, numRuns: 300 },
  );
});
