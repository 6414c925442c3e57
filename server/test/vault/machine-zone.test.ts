import { expect, test } from 'vitest';

import { hasMachineReadableZone } from '../../src/vault/machine-zone';
import { read } from './read-text';
import { DATES_LINE, PASSPORT_TEXT } from './samples';

test.each([
  [
    'passport',
    'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<\nL898902C36UTO7408122F1204159ZE184226B<<<<<10',
    { type: 'passport', number: 'L898902C3', expiresOn: '2012-04-15' },
  ],
  [
    'large visa',
    'V<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<\nL8988901C4XXX4009078F96121096ZE184226B<<<<<<',
    { type: 'visa', number: 'L8988901C', expiresOn: '1996-12-10' },
  ],
  [
    'small visa',
    'V<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<\nL8988901C4XXX4009078F9612109<<<<<<<<',
    { type: 'visa', number: 'L8988901C', expiresOn: '1996-12-10' },
  ],
  [
    'identity card',
    'I<UTOD231458907<<<<<<<<<<<<<<<\n7408122F1204159UTO<<<<<<<<<<<6\nERIKSSON<<ANNA<MARIA<<<<<<<<<<',
    { type: 'other', number: 'D23145890', expiresOn: '2012-04-15' },
  ],
])("the zone of ICAO's example %s is read", (_name, zone, document) => {
  expect(read(zone).document).toMatchObject(document);
});

test.each([
  ['spaces', '533812476 3 UTO 1606029 M 2704058 <<<<<<<< 0'],
  ['lower case', DATES_LINE.toLowerCase()],
  ['letters for digits', '5338124763UT016O6O29M27O4O58<<<<<<<<<<<<<<<0'],
  ['Cyrillic look-alikes', '5338124763UТО1606029М27О4058<<<<<<<<<<<<<<<0'],
  ['too few fillers', '5338124763UTO1606029M2704058<<0'],
  ['too many fillers', `5338124763UTO1606029M2704058${'«'.repeat(20)}0`],
])('a zone transcribed with %s gives the same expiry', (_fault, line) => {
  expect(read(`P<UTOVOLKOV<<LEO<<<\n\n${line}`).document.expiresOn).toBe('2027-04-05');
});

test('the zone wins over the model', () => {
  const answer = { type: 'visa', expiresOn: '2031-01-01', expiryQuote: 'Expires 1 Jan 2031' };

  const reading = read(`Expires 1 Jan 2031\n${PASSPORT_TEXT}`, { answer });

  expect(reading).toMatchObject({
    document: { type: 'passport', expiresOn: '2027-04-05' },
    sourcePhrase: '5338124763UTO1606029M2704058',
    isFromMachineZone: true,
  });
});

test('an expiry that fails its check digit gives way to the printed one', () => {
  const reading = read(PASSPORT_TEXT.replace('M2704058', 'M2904058'));

  expect(reading).toMatchObject({
    document: { expiresOn: '2027-04-05' },
    sourcePhrase: 'Date of expiry 5 APR 2027',
    isFromMachineZone: false,
  });
});

test('a number that fails its check digit gives way to the printed one', () => {
  expect(read(PASSPORT_TEXT.replace('5338124763', '5338124703')).document.number).toBe('533812476');
});

test.each([
  [
    true,
    'PNRUSVOLKOV<<LEV<<<<<<<<<<<<<<<<<<<<<<<<<<<<\n5338124763RUS1606029M<<<<<<<7220405770001<12',
  ],
  [false, 'Trip on 14 May, 9:00, museum <<< please reply'],
  [false, 'Reference\n5338124763000160602912704058'],
])('whether a text has a zone is %s for %j', (hasZone, text) => {
  expect(hasMachineReadableZone(text)).toBe(hasZone);
});
