import { expect, test } from 'vitest';

import { cardFor, SPORTS_DAY, SWIMMING } from './steps';

const CALENDAR = { events: [SWIMMING, SPORTS_DAY] };
const MOVE = { action: 'move', eventId: 'Sports day', date: '2027-07-01' };

test('a moved event keeps what the letter does not change', () => {
  const card = cardFor('Sports day has moved to 1 July', MOVE, CALENDAR);

  expect(card.change.event).toMatchObject({
    title: 'Sports day',
    startTime: '09:30',
    place: 'School field',
  });
});

test('a lesson that moves to another time keeps its length', () => {
  const finding = { action: 'move', eventId: 'Swimming', date: '2027-01-19', startTime: '18:30' };

  const card = cardFor('Swimming on 19 January will now be at 18:30', finding, CALENDAR);

  expect(card.change.event.endTime).toBe('19:15');
});

test('a move takes one lesson out of its series', () => {
  const finding = { action: 'move', eventId: 'Swimming', date: '2027-01-22' };

  const card = cardFor('Swimming moves from 21 January to 22 January', finding, CALENDAR);

  expect(card.change).toMatchObject({
    before: { date: '2027-01-21', rrule: null },
    event: { date: '2027-01-22', rrule: null },
  });
});

test('a lesson that was missed is the one that moves', () => {
  const finding = { action: 'move', eventId: 'Swimming', date: '2027-01-30' };
  const known = { ...CALENDAR, today: '2027-01-25' };

  const card = cardFor('Swimming moves from 21 January to 30 January', finding, known);

  expect(card.change.before.date).toBe('2027-01-21');
});

test('a move of an event that the family does not have adds it', () => {
  expect(cardFor('Sports day has moved to 1 July', MOVE).change.kind).toBe('addEvent');
});

test('a move that was already made moves nothing', () => {
  const card = cardFor(
    'Sports day has moved to 23 June',
    { ...MOVE, date: '2027-06-23' },
    CALENDAR,
  );

  expect(card.change.kind).toBe('addEvent');
});

test('a cancellation of an event that the model made up gets no card', () => {
  const finding = { action: 'cancel', eventId: 'Disco' };

  expect(cardFor('The disco on 14 May is off', finding, CALENDAR)).toBeUndefined();
});

test('a cancellation of a day on which a series has no lesson gets no card', () => {
  const finding = { action: 'cancel', eventId: 'Swimming', date: '2027-02-15' };

  expect(cardFor('No swimming on 15 February', finding, CALENDAR)).toBeUndefined();
});

test("a cancellation whose day is not the event's is flagged", () => {
  const finding = { action: 'cancel', eventId: 'Sports day' };

  const card = cardFor('Sports day on 14 May is off', finding, CALENDAR);

  expect(card.remarks.flags).toEqual([{ kind: 'dateDisagrees', foundDate: '2027-05-14' }]);
});

test('a cancellation whose quote calls nothing off is flagged', () => {
  const finding = { action: 'cancel', eventId: 'Sports day', date: '2027-06-23' };

  const card = cardFor('Dear parents', finding, CALENDAR);

  expect(card.remarks.flags).toEqual([{ kind: 'dateDisagrees', foundDate: null }]);
});

test.each([
  'Swimming on 12 January is at 6pm, not 5pm',
  '12 января плавание не в 17:00, а в 18:00',
])('"%s" moves the lesson, even if a model adds one', (text) => {
  const finding = { title: 'Swimming', date: '2027-01-12', startTime: '18:00' };

  expect(cardFor(text, finding, { events: [SWIMMING] }).change).toMatchObject({
    kind: 'moveEvent',
    before: { date: '2027-01-12', startTime: '17:00' },
    event: { date: '2027-01-12', startTime: '18:00' },
  });
});
