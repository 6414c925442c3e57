import fc from 'fast-check';

import { addDays, WEEKDAYS } from '../../src/days';
import { newEvent } from '../../src/event-edits';
import { eventWith } from '../../src/events';
import { occurrencesIn } from '../../src/occurrences';
import { toRrule } from '../../src/series';

export const SEEDED = { seed: 2027, numRuns: 200 };
export const YEARS_AROUND = { from: '2026-01-01', to: '2029-12-31' };

export function saved(known = {}) {
  const fields = eventWith({ title: 'Trip', date: '2027-01-05', childIds: ['masha'] });
  return { ...newEvent(fields, { id: 'first', sourcePhrase: '', sourceItemId: null }), ...known };
}

/** Tuesdays 5, 12, 19 and 26 January 2027, at 17:00. */
export function swimming(known = {}) {
  const rrule = 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270126';
  return saved({ title: 'Swimming', startTime: '17:00', rrule, ...known });
}

export function datesOf(events, range = YEARS_AROUND) {
  return occurrencesIn(events, range).map(({ date }) => date);
}

export const anyDay = fc.nat(730).map((count) => addDays('2026-01-01', count));

export const anyWeeklySeries = fc
  .record({
    date: anyDay,
    every: fc.constantFrom('week', 'otherWeek'),
    weekdays: fc.subarray([...WEEKDAYS], { minLength: 1 }),
    length: fc.integer({ min: 6, max: 200 }),
  })
  .map(({ date, length, ...repeat }) =>
    swimming({ date, rrule: toRrule({ ...repeat, until: addDays(date, length) }) }),
  );
