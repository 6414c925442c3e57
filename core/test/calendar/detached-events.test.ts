import { expect, test } from 'vitest';

import { withDetached } from '../../src/detached-events';
import { applyEventDeletion, applyEventEdit, applyMove, scopesFor } from '../../src/event-edits';
import { fieldsOf } from '../../src/events';
import { occurrenceOn } from '../../src/occurrences';
import { swimming } from './samples';

const SERIES = swimming({ skippedDates: ['2027-01-19'] });
const LINK = { seriesId: 'first', date: '2027-01-19' };
/** The third lesson, moved to the Wednesday. */
const MOVED = swimming({ id: 'moved', date: '2027-01-20', rrule: null, detachedFrom: LINK });

function edit(event, scope, occurrenceDate, changes) {
  const fields = { ...fieldsOf(event), ...changes };
  return applyEventEdit(event, { writeId: 'second', scope, occurrenceDate, fields });
}

function movedAfter(series, reach, successors) {
  return withDetached(series, reach, successors, [MOVED]).filter(({ id }) => id === MOVED.id);
}

function movedAfterDeleting(scope, occurrenceDate, series = SERIES) {
  const reach = { scope, occurrenceDate };
  return movedAfter(series, reach, applyEventDeletion(series, reach));
}

function movedAfterEditing(scope, occurrenceDate, changes) {
  const successors = edit(SERIES, scope, occurrenceDate, changes);
  return movedAfter(SERIES, { scope, occurrenceDate }, successors);
}

test('a lesson edited alone remembers its place in the series', () => {
  const [, lesson] = edit(swimming(), 'one', '2027-01-19', { date: '2027-01-20' });

  expect(lesson.detachedFrom).toEqual(LINK);
});

test('a lesson moved by a card remembers its place in the series', () => {
  const before = fieldsOf(swimming({ date: '2027-01-19', rrule: null }));
  const move = { before, event: { ...before, date: '2027-01-20' } };

  const [, lesson] = applyMove(swimming(), move, { id: 'card' });

  expect(lesson.detachedFrom).toEqual(LINK);
});

test('a lesson that is moved again keeps its first place', () => {
  expect(edit(MOVED, 'all', '2027-01-20', { date: '2027-01-21' })).toMatchObject([
    { detachedFrom: LINK },
  ]);
});

test('a lesson that is made a series of its own leaves the old one', () => {
  expect(edit(MOVED, 'all', '2027-01-20', { rrule: 'FREQ=WEEKLY;BYDAY=WE' })).toMatchObject([
    { detachedFrom: null },
  ]);
});

test.each([
  ['all', '2027-01-26'],
  ['following', '2027-01-12'],
])('deleting "%s" from %s takes the moved lesson along', (scope, date) => {
  expect(movedAfterDeleting(scope, date)).toEqual([]);
});

test.each([
  ['one', '2027-01-12'],
  ['following', '2027-01-26'],
])('deleting "%s" from %s leaves the moved lesson', (scope, date) => {
  expect(movedAfterDeleting(scope, date)).toEqual([MOVED]);
});

test('deleting a single event that was once the series leaves the moved lesson', () => {
  expect(movedAfterDeleting('all', '2027-01-05', swimming({ rrule: null }))).toEqual([MOVED]);
});

test('a new time for the series leaves the moved lesson as it is', () => {
  expect(movedAfterEditing('all', '2027-01-05', { startTime: '18:00' })).toEqual([MOVED]);
});

test.each([
  ['2027-01-12', 'second'],
  ['2027-01-26', 'first'],
])('after a split on %s the moved lesson belongs to the %s part', (date, seriesId) => {
  expect(movedAfterEditing('following', date, { date })).toMatchObject([
    { detachedFrom: { seriesId, date: '2027-01-19' } },
  ]);
});

test.each(['FREQ=WEEKLY;BYDAY=TU;UNTIL=20270118', null])(
  'ending the series early with the rule %s takes the moved lesson along',
  (rrule) => {
    expect(movedAfterEditing('all', '2027-01-05', { rrule })).toEqual([]);
  },
);

test("a series that ends on the moved lesson's old date keeps it", () => {
  const rrule = 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270119';

  expect(movedAfterEditing('all', '2027-01-05', { rrule })).toEqual([MOVED]);
});

test('"this and following" is not offered on the first date', () => {
  expect(scopesFor(occurrenceOn(swimming(), '2027-01-05'))).toEqual(['one', 'all']);
});

test('"this and following" can spare a first lesson that was edited alone', () => {
  const series = swimming({ skippedDates: ['2027-01-05'] });

  expect(scopesFor(occurrenceOn(series, '2027-01-12'))).toContain('following');
});
