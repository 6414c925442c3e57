import { expect, test } from 'vitest';

import { dueFrom } from '../src/reminders';

test.each([
  ['nothing', {}, '09:20', '2027-01-07', '10:00'],
  ['nothing, late at night', {}, '23:10', '2027-01-07', '23:59'],
  ['a later day', { date: '2027-01-09' }, '15:00', '2027-01-09', '09:00'],
  ['today', { date: '2027-01-07' }, '15:00', '2027-01-07', '16:00'],
  ['a time still to come', { time: '18:00' }, '15:00', '2027-01-07', '18:00'],
  ['a time that has passed', { time: '08:00' }, '15:00', '2027-01-08', '08:00'],
])('a reminder given %s is still to come', (_name, given, now, date, time) => {
  expect(dueFrom(given, { day: '2027-01-07', time: now })).toEqual({ date, time });
});
