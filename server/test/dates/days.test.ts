import { addDays } from '@pencilled/core/days';
import { formatDay } from '@pencilled/core/day-words';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { datesIn, whensIn } from './steps';

test.each([
  '14 May',
  'Friday 14th May',
  'the 14th of May 2027',
  'May 14',
  'Fri, May 14th, 2027',
  'the fourteenth of May',
  'the second Friday in May',
  '14/5',
  '14/05/27',
  '14-05-2027',
  '2027-05-14',
  '14 мая',
  '14-го мая',
  '14 мая 2027 г. (пятница)',
  'четырнадцатого мая',
  'Концерт 14.05',
])('"%s" is 14 May', (text) => {
  expect(whensIn(text)).toEqual(['2027-05-14']);
});

test.each([
  ['today', '2027-01-07'],
  ['tomorrow', '2027-01-08'],
  ['послезавтра', '2027-01-09'],
  ['on Monday', '2027-01-11'],
  ['on Thursday', '2027-01-14'],
  ['this Thursday', '2027-01-07'],
  ['next Friday', '2027-01-15'],
  ['в среду на следующей неделе', '2027-01-13'],
  ['in two weeks', '2027-01-21'],
  ['через три дня', '2027-01-10'],
  ['on the 3rd', '2027-02-03'],
])('"%s", said on Thursday 7 January, is %s', (text, day) => {
  expect(whensIn(text)).toEqual([day]);
});

test.each([
  'Year 5 may bring a sun hat',
  'Tickets cost £3.10 each',
  'We are in room 2.11',
  'She scored 8/10',
  'Bring a 1/2 size guitar',
  'The 4th grade sat quietly',
  'Магазин на улице 8 Марта',
  'Смотрите п. 3.12 правил',
  '31 April',
])('"%s" holds no date', (text) => {
  expect(whensIn(text)).toEqual([]);
});

test("today's date with no year is today", () => {
  expect(whensIn('Disco on 7 January')).toEqual(['2027-01-07']);
});

test("yesterday's date with no year is next year's", () => {
  expect(whensIn('Disco on 6 January')).toEqual(['2028-01-06']);
});

test('29 February with no year waits for a leap year', () => {
  expect(whensIn('Disco on 29 February')).toEqual(['2028-02-29']);
});

test('a numeric date is month-first where the household writes it so', () => {
  expect(whensIn('Disco on 5/12', { isMonthFirst: true })).toEqual(['2027-05-12']);
});

test('a numeric date that makes sense only the other way round is read that way', () => {
  expect(whensIn('Disco on 5/14')).toEqual(['2027-05-14']);
});

test.each([
  ['25–29 October', '2027-10-25..2027-10-29'],
  ['October 25-29', '2027-10-25..2027-10-29'],
  ['from Monday 25th to Friday 29th October', '2027-10-25..2027-10-29'],
  ['с 25 по 29 октября', '2027-10-25..2027-10-29'],
  ['каникулы 25.10–29.10', '2027-10-25..2027-10-29'],
  ['The break begins on 25 October and ends on 29 October', '2027-10-25..2027-10-29'],
  ['Check-in: 25 October\nCheck-out: 29 October', '2027-10-25..2027-10-29'],
  ['28 December to 3 January 2028', '2027-12-28..2028-01-03'],
])('"%s" is one span', (text, span) => {
  expect(whensIn(text)).toEqual([span]);
});

test('a span that is under way keeps its year', () => {
  expect(whensIn('с 30 декабря по 9 января')).toEqual(['2026-12-30..2027-01-09']);
});

test.each(['12 and 14 May at 6pm', 'May 12 & 14, 6pm', '12 и 14 мая в 18:00'])(
  '"%s" is two days with one time',
  (text) => {
    expect(whensIn(text)).toEqual(['2027-05-12 18:00', '2027-05-14 18:00']);
  },
);

test("a diary's rows take the month of their heading", () => {
  expect(whensIn('March\nTue 2nd\tQuiz\n\nApril\nThu 1st\tFair')).toEqual([
    '2027-03-02',
    '2027-04-01',
  ]);
});

test("each row under a day's heading is an event of that day", () => {
  expect(whensIn('2 March\n- Quiz, 6pm\n- Book swap\n\n4 March\n- Fair')).toEqual([
    '2027-03-02 18:00',
    '2027-03-02',
    '2027-03-04',
  ]);
});

test.each([
  'The fair on 5 December raised £300 for the library',
  '5 декабря прошла ярмарка',
  'Last year we went on 14 May',
  'Policy of 12/09/2025',
])('"%s" is past', (text) => {
  expect(datesIn(text)).toMatchObject([{ role: 'past' }]);
});

test.each(['Pay by 7 May', 'Forms are due on 7 May', 'Оплатите не позднее 7 мая'])(
  '"%s" is a deadline',
  (text) => {
    expect(datesIn(text)).toMatchObject([{ role: 'deadline' }]);
  },
);

test.each([
  ['The grading is a week on Saturday', '2027-01-16'],
  ['Осмотр «14» мая 2027 г.', '2027-05-14'],
  ['Костюмы приносим к 22-му', '2027-01-22'],
  ['The fair planned for 12 March is being held on 19 March', '2027-03-19'],
  ['Собрание, назначенное на 12.03, пройдёт 19.03', '2027-03-19'],
])('"%s" leaves the one day %s', (text, when) => {
  expect(whensIn(text)).toEqual([when]);
});

test("a date's position is in the text as it was given", () => {
  expect(datesIn('Trip   on\r\n14  May')).toMatchObject([{ start: 11, end: 18 }]);
});

test('any day of the coming year is read back from the way that the app writes it', () => {
  const styles = fc.constantFrom('full', 'short', 'heading', 'date', 'dayAndMonth');
  const languages = fc.constantFrom('en', 'ru');

  fc.assert(
    fc.property(fc.nat(364), styles, languages, (daysAhead, style, language) => {
      const day = addDays('2027-01-07', daysAhead);
      expect(whensIn(formatDay(day, style, language))).toEqual([day]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
