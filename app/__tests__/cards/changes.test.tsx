import { act, screen } from '@testing-library/react-native';

import { sync } from '@/stores/sync-store';

import {
  addEvent,
  deleteEvent,
  editEvent,
  moveLesson,
  SWIMMING,
} from '../../../server/test/calendar/steps';
import { approveCard, sendLetter } from '../../../server/test/inbox/steps';
import { expectSaved } from '../calendar/steps';
import { openApp } from '../support/app';
import { createFamily, server } from '../support/server';
import { tap } from '../support/user';
import { findCard, openLetter } from './steps';

const SPORTS_DAY = { title: 'Sports day', date: '2027-06-23' };
const SPORTS_DAY_MOVED = 'Sports day has moved to 1 July';
const TWICE_A_WEEK = { ...SWIMMING, rrule: 'FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270325' };

test('a move shows the event before and after', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, SPORTS_DAY);

  await openLetter(parent, SPORTS_DAY_MOVED);

  const card = await findCard('Sports day has moved');
  expect(
    card.getByLabelText('Before: Wed 23 Jun. After: Thu 1 Jul 2027 · all day'),
  ).toBeOnTheScreen();
});

test('an approved move leaves one event', async () => {
  const { parent } = await createFamily();
  const { id } = await addEvent(parent, SPORTS_DAY);
  await openLetter(parent, SPORTS_DAY_MOVED);

  await tap('Approve');

  await expectSaved(parent, [{ id, date: '2027-07-01' }]);
});

test('a move says when it would replace a later edit', async () => {
  const { parent, otherParent } = await createFamily();
  const event = await addEvent(parent, SPORTS_DAY);
  await openLetter(parent, 'Sports day has moved to 1 July at 13:15');

  await editEvent(otherParent, event, { startTime: '10:00' });

  expect(await screen.findByText(/^Someone edited this event after/)).toBeOnTheScreen();
  expect(screen.getByText('Wed 23 Jun · 10:00')).toBeOnTheScreen();
});

test('a move of an event that has been deleted cannot be approved', async () => {
  const { parent, otherParent } = await createFamily();
  const event = await addEvent(parent, SPORTS_DAY);
  await openLetter(parent, SPORTS_DAY_MOVED);

  await deleteEvent(otherParent, event);

  expect(await screen.findByText(/no longer in the calendar/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a move of an event whose card still waits cannot be approved yet', async () => {
  const { parent } = await createFamily();
  await sendLetter(server.controls, parent, 'Sports day is on 23 June');

  await openLetter(parent, SPORTS_DAY_MOVED);

  expect(await screen.findByText(/Approve that card first/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});

test('a move leads to the card that it waits for', async () => {
  const { parent } = await createFamily();
  await sendLetter(server.controls, parent, 'Sports day is on 23 June');
  await openLetter(parent, SPORTS_DAY_MOVED);

  await tap('Open that card');

  expect(await screen.findByLabelText('Card: Sports day')).toBeOnTheScreen();
});

test("a move can be approved once its event's card has been", async () => {
  const { parent, otherParent } = await createFamily();
  const { content } = await sendLetter(server.controls, parent, 'Sports day is on 23 June');
  await openLetter(parent, SPORTS_DAY_MOVED);
  await approveCard(otherParent, content.proposals[0]);

  await tap('Approve');

  await expectSaved(parent, [{ date: '2027-07-01', wholeFamily: true }]);
});

test("a club's old times are not called a cancellation", async () => {
  const { parent } = await createFamily();
  await addEvent(parent, SWIMMING);

  await openLetter(parent, 'From 19 January swimming moves to Tuesdays at 18:00, until 2 February');

  expect(await screen.findByLabelText('Card: Swimming: the old times')).toBeOnTheScreen();
});

test('a week off takes its lessons out of the series', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, TWICE_A_WEEK);
  await openLetter(parent, 'No swimming 15–19 February');
  await screen.findByText('Back on Tue 23 Feb 2027');

  await tap('Approve');

  await expectSaved(parent, [{ skippedDates: ['2027-02-16', '2027-02-18'] }]);
});

test('a week off takes out a lesson that was edited alone while the card waited', async () => {
  const { parent, otherParent } = await createFamily();
  const series = await addEvent(parent, SWIMMING);
  await openLetter(parent, 'No swimming 18–22 January');
  await findCard();
  await moveLesson(otherParent, series, '2027-01-19', '2027-01-19');
  await act(sync);

  await tap('Approve');

  await expectSaved(parent, [{ skippedDates: ['2027-01-19'] }]);
});

test('a cancellation can be edited to spare one of its dates', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, TWICE_A_WEEK);
  await openLetter(parent, 'No swimming 15–19 February');

  await tap('Edit');
  await tap('Thu 18 Feb', 'checkbox');
  await tap('Save and approve');

  await expectSaved(parent, [{ skippedDates: ['2027-02-16'] }]);
});

test('a trip that is off leaves the calendar', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2027-01-08' });
  await openLetter(parent, "Friday's trip is off");
  await findCard('Museum trip is off');

  await tap('Approve');

  await expectSaved(parent, []);
});

test('a second card for an event stays flagged once that event has moved', async () => {
  const { parent } = await createFamily();
  const event = await addEvent(parent, SPORTS_DAY);
  const { id } = await sendLetter(server.controls, parent, 'Sports day is on 23 June');
  await editEvent(parent, event, { date: '2027-07-01' });

  const device = await openApp(parent);
  await device.appEvents.openLink(`pencilled://inbox/${id}`);

  expect((await findCard()).getByText('Already in the calendar')).toBeOnTheScreen();
});

test('an old letter says that its event has been moved since', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, SPORTS_DAY);
  const { content } = await sendLetter(server.controls, parent, SPORTS_DAY_MOVED);
  await approveCard(parent, content.proposals[0]);

  await openLetter(parent, 'Sports day is on 23 June');

  expect((await findCard()).getByText(/^This was moved off that day/)).toBeOnTheScreen();
});
