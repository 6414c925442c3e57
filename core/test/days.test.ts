import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDays,
  addMonths,
  daysBetween,
  eachDay,
  hasReachedAge,
  instantOf,
  mondayOf,
  wallClockAt,
  weekdayOf,
} from '../src/days';

test('adding days crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('adding a month stops at the end of a shorter one', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('a run of days includes both ends', () => {
  expect(eachDay('2026-12-31', '2027-01-02')).toEqual(['2026-12-31', '2027-01-01', '2027-01-02']);
});

test('14 May 2027 is a Friday', () => {
  expect(weekdayOf('2027-05-14')).toBe('FR');
});

test('a Sunday belongs to the week that began six days before', () => {
  expect(mondayOf('2027-01-10')).toBe('2027-01-04');
});

test.each([
  ['2027-03-09', false],
  ['2027-03-10', true],
])('on %s someone born on 10 March 2011 is sixteen: %s', (today, expected) => {
  expect(hasReachedAge('2011-03-10', 16, today)).toBe(expected);
});

test.each([
  ['Asia/Kathmandu', { day: '2027-01-08', time: '01:45' }],
  ['America/Los_Angeles', { day: '2027-01-07', time: '12:00' }],
])('the wall clock in %s is its own', (zone, expected) => {
  expect(wallClockAt(new Date('2027-01-07T20:00Z'), zone)).toEqual(expected);
});

test.each([
  ['2027-03-27', '2027-03-27T17:00:00.000Z'],
  ['2027-03-28', '2027-03-28T16:00:00.000Z'],
])('17:00 in London on %s is %s', (day, expected) => {
  expect(instantOf({ day, time: '17:00' }, 'Europe/London').toISOString()).toBe(expected);
});

test('counting the days undoes adding them', () => {
  const property = fc.property(fc.integer({ min: -20_000, max: 20_000 }), (count) => {
    expect(daysBetween('2027-01-07', addDays('2027-01-07', count))).toBe(count);
  });
  fc.assert(property, { seed: 1 });
});
