import { expect, test } from 'vitest';

import { datesIn } from './steps';

test.each([
  ['Swimming every Tuesday 17:00', ['TU']],
  ['Judo on Mondays and Wednesdays', ['MO', 'WE']],
  ['Judo every Monday and Wednesday', ['MO', 'WE']],
  ['Ballet is on Saturday mornings', ['SA']],
  ['Breakfast club Mondays to Wednesdays', ['MO', 'TU', 'WE']],
  ['Плавание по вторникам и четвергам', ['TU', 'TH']],
  ['Хор каждую среду', ['WE']],
  ['Расписание\nШахматы\tвт, чт\t14.00', ['TU', 'TH']],
])('"%s" repeats on %j', (text, weekdays) => {
  expect(datesIn(text)).toMatchObject([{ repeat: { every: 'week', weekdays, until: null } }]);
});

test.each(['Piano every other Friday', 'Логопед по пятницам, раз в две недели'])(
  '"%s" skips a week',
  (text) => {
    expect(datesIn(text)).toMatchObject([{ repeat: { every: 'otherWeek' } }]);
  },
);

test("a series on today's weekday starts next week", () => {
  expect(datesIn('Judo on Thursdays')).toMatchObject([{ date: '2027-01-14' }]);
});

test.each([
  'Judo on Tuesdays from 18 January to 26 March',
  'Judo is on Tuesdays, starting 19 January. The last session is on 26 March.',
  'Judo runs weekly from Tuesday 19 January until 26 March',
  'Дзюдо по вторникам с 18 января по 26 марта',
])('"%s" is one series with both its ends', (text) => {
  expect(datesIn(text)).toMatchObject([{ date: '2027-01-19', repeat: { until: '2027-03-26' } }]);
});

test('a series of six weeks ends on its sixth lesson', () => {
  expect(datesIn('Judo on Tuesdays for six weeks')).toMatchObject([
    { date: '2027-01-12', repeat: { until: '2027-02-16' } },
  ]);
});

test('a series that began last month is not put off to next year', () => {
  expect(datesIn('Judo on Tuesdays, starting 1 December')).toMatchObject([{ date: '2026-12-01' }]);
});

test("a fee's deadline is not the end of its series", () => {
  expect(datesIn('Дзюдо по вторникам. Оплата до 15 января.')).toMatchObject([
    { repeat: { until: null } },
    { date: '2027-01-15', role: 'deadline' },
  ]);
});

test("next week's plan is no timetable", () => {
  expect(datesIn('Next week\nMonday - Quiz, 6pm\nFriday - Fair, 3pm')).toMatchObject([
    { date: '2027-01-11', repeat: null },
    { date: '2027-01-15', repeat: null },
  ]);
});

test('bare weekdays with a starting day are a series', () => {
  expect(datesIn('Judo Mon/Wed 5pm starting 1 March')).toMatchObject([
    { date: '2027-03-01', repeat: { weekdays: ['MO', 'WE'] } },
  ]);
});

test('«16.05» in a timetable of dotted times is a time', () => {
  expect(datesIn('Расписание\nпн 15.20\nчт 16.05')).toMatchObject([
    { startTime: '15:20' },
    { startTime: '16:05' },
  ]);
});
