import { expect, test } from 'vitest';

import { eventsOf } from '../proposals/steps';
import { createFamily } from '../support/server';
import {
  addEvent,
  deleteEvent,
  editEvent,
  moveLesson,
  restorationOf,
  restoreDate,
  SWIMMING,
} from './steps';

const DAY = '2027-01-19';

async function withSkippedDay() {
  const family = await createFamily();
  return { ...family, series: await addEvent(family.parent, { ...SWIMMING, skippedDates: [DAY] }) };
}

async function withMovedLesson() {
  const { parent } = await createFamily();
  await moveLesson(parent, await addEvent(parent, SWIMMING), DAY, '2027-01-20');
  const [series, moved] = await eventsOf(parent);
  return { parent, series, moved };
}

test('a restored date is back for the whole family', async () => {
  const { parent, driver, series } = await withSkippedDay();

  await restoreDate(parent, series, DAY);

  expect(await eventsOf(driver)).toMatchObject([{ skippedDates: [], version: 2 }]);
});

test('the date of a moved lesson cannot be restored', async () => {
  const { parent, series } = await withMovedLesson();

  await expect(restoreDate(parent, series, DAY)).rejects.toThrow('409 dateReplaced');
});

test('the date of a moved lesson can be restored once that lesson is deleted', async () => {
  const { parent, series, moved } = await withMovedLesson();
  await deleteEvent(parent, moved);

  await restoreDate(parent, series, DAY);

  expect(await eventsOf(parent)).toMatchObject([{ skippedDates: [] }]);
});

test('a lesson that the other parent put back by hand is not doubled', async () => {
  const { parent, otherParent, series } = await withSkippedDay();
  await addEvent(otherParent, { ...SWIMMING, date: DAY, rrule: null });

  await expect(restoreDate(parent, series, DAY)).rejects.toThrow('409 dateReplaced');
});

test('restoring a date of a series that was changed meanwhile is a conflict', async () => {
  const { parent, otherParent, series } = await withSkippedDay();
  await editEvent(otherParent, series, { startTime: '18:00' });

  await expect(restoreDate(parent, series, DAY)).rejects.toThrow('409 editConflict');
});

test('both parents can restore the same date', async () => {
  const { parent, otherParent, series } = await withSkippedDay();
  await restoreDate(otherParent, series, DAY);

  await restoreDate(parent, series, DAY);

  expect(await eventsOf(parent)).toMatchObject([{ skippedDates: [], version: 2 }]);
});

test('a replayed restoration does not undo a later deletion', async () => {
  const { parent, otherParent, series } = await withSkippedDay();
  const restoration = restorationOf(series, DAY);
  await parent.post(`/events/${series.id}/restoration`, restoration);
  const [restored] = await eventsOf(otherParent);
  await deleteEvent(otherParent, restored, { scope: 'one', occurrenceDate: DAY });

  await parent.post(`/events/${series.id}/restoration`, restoration);

  expect(await eventsOf(parent)).toMatchObject([{ skippedDates: [DAY] }]);
});

test('a day that was never in the series cannot be restored', async () => {
  const { parent, series } = await withSkippedDay();

  await expect(restoreDate(parent, series, '2027-01-20')).rejects.toThrow('404 notFound');
});
