import { waitFor } from '@testing-library/react-native';

import { useHousehold } from '@/stores/household-store';
import { useOutbox } from '@/stores/outbox-queue';
import { queueWrite } from '@/stores/outbox-store';

import {
  addEvent,
  deleteEvent,
  deletionOf,
  editEvent,
  editOf,
  moveLesson,
  SWIMMING,
} from '../../../server/test/calendar/steps';
import { eventsOf } from '../../../server/test/proposals/steps';
import { expectSaved } from '../calendar/steps';
import { createFamily } from '../support/server';
import { tap } from '../support/user';
import { openOffline, reconnect, saveEdit } from './steps';

const DAY = '2027-01-19';
const WEEK_BEFORE = '2027-01-12';
const ONE = { scope: 'one', occurrenceDate: DAY };
const FOLLOWING = { scope: 'following', occurrenceDate: DAY };

async function openSeriesOffline() {
  const family = await createFamily();
  const series = await addEvent(family.parent, SWIMMING);
  return { ...family, series, device: await openOffline(family.parent) };
}

function saveLessonNote(series) {
  const body = editOf(series, { date: DAY, rrule: null, note: 'Bring fins' }, ONE);
  return queueWrite({ kind: 'editEvent', id: series.id, body });
}

async function chooseMine(device) {
  await reconnect(device);
  await tap('Review');
  await tap('Use mine');
}

test('"Use mine" does not run a series on over the part that the other parent split off', async () => {
  const { otherParent, series, device } = await openSeriesOffline();
  await saveEdit(series, { place: 'New pool' });
  await editEvent(otherParent, series, { date: DAY, startTime: '18:00' }, FOLLOWING);

  await chooseMine(device);

  await expectSaved(otherParent, [
    { place: 'New pool', rrule: 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270118' },
    { date: DAY, startTime: '18:00' },
  ]);
});

test('"Use mine" edits a lesson that the other parent edited alone too', async () => {
  const { otherParent, series, device } = await openSeriesOffline();
  await saveLessonNote(series);
  await moveLesson(otherParent, series, DAY, '2027-01-20');

  await chooseMine(device);

  await expectSaved(otherParent, [{ skippedDates: [DAY] }, { date: DAY, note: 'Bring fins' }]);
});

test('"Use mine" deletes a lesson that the other parent edited alone', async () => {
  const { otherParent, series, device } = await openSeriesOffline();
  await queueWrite({ kind: 'deleteEvent', id: series.id, body: deletionOf(series, ONE) });
  await moveLesson(otherParent, series, DAY, '2027-01-20');

  await chooseMine(device);

  await expectSaved(otherParent, [{ skippedDates: [DAY] }]);
});

test('"Use mine" edits the lessons that follow one the other parent deleted', async () => {
  const { otherParent, series, device } = await openSeriesOffline();
  const body = editOf(series, { date: DAY, place: 'New pool' }, FOLLOWING);
  await queueWrite({ kind: 'editEvent', id: series.id, body });
  await deleteEvent(otherParent, series, ONE);

  await chooseMine(device);

  await expectSaved(otherParent, [{ place: '' }, { place: 'New pool', skippedDates: [DAY] }]);
});

test.each([
  ['one lesson', ONE, { skippedDates: [DAY] }],
  ['the later lessons', FOLLOWING, { rrule: 'FREQ=WEEKLY;BYDAY=TU;UNTIL=20270118' }],
])(
  '"Use mine" deletes %s from the part that the other parent split off',
  async (_, reach, left) => {
    const { otherParent, series, device } = await openSeriesOffline();
    await queueWrite({ kind: 'deleteEvent', id: series.id, body: deletionOf(series, reach) });
    await editEvent(
      otherParent,
      series,
      { date: WEEK_BEFORE, startTime: '18:00' },
      { scope: 'following', occurrenceDate: WEEK_BEFORE },
    );

    await chooseMine(device);

    await expectSaved(otherParent, [{ id: series.id }, { startTime: '18:00', ...left }]);
  },
);

test('"Use mine" spares a series of the same name that ran beside the one that ended', async () => {
  const { otherParent, series, device } = await openSeriesOffline();
  const mornings = await addEvent(otherParent, { ...SWIMMING, startTime: '07:00' });
  await queueWrite({ kind: 'deleteEvent', id: series.id, body: deletionOf(series, ONE) });
  await deleteEvent(otherParent, series, FOLLOWING);

  await chooseMine(device);

  await waitFor(() => expect(useOutbox.getState().entries).toMatchObject([{ state: 'refused' }]));
  expect(await eventsOf(otherParent)).toContainEqual(mornings);
});

test('a queued edit of a date that its series has lost is not shown', async () => {
  const { parent } = await createFamily();
  const series = await addEvent(parent, { ...SWIMMING, skippedDates: [DAY] });
  await openOffline(parent);

  await saveLessonNote(series);

  expect(useHousehold.getState().snapshot.events).toEqual([series]);
});
