import { expect, test } from 'vitest';

import { addEvent, deleteEvent, editEvent, someEvent, SWIMMING } from '../calendar/steps';
import { createFamily } from '../support/server';
import { assistantCard } from './assistant-cards';
import { approve, eventsOf } from './steps';

const SPORTS_DAY = { title: 'Sports day', date: '2027-06-23', startTime: '09:00', place: 'Field' };

async function sportsDayWithMove() {
  const family = await createFamily();
  const event = await addEvent(family.parent, SPORTS_DAY);
  const card = await assistantCard(family, {
    kind: 'moveEvent',
    eventId: event.id,
    before: someEvent(SPORTS_DAY),
    event: someEvent({ ...SPORTS_DAY, date: '2027-07-01' }),
  });
  return { ...family, event, card };
}

test('an approved move makes no second event', async () => {
  const { parent, event, card } = await sportsDayWithMove();

  await approve(parent, card);

  expect(await eventsOf(parent)).toMatchObject([{ id: event.id, date: '2027-07-01' }]);
});

test('a move keeps a place that was edited after its card was made', async () => {
  const { parent, otherParent, event, card } = await sportsDayWithMove();
  await editEvent(otherParent, event, { place: 'Stadium' });

  await approve(parent, card);

  expect(await eventsOf(parent)).toMatchObject([{ date: '2027-07-01', place: 'Stadium' }]);
});

test('a move does not overwrite a time that was edited after its card was made', async () => {
  const { parent, otherParent, event, card } = await sportsDayWithMove();
  await editEvent(otherParent, event, { startTime: '10:00' });

  const response = await approve(parent, card);

  expect(response.body.code).toBe('editConflict');
  expect(await eventsOf(parent)).toMatchObject([{ date: '2027-06-23', startTime: '10:00' }]);
});

test('a parent who has seen the edit can still approve the move', async () => {
  const { parent, otherParent, event, card } = await sportsDayWithMove();
  await editEvent(otherParent, event, { startTime: '10:00' });

  await approve(parent, card, {
    ...card.change,
    before: someEvent({ ...SPORTS_DAY, startTime: '10:00' }),
  });

  expect(await eventsOf(parent)).toMatchObject([{ date: '2027-07-01' }]);
});

test('a move cannot be turned on another event', async () => {
  const { parent, card } = await sportsDayWithMove();
  const other = await addEvent(parent, SPORTS_DAY);

  const response = await approve(parent, card, { ...card.change, eventId: other.id });

  expect(response.body.code).toBe('invalidInput');
});

test('a move of a deleted event is refused', async () => {
  const { parent, event, card } = await sportsDayWithMove();
  await deleteEvent(parent, event);

  expect((await approve(parent, card)).body.code).toBe('eventGone');
});

test('an approved cancellation skips only its own dates', async () => {
  const family = await createFamily();
  const { id: eventId } = await addEvent(family.parent, SWIMMING);
  const change = { kind: 'cancelEvent', eventId, before: someEvent(), dates: ['2027-01-19'] };

  await approve(family.parent, await assistantCard(family, change));

  expect(await eventsOf(family.parent)).toMatchObject([{ skippedDates: ['2027-01-19'] }]);
});
