import { screen } from '@testing-library/react-native';

import { moveLesson } from '../../../server/test/calendar/steps';
import { openApp, restartApp } from '../support/app';
import { createFamily } from '../support/server';
import { tap } from '../support/user';
import { openOffline, reconnect } from '../sync/steps';
import { addEvent, editEvent, expectSaved, findButton, PIANO, queryButton } from './steps';

const RESTORE = 'Restore Thu 14 Jan 2027';

async function withSkippedLesson() {
  const family = await createFamily();
  const series = await addEvent(family.parent, { ...PIANO, skippedDates: ['2027-01-14'] });
  return { ...family, series };
}

async function restoreOffline() {
  const family = await withSkippedLesson();
  const device = await openOffline(family.parent);
  await tap(/^Piano/);
  await tap(RESTORE);
  await screen.findByText('Back in the calendar: Thu 14 Jan 2027');
  return { ...family, device };
}

/** Elena restores a lesson with no signal, while Tom gives the series a place. */
async function meetConflict() {
  const { parent, otherParent, series, device } = await restoreOffline();
  await editEvent(otherParent, series, { place: 'Room 4' });
  await reconnect(device);
  return parent;
}

async function withMovedLesson() {
  const { parent } = await createFamily();
  await moveLesson(parent, await addEvent(parent, PIANO), '2027-01-14', '2027-01-22');
  return parent;
}

test('a parent restores a skipped date in one tap', async () => {
  const { parent } = await withSkippedLesson();
  await openApp(parent);
  await tap(/^Piano/);

  await tap(RESTORE);

  await expectSaved(parent, [{ skippedDates: [] }]);
});

test('a nanny is not offered to restore a date', async () => {
  const { nanny } = await withSkippedLesson();
  await openApp(nanny);

  await tap(/^Piano/);

  await screen.findByText('Every Thursday');
  expect(queryButton(RESTORE)).toBeNull();
});

test('a date restored offline is among the next dates at once', async () => {
  await restoreOffline();

  expect(await screen.findByText('Thu 14 Jan')).toBeOnTheScreen();
});

test('a date restored offline is sent after a restart', async () => {
  const { parent, device } = await restoreOffline();
  await restartApp(device);

  await reconnect(device);

  await expectSaved(parent, [{ skippedDates: [] }]);
});

test('restoring a date of a series that has changed is set aside', async () => {
  const parent = await meetConflict();

  expect(await screen.findByText('1 change was not saved')).toBeOnTheScreen();
  await expectSaved(parent, [{ skippedDates: ['2027-01-14'] }]);
});

test("restoring a date after a conflict keeps the other parent's edit", async () => {
  const parent = await meetConflict();

  await tap('Review');
  await tap('Use mine');

  await expectSaved(parent, [{ place: 'Room 4', skippedDates: [] }]);
});

test('the date of a moved lesson is not offered for restoring', async () => {
  await openApp(await withMovedLesson());

  await tap(/^Piano/);

  await findButton(/Moved to 22 Jan/);
  expect(queryButton(RESTORE)).toBeNull();
});

test('the date of a moved lesson leads to that lesson', async () => {
  await openApp(await withMovedLesson());
  await tap(/^Piano/);

  await tap(/Moved to 22 Jan/);

  expect(await screen.findByText('Friday 22 January 2027')).toBeOnTheScreen();
});

test('a series deleted offline takes its edited lesson along at once', async () => {
  const { parent } = await createFamily();
  const exam = { title: 'Grade 2 exam', date: '2027-01-07', rrule: null };
  const nextWeek = { scope: 'one', occurrenceDate: '2027-01-14' };
  await editEvent(parent, await addEvent(parent, PIANO), exam, nextWeek);
  await openOffline(parent);
  await findButton(/^Grade 2 exam/);
  await tap(/^Piano/);
  await tap('Delete…');
  await tap('The whole series', 'radio');

  await tap('Delete');

  expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
});
