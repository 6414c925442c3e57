import { expect, test } from 'vitest';

import { datesIn, whensIn } from './steps';

test.each([
  ['a date above a letter', '5 January 2027\n\nDear parents,\n\nThe quiz is tomorrow.'],
  ['a date under a signature', 'Викторина завтра.\n\nС уважением,\nА. Б. Котова\n05.01.2027'],
  ["an e-mail's header", 'Sent: Tuesday, January 5, 2027 4:12 PM\n\nThe quiz is tomorrow.'],
  ['a stamp in brackets', '[05/01/2027, 18:02:11] Kate: Quiz tomorrow'],
  ['a stamp with a dash', '05.01.2027, 18:02 - Катя: Викторина завтра'],
  ['a stamp after the name', 'Катя, [05.01.2027 18:02]\nВикторина завтра'],
  ['a stamp with no year', '[05/01, 18:02] Kate: Quiz tomorrow'],
])('"tomorrow" counts from %s', (_, text) => {
  expect(datesIn(text)).toMatchObject([
    { date: '2027-01-06', startTime: null, writtenOn: '2027-01-05' },
  ]);
});

test('each message of a chat counts from its own stamp', () => {
  const text = '[05/01/2027, 18:02] Kate: Quiz tomorrow\n[07/01/2027, 08:10] Raj: Fair tomorrow';

  expect(whensIn(text)).toEqual(['2027-01-06', '2027-01-08']);
});

test("the events of a chat's old messages do not roll into next year", () => {
  expect(whensIn('[01/09/2026, 18:02] Kate: Quiz on 20 September, fair tomorrow')).toEqual([]);
});

test("a poster's coming date is not taken for its own", () => {
  expect(whensIn('Spring fair\n14 May 2027\nAll welcome')).toEqual(['2027-05-14']);
});

test("a reminder for today is not taken for a letter's own date", () => {
  expect(whensIn('Dentist\n7 January 2027, 15:00\nSmile Clinic')).toEqual(['2027-01-07 15:00']);
});

test("a chat's later correction of the day wins", () => {
  const text = `[05/01/2027, 18:02] Kate: Quiz on 14 May at 6pm
[05/01/2027, 18:09] Kate: Sorry, I meant 15 May`;

  expect(whensIn(text)).toEqual(['2027-05-15 18:00']);
});

test("a chat's later correction of the time wins", () => {
  const text = `[05/01/2027, 18:02] Kate: Quiz on 14 May at 8pm
[05/01/2027, 18:09] Kate: Make that 7.30`;

  expect(whensIn(text)).toEqual(['2027-05-14 19:30']);
});

test("another parent's apology corrects nothing", () => {
  const text = `[05/01/2027, 18:02] Kate: Quiz on 14 May at 6pm
[05/01/2027, 18:09] Raj: Sorry, we can only get there at 7pm`;

  expect(whensIn(text)).toEqual(['2027-05-14 18:00']);
});

test.each([
  'The fair has moved from 23 June to 1 July.',
  'The fair is on 1 July instead of 23 June.',
  'The fair was planned for 23 June. It will now be on 1 July.',
  'Ярмарка переносится с 23 июня на 1 июля.',
])('in "%s" only the new day holds', (text) => {
  expect(whensIn(text)).toEqual(['2027-07-01']);
});

test('a weekday that repeats a full date is not a second date', () => {
  expect(whensIn('The trip is on Friday 14 May. On Friday we leave at 9.00.')).toEqual([
    '2027-05-14 09:00',
  ]);
});

test('a bare day after a full date is in the same month', () => {
  expect(whensIn('The party is on 21 May. Please reply by the 14th.')).toEqual([
    '2027-05-21',
    '2027-05-14',
  ]);
});

test("a deadline with no month is not put before the letter's own date", () => {
  expect(whensIn('7 January 2027\n\nPlease pay by the 28th.')).toEqual(['2027-01-28']);
});
