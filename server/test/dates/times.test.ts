import { expect, test } from 'vitest';

import { whensIn } from './steps';

test.each([
  ['14 May, 9:00', '09:00'],
  ['14 May 10.30', '10:30'],
  ['14 May at 3.15pm', '15:15'],
  ['14 May at 3.15', '15:15'],
  ['14 May, 06:15', '06:15'],
  ['7 p.m. on 14 May', '19:00'],
  ['14 May at 12am', '00:00'],
  ['14 May at noon', '12:00'],
  ['14 May at half past four', '16:30'],
  ['14 May at quarter to ten', '09:45'],
  ['14 May at 8 in the evening', '20:00'],
  ['14.05 в 9.00', '09:00'],
  ['14.05 в 10.05', '10:05'],
  ['14.05 — концерт, 10.05', '10:05'],
  ['14 мая в 5 вечера', '17:00'],
  ['14 мая в 3 часа дня', '15:00'],
  ['14 мая в 18 ч. 15 мин.', '18:15'],
  ['14 мая в 18-15', '18:15'],
  ['14 мая в половине пятого', '16:30'],
])('"%s" starts at %s', (text, time) => {
  expect(whensIn(text)).toEqual([`2027-05-14 ${time}`]);
});

test.each([
  ['14 May, 4–5pm', '16:00-17:00'],
  ['14 May, 11-1pm', '11:00-13:00'],
  ['14 May, 9.30 to 2.30', '09:30-14:30'],
  ['14 May between 7 and 8.30pm', '19:00-20:30'],
  ['14 мая с 10 до 12', '10:00-12:00'],
  ['14 мая, 12.10-12.50', '12:10-12:50'],
])('"%s" runs %s', (text, times) => {
  expect(whensIn(text)).toEqual([`2027-05-14 ${times}`]);
});

test.each(['14 May, £12.50', '14 May, ages 7-11', '14 мая, на 3 дня', '14 мая, 10.50 руб.'])(
  '"%s" has no time',
  (text) => {
    expect(whensIn(text)).toEqual(['2027-05-14']);
  },
);

test('an event takes its times from the sentences after it', () => {
  const text = 'The trip is on 14 May. We leave at 9.00. We will be back by 3.15pm.';

  expect(whensIn(text)).toEqual(['2027-05-14 09:00-15:15']);
});

test("a deadline does not take its event's time", () => {
  const text = 'The trip is on 14 May. Please pay by 7 May. We leave at 9.00.';

  expect(whensIn(text)).toEqual(['2027-05-14 09:00', '2027-05-07']);
});

test("office hours are not an event's time", () => {
  expect(whensIn('Photos are on 14 May. The office is open 8.30-4.00.')).toEqual(['2027-05-14']);
});

test('a concert starts when it begins, not when its doors open', () => {
  expect(whensIn('Concert on 14 May. Doors open at 5.30pm. It begins at 6pm.')).toEqual([
    '2027-05-14 18:00',
  ]);
});

test('each of two dates in a sentence keeps its own time', () => {
  expect(whensIn('We sing at 10am on 12 May and at 2pm on 14 May.')).toEqual([
    '2027-05-12 10:00',
    '2027-05-14 14:00',
  ]);
});

test.each([
  ['The quiz has moved to 14 May, from 6pm to 8pm', '18:00-20:00'],
  ['The quiz on 14 May has moved from 6pm to 8pm', '20:00'],
  ['Викторина переносится на 14 мая, с 18:00 до 20:00', '18:00-20:00'],
  ['Викторина 14 мая переносится с 18:00 на 20:00', '20:00'],
])('after "%s" its time is %s', (text, times) => {
  expect(whensIn(text)).toEqual([`2027-05-14 ${times}`]);
});

test('two sittings on one day are two events', () => {
  expect(whensIn('Shows are on 14 May at 10am and 2pm.')).toEqual([
    '2027-05-14 10:00',
    '2027-05-14 14:00',
  ]);
});

test('a night train ends on the day that it arrives', () => {
  expect(whensIn('Отправление 14.05.2027 23:40\nПрибытие 15.05.2027 07:55')).toEqual([
    '2027-05-14..2027-05-15 23:40-07:55',
  ]);
});

test('a span takes the time at which its coach leaves', () => {
  expect(whensIn('The camp is 12–14 May. The coach leaves at 8am on 12 May.')).toEqual([
    '2027-05-12..2027-05-14 08:00',
  ]);
});
