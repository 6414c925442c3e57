import { applyEventEdit } from '@pencilled/core/event-edits';
import { expect, test } from 'vitest';

import { cardsOf, SWIMMING } from './steps';

const FIRST_PART = { title: 'Swimming', eventId: 'Swimming' };
const SPLIT = applyEventEdit(SWIMMING, {
  writeId: 'Later',
  scope: 'following',
  occurrenceDate: '2027-02-18',
  fields: { ...SWIMMING, date: '2027-02-18', startTime: '16:00' },
});

test('a break reaches both parts of a split series', async () => {
  const finding = { ...FIRST_PART, action: 'cancel', date: '2027-02-15', endDate: '2027-02-19' };

  expect(await cardsOf('No swimming 15–19 February', finding, SPLIT)).toMatchObject([
    { change: { eventId: 'Swimming', dates: ['2027-02-16'] } },
    { change: { eventId: 'Later', dates: ['2027-02-18'] } },
  ]);
});

test('a move finds its lesson in the other part of a split series', async () => {
  const text = 'Swimming has moved from 23 February to 24 February';
  const finding = { ...FIRST_PART, action: 'move', date: '2027-02-24' };

  expect(await cardsOf(text, finding, SPLIT)).toMatchObject([
    { change: { eventId: 'Later', before: { date: '2027-02-23' } } },
  ]);
});

test("an evening's lesson being off spares that morning's", async () => {
  const morning = { ...SWIMMING, id: 'Morning', startTime: '07:00' };
  const finding = { ...FIRST_PART, action: 'cancel', date: '2027-02-16' };

  const cards = await cardsOf('No evening swimming on 16 February', finding, [SWIMMING, morning]);

  expect(cards).toMatchObject([{ change: { eventId: 'Swimming' } }]);
});

test('a break spares a series of that name that runs alongside', async () => {
  const own = { ...SWIMMING, id: 'Own', date: '2027-01-09', rrule: 'FREQ=WEEKLY;BYDAY=SA' };
  const finding = { ...FIRST_PART, action: 'cancel', date: '2027-02-15', endDate: '2027-02-21' };

  const cards = await cardsOf('No school swimming 15–21 February', finding, [SWIMMING, own]);

  expect(cards).toMatchObject([{ change: { eventId: 'Swimming' } }]);
});
