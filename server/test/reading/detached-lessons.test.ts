import { applyEventEdit } from '@pencilled/core/event-edits';
import { expect, test } from 'vitest';

import { cardsOf, changesFrom, SWIMMING } from './steps';

const MOVE = 'Swimming on 16 February has moved to 17 February';
const HALF_TERM = 'No swimming 15–19 February';

/** The calendar once the lesson of 16 February has been edited alone. */
function withLesson(changes) {
  const fields = { ...SWIMMING, date: '2027-02-16', ...changes };
  const edit = { writeId: 'Lesson', scope: 'one', occurrenceDate: '2027-02-16', fields };
  return { events: applyEventEdit(SWIMMING, edit) };
}

/** The changes that come of a finding which names the series. */
async function changesOf(quote, finding, { events }) {
  const cards = await cardsOf(
    quote,
    { title: 'Swimming', eventId: 'Swimming', ...finding },
    events,
  );
  return cards.map((card) => card.change);
}

function move(quote, calendar, date = '2027-02-17') {
  return changesOf(quote, { action: 'move', date }, calendar);
}

function cancelHalfTerm(calendar) {
  const finding = { action: 'cancel', date: '2027-02-15', endDate: '2027-02-19' };
  return changesOf(HALF_TERM, finding, calendar);
}

test('a move finds the lesson that was edited alone', async () => {
  expect(await move(MOVE, withLesson({ note: 'Bring fins' }))).toMatchObject([
    { kind: 'moveEvent', eventId: 'Lesson', event: { date: '2027-02-17', note: 'Bring fins' } },
  ]);
});

test('a second move finds the lesson on the day it was moved to', async () => {
  const quote = 'Swimming on 17 February has moved to 19 February';

  expect(await move(quote, withLesson({ date: '2027-02-17' }), '2027-02-19')).toMatchObject([
    { kind: 'moveEvent', eventId: 'Lesson' },
  ]);
});

test.each([MOVE, 'Swimming has moved to 17 February'])(
  'a reminder of a move that was made moves no other lesson: %s',
  async (quote) => {
    expect(await move(quote, withLesson({ date: '2027-02-17' }))).toMatchObject([
      { kind: 'addEvent' },
    ]);
  },
);

test('a cancellation covers a lesson that was edited alone', async () => {
  expect(await cancelHalfTerm(withLesson({ note: 'Bring fins' }))).toMatchObject([
    { eventId: 'Swimming', dates: ['2027-02-18'] },
    { eventId: 'Lesson', dates: ['2027-02-16'] },
  ]);
});

test('a cancellation spares a lesson that was moved out of its days', async () => {
  expect(await cancelHalfTerm(withLesson({ date: '2027-02-22' }))).toMatchObject([
    { eventId: 'Swimming' },
  ]);
});

test('a lesson that the reader names beside its series gets one card', async () => {
  const changes = await changesFrom(HALF_TERM, withLesson({ note: 'Bring fins' }));

  expect(changes.map(({ eventId }) => eventId)).toEqual(['Swimming', 'Lesson']);
});
