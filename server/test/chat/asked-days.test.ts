import { expect, test } from 'vitest';

import { daysAskedAbout } from '../../src/chat/briefing/asked-days';

const THURSDAY = { today: '2027-01-07', isMonthFirst: false };

test.each([
  ['what is on this week', '2027-01-07', '2027-01-10'],
  ['NEXT  WEEK?', '2027-01-11', '2027-01-17'],
  ['что на след. неделе', '2027-01-11', '2027-01-17'],
  ['что было на прошлой неделе', '2026-12-28', '2027-01-03'],
  ['планы на выходные', '2027-01-09', '2027-01-10'],
  ['next weekend', '2027-01-16', '2027-01-17'],
  ['anything next month', '2027-02-01', '2027-02-28'],
  ['что у нас в мае', '2027-05-01', '2027-05-31'],
  ['what is on 4 January', '2028-01-04', '2028-01-04'],
  ['what is on 31 December 2199', '2199-12-31', '2199-12-31'],
  ['what was on 4 January', '2027-01-04', '2027-01-04'],
  ['I was wondering about Monday', '2027-01-11', '2027-01-11'],
  ['что было в понедельник', '2027-01-04', '2027-01-04'],
])('%j asks about %s to %s', (text, from, to) => {
  expect(daysAskedAbout(text, THURSDAY)).toEqual([{ from, to }]);
});

test('"may" as a verb asks about no day', () => {
  expect(daysAskedAbout('May I see the school’s number?', THURSDAY)).toEqual([]);
});
