import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';

import { addDays, instantOf } from '../../src/days';
import { findOccurrence, occurrencesIn } from '../../src/occurrences';
import { repeatOf, toRrule } from '../../src/series';
import { anyDay, anyWeeklySeries, datesOf, saved, SEEDED, swimming } from './samples';

test('a series keeps its hour after the clocks change', () => {
  const series = swimming({ rrule: 'FREQ=WEEKLY;BYDAY=TU' });

  const starts = occurrencesIn([series], { from: '2027-03-22', to: '2027-04-04' }).map(
    ({ date, event }) => instantOf({ day: date, time: event.startTime }, 'Europe/London'),
  );

  expect(starts).toEqual([new Date('2027-03-23T17:00Z'), new Date('2027-03-30T17:00+01:00')]);
});

test("the last lesson falls on UNTIL's own day", () => {
  expect(datesOf([swimming()])).toEqual(['2027-01-05', '2027-01-12', '2027-01-19', '2027-01-26']);
});

test("a start that is off the rule's weekdays makes no phantom occurrence", () => {
  expect(datesOf([swimming({ date: '2027-01-14' })])).toEqual(['2027-01-19', '2027-01-26']);
});

test('every other week counts from the first lesson', () => {
  const rrule = 'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU;UNTIL=20270210';

  expect(datesOf([swimming({ date: '2027-01-07', rrule })])).toEqual([
    '2027-01-12',
    '2027-01-26',
    '2027-02-09',
  ]);
});

test.each([
  ['FREQ=WEEKLY;BYDAY=TH', '2001-09-06'],
  ['FREQ=WEEKLY;INTERVAL=2;BYDAY=TH', '2026-01-08'],
  ['FREQ=YEARLY', '1954-01-07'],
])('%s begun on %s is still there today', (rrule, date) => {
  const today = { from: '2027-01-07', to: '2027-01-07' };

  expect(datesOf([saved({ date, rrule })], today)).toEqual(['2027-01-07']);
});

test('a birthday on 29 February is kept on the 28th in other years', () => {
  const birthday = saved({ date: '2020-02-29', rrule: 'FREQ=YEARLY' });

  expect(datesOf([birthday])).toEqual(['2026-02-28', '2027-02-28', '2028-02-29', '2029-02-28']);
});

test('a yearly span is found from the far side of the new year', () => {
  const holiday = saved({ date: '2025-12-30', endDate: '2026-01-09', rrule: 'FREQ=YEARLY' });

  expect(occurrencesIn([holiday], { from: '2027-01-07', to: '2027-01-07' })).toMatchObject([
    { date: '2026-12-30', lastDate: '2027-01-09' },
  ]);
});

test("a day's all-day events come before its timed ones", () => {
  const events = [swimming(), saved({ title: 'Choir', startTime: '08:00' }), saved()];

  const day = occurrencesIn(events, { from: '2027-01-05', to: '2027-01-05' });

  expect(day.map(({ event }) => event.title)).toEqual(['Trip', 'Choir', 'Swimming']);
});

test.each([
  ['a lesson', '2027-01-19', '2027-01-19'],
  ['a day between lessons', '2027-01-14', '2027-01-19'],
  ['a skipped lesson', '2027-01-12', undefined],
  ['a day past the end', '2027-02-02', undefined],
])('a link to %s, %s, opens %s', (_name, day, opened) => {
  expect(findOccurrence(swimming({ skippedDates: ['2027-01-12'] }), day)?.date).toBe(opened);
});

test('a rule reads back as it was written', () => {
  fc.assert(
    fc.property(anyWeeklySeries, ({ rrule }) => {
      expect(toRrule(repeatOf(rrule))).toBe(rrule);
    }),
    SEEDED,
  );
});

test('any range holds the days that walking the whole rule gives', () => {
  fc.assert(
    fc.property(anyWeeklySeries, fc.nat(200), fc.nat(60), (series, offset, length) => {
      const from = addDays(series.date, offset - 10);
      const to = addDays(from, length);
      const first = ICAL.Time.fromDateString(datesOf([series])[0]);
      const walk = ICAL.Recur.fromString(series.rrule).iterator(first);
      const walked = [];
      for (let day = walk.next(); day; day = walk.next()) walked.push(day.toString());

      expect(datesOf([series], { from, to })).toEqual(
        walked.filter((day) => from <= day && day <= to),
      );
    }),
    SEEDED,
  );
});

test('a weekly series begins within a week of any start', () => {
  fc.assert(
    fc.property(anyDay, (date) => {
      const series = swimming({ date, rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU' });

      expect(datesOf([series], { from: '2020-01-01', to: addDays(date, 6) })).toHaveLength(1);
    }),
    SEEDED,
  );
});
