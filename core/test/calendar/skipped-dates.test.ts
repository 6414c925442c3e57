import fc from 'fast-check';
import { expect, test } from 'vitest';

import { applyCancellation } from '../../src/event-edits';
import { applyRestoration, comingSkippedDates, findReplacement } from '../../src/skipped-dates';
import { anyWeeklySeries, datesOf, SEEDED, swimming } from './samples';

const SERIES = swimming({ skippedDates: ['2027-01-19'] });

/** Swimming at 17:00 on the skipped day, as a single event. */
function other(known) {
  return swimming({ id: 'other', date: '2027-01-19', rrule: null, ...known });
}

test('coming skipped dates start today, in order', () => {
  const series = swimming({ skippedDates: ['2027-01-19', '2027-01-05', '2027-01-12'] });

  expect(comingSkippedDates(series, '2027-01-12')).toEqual(['2027-01-12', '2027-01-19']);
});

test.each([
  ['starts later', { date: '2027-01-26' }],
  ['ends sooner', { rrule: 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270112' }],
  ['has changed its weekday', { rrule: 'FREQ=WEEKLY;BYDAY=WE' }],
])('a skipped date is not listed once the series %s', (_name, changes) => {
  expect(comingSkippedDates({ ...SERIES, ...changes }, '2027-01-01')).toEqual([]);
});

test.each([
  [
    'its lesson, renamed and moved',
    { title: 'Gala', date: '2027-03-01', detachedFrom: { seriesId: 'first', date: '2027-01-19' } },
  ],
  ['a copy with no link', {}],
  ['a copy with no link at another time', { startTime: '18:00' }],
  ['a second series at the same time', { rrule: 'FREQ=WEEKLY;BYDAY=TU' }],
])('a skipped date is replaced by %s', (_name, known) => {
  expect(findReplacement(SERIES, '2027-01-19', [SERIES, other(known)])?.id).toBe('other');
});

test.each([
  ['the gala that it was cancelled for', { title: 'Swimming gala' }],
  ["another child's lesson", { childIds: ['leo'] }],
  ['a morning series of that name', { startTime: '07:00', rrule: 'FREQ=WEEKLY;BYDAY=TU' }],
  [
    "the morning series' edited lesson",
    { startTime: '07:30', detachedFrom: { seriesId: 'morning', date: '2027-01-19' } },
  ],
  [
    "another date's moved lesson",
    { date: '2027-01-13', detachedFrom: { seriesId: 'first', date: '2027-01-12' } },
  ],
])('a skipped date is not replaced by %s', (_name, known) => {
  expect(findReplacement(SERIES, '2027-01-19', [SERIES, other(known)])).toBeUndefined();
});

test('restoring one date leaves the others skipped', () => {
  const series = swimming({ skippedDates: ['2027-01-12', '2027-01-19'] });

  const restored = applyRestoration(series, '2027-01-19');

  expect(datesOf([restored])).toEqual(['2027-01-05', '2027-01-19', '2027-01-26']);
});

test('restoring a date undoes its cancellation', () => {
  fc.assert(
    fc.property(anyWeeklySeries, fc.nat(), (series, number) => {
      const dates = datesOf([series]);
      fc.pre(dates.length > 1);
      const date = dates[number % dates.length];
      const [cancelled] = applyCancellation(series, [date]);

      expect(datesOf([applyRestoration(cancelled, date)])).toEqual(dates);
    }),
    SEEDED,
  );
});
