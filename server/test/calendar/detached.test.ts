import { occurrencesIn } from '@pencilled/core/occurrences';
import { expect, test } from 'vitest';

import { assistantCard } from '../proposals/assistant-cards';
import { approve, eventsOf } from '../proposals/steps';
import { createFamily } from '../support/server';
import { addEvent, deleteEvent, editEvent, moveLesson, someEvent, SWIMMING } from './steps';

/** The lesson of 19 January is on the 20th. */
async function withMovedLesson() {
  const { parent } = await createFamily();
  const whole = await addEvent(parent, SWIMMING);
  return { parent, series: await moveLesson(parent, whole, '2027-01-19', '2027-01-20') };
}

/** From 12 January on, the lessons are in the new pool. */
async function withSplitSeries() {
  const { parent, series } = await withMovedLesson();
  const from = { scope: 'following', occurrenceDate: '2027-01-12' };
  await editEvent(parent, series, { date: '2027-01-12', place: 'New pool' }, from);
  const [earlier, later] = await eventsOf(parent);
  return { parent, earlier, later };
}

function cancellingCard(family, { id: eventId }, dates) {
  const before = someEvent(SWIMMING);
  return assistantCard(family, { kind: 'cancelEvent', eventId, before, dates });
}

async function januaryDays(parent) {
  const january = { from: '2027-01-01', to: '2027-01-31' };
  return occurrencesIn(await eventsOf(parent), january).map(({ date }) => Number(date.slice(-2)));
}

test('a lesson edited alone goes with its series', async () => {
  const { parent, series } = await withMovedLesson();

  await deleteEvent(parent, series);

  expect(await eventsOf(parent)).toEqual([]);
});

test('a lesson moved by a card goes with its series', async () => {
  const family = await createFamily();
  const { parent } = family;
  const { id: eventId } = await addEvent(parent, SWIMMING);
  const before = someEvent({ ...SWIMMING, date: '2027-01-19', rrule: null });
  const move = { kind: 'moveEvent', eventId, before, event: { ...before, date: '2027-01-20' } };
  await approve(parent, await assistantCard(family, move));
  const [series, moved] = await eventsOf(parent);

  await deleteEvent(parent, series);

  await expect(parent.get(`/events/${moved.id}`)).rejects.toThrow('404 notFound');
});

test.each([
  ['2027-01-12', ['2027-01-05']],
  ['2027-01-26', ['2027-01-05', '2027-01-20']],
])('deleting from %s onwards leaves the events that start on %j', async (occurrenceDate, dates) => {
  const { parent, series } = await withMovedLesson();

  await deleteEvent(parent, series, { scope: 'following', occurrenceDate });

  expect((await eventsOf(parent)).map(({ date }) => date)).toEqual(dates);
});

test('a moved lesson goes with the part of a split series that holds its date', async () => {
  const { parent, earlier, later } = await withSplitSeries();

  await deleteEvent(parent, later);

  expect(await eventsOf(parent)).toEqual([earlier]);
});

test('a moved lesson outlives the other part of a split series', async () => {
  const { parent, earlier } = await withSplitSeries();

  await deleteEvent(parent, earlier);

  expect(await eventsOf(parent)).toMatchObject([{ place: 'New pool' }, { date: '2027-01-20' }]);
});

test('an event with no link to a series outlives it', async () => {
  const { parent } = await createFamily();
  const series = await addEvent(parent, { ...SWIMMING, skippedDates: ['2027-01-19'] });
  const lesson = await addEvent(parent, { ...SWIMMING, date: '2027-01-19', rrule: null });

  await deleteEvent(parent, series);

  expect(await eventsOf(parent)).toEqual([lesson]);
});

test.each([
  ['WE', [6, 13, 20, 27]],
  ['TU,WE', [5, 6, 12, 13, 20, 20, 26, 27]],
])('with a lesson moved to Wednesday, a series changed to %s falls on %j', async (days, dates) => {
  const { parent, series } = await withMovedLesson();

  await editEvent(parent, series, { rrule: `FREQ=WEEKLY;BYDAY=${days}` });

  expect(await januaryDays(parent)).toEqual(dates);
});

test('a series that stops repeating does not double a first lesson edited alone', async () => {
  const { parent } = await createFamily();
  const whole = await addEvent(parent, SWIMMING);
  const series = await moveLesson(parent, whole, '2027-01-05', '2027-01-05');

  await editEvent(parent, series, { rrule: null });

  expect(await januaryDays(parent)).toEqual([5]);
});

test('a last lesson that is made to repeat again does not double a moved one', async () => {
  const { parent } = await createFamily();
  const rrule = 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270112';
  const whole = await addEvent(parent, { ...SWIMMING, rrule });
  const series = await moveLesson(parent, whole, '2027-01-12', '2027-01-13');
  const single = await moveLesson(parent, series, '2027-01-05', '2027-01-05');

  await editEvent(parent, single, { rrule: SWIMMING.rrule });

  expect(await januaryDays(parent)).toEqual([5, 13, 19, 26]);
});

test.each([
  [['2027-01-12', '2027-01-19'], '2027-01-19', [5, 26]],
  [['2027-01-19'], '2027-01-19', [5, 12, 26]],
  [['2027-01-12', '2027-01-19'], '2027-01-22', [5, 22, 26]],
])('a card cancels %j after the 19th was edited alone to %s', async (dates, movedTo, left) => {
  const family = await createFamily();
  const { parent } = family;
  const series = await addEvent(parent, SWIMMING);
  const card = await cancellingCard(family, series, dates);
  await moveLesson(parent, series, '2027-01-19', movedTo);

  await approve(parent, card);

  expect(await januaryDays(parent)).toEqual(left);
});

test('a card for one date leaves another lesson that was moved to that day', async () => {
  const family = await createFamily();
  const { parent } = family;
  const series = await addEvent(parent, SWIMMING);
  await moveLesson(parent, series, '2027-01-19', '2027-01-26');

  await approve(parent, await cancellingCard(family, series, ['2027-01-26']));

  expect(await januaryDays(parent)).toEqual([5, 12, 26]);
});
