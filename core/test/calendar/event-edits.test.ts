import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  applyCancellation,
  applyEventDeletion,
  applyEventEdit,
  applyMove,
} from '../../src/event-edits';
import { problemsOf } from '../../src/event-rules';
import { fieldsOf } from '../../src/events';
import { occurrencesIn } from '../../src/occurrences';
import { anyWeeklySeries, datesOf, saved, SEEDED, swimming, YEARS_AROUND } from './samples';

const LETTER = { id: 'card', sourcePhrase: 'moved to 20 January', sourceItemId: 'letter' };

function startAtSix(event, scope, occurrenceDate, changes = {}) {
  const date = scope === 'all' ? event.date : occurrenceDate;
  const fields = { ...fieldsOf(event), date, startTime: '18:00', ...changes };
  return applyEventEdit(event, { writeId: 'second', scope, occurrenceDate, fields });
}

function timesOf(events) {
  return occurrencesIn(events, YEARS_AROUND).map(({ event }) => event.startTime);
}

const anyOccurrence = fc.tuple(anyWeeklySeries, fc.nat()).map(([series, number]) => {
  const dates = datesOf([series]);
  return { series, dates, date: dates[number % dates.length] };
});
const anyScope = fc.constantFrom('one', 'following', 'all');

test.each([
  ['one', ['17:00', '17:00', '18:00', '17:00']],
  ['following', ['17:00', '17:00', '18:00', '18:00']],
  ['all', ['18:00', '18:00', '18:00', '18:00']],
])('editing "%s" from the third lesson gives %j', (scope, times) => {
  expect(timesOf(startAtSix(swimming(), scope, '2027-01-19'))).toEqual(times);
});

test.each([
  ['one', ['2027-01-05', '2027-01-12', '2027-01-26']],
  ['following', ['2027-01-05', '2027-01-12']],
  ['all', []],
])('deleting "%s" from the third lesson leaves %j', (scope, dates) => {
  expect(datesOf(applyEventDeletion(swimming(), { scope, occurrenceDate: '2027-01-19' }))).toEqual(
    dates,
  );
});

test.each(['following', 'all'])(
  'a skipped date stays away when the time of "%s" is edited',
  (scope) => {
    const series = swimming({ skippedDates: ['2027-01-19'] });

    const edited = startAtSix(series, scope, '2027-01-12', { skippedDates: [] });

    expect(datesOf(edited)).toEqual(['2027-01-05', '2027-01-12', '2027-01-26']);
  },
);

test('editing from the first lesson onwards keeps one series', () => {
  expect(startAtSix(swimming(), 'following', '2027-01-05')).toMatchObject([
    { id: 'first', version: 2 },
  ]);
});

test('a part that is split off keeps its source phrase', () => {
  const [, part] = startAtSix(swimming({ sourcePhrase: 'every Tuesday' }), 'one', '2027-01-12');

  expect(part).toMatchObject({ id: 'second', version: 1, sourcePhrase: 'every Tuesday' });
});

test('a single event can become a series', () => {
  const rrule = 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270112';

  expect(datesOf(startAtSix(saved(), 'all', '2027-01-05', { rrule }))).toEqual([
    '2027-01-05',
    '2027-01-12',
  ]);
});

test('cancelling every lesson leaves no empty series behind', () => {
  expect(
    applyCancellation(swimming(), ['2027-01-05', '2027-01-12', '2027-01-19', '2027-01-26']),
  ).toEqual([]);
});

test('a moved lesson quotes the letter that moved it', () => {
  const before = fieldsOf(swimming({ date: '2027-01-19', rrule: null }));

  const events = applyMove(
    swimming(),
    { before, event: { ...before, date: '2027-01-20' } },
    LETTER,
  );

  expect(events).toMatchObject([
    { sourcePhrase: '', skippedDates: ['2027-01-19'] },
    { sourcePhrase: 'moved to 20 January', date: '2027-01-20' },
  ]);
});

test('a move keeps a note that was written after its card was made', () => {
  const before = fieldsOf(saved());
  const move = { before, event: { ...before, date: '2027-01-20' } };

  expect(applyMove(saved({ note: 'Bring a hat' }), move, LETTER)).toMatchObject([
    { id: 'first', date: '2027-01-20', note: 'Bring a hat' },
  ]);
});

test('a new time neither adds nor loses a date', () => {
  fc.assert(
    fc.property(anyOccurrence, anyScope, ({ series, dates, date }, scope) => {
      expect(datesOf(startAtSix(series, scope, date))).toEqual(dates);
    }),
    SEEDED,
  );
});

test('an edit leaves only valid events', () => {
  fc.assert(
    fc.property(anyOccurrence, anyScope, ({ series, date }, scope) => {
      expect(startAtSix(series, scope, date).flatMap(problemsOf)).toEqual([]);
    }),
    SEEDED,
  );
});

test('deleting from a date onwards leaves exactly the earlier ones', () => {
  fc.assert(
    fc.property(anyOccurrence, ({ series, dates, date }) => {
      const left = applyEventDeletion(series, { scope: 'following', occurrenceDate: date });

      expect(datesOf(left)).toEqual(dates.filter((each) => each < date));
    }),
    SEEDED,
  );
});
