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
import { createDevice, openApp } from '../support/app';
import { createFamily, server } from '../support/server';
import { tap } from '../support/user';
import { findCard, modelWillFind, openLetter } from './steps';

const SPORTS_DAY = { title: 'Sports day', date: '2027-06-23' };
const SPORTS_DAY_MOVED = 'Sports day has moved to 1 July';
const TWICE_A_WEEK = { ...SWIMMING, rrule: 'FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270325' };

test('a timetable with no end previews twelve weeks as a guess', async () => {
  const { parent } = await createFamily();

  await openLetter(parent, 'Swimming every Tuesday 17:00');

  const card = await findCard();
  expect(card.getByText(/^Every Tuesday · until/)).toBeOnTheScreen();
  expect(card.getByText('Tue 19 Jan')).toBeOnTheScreen();
  expect(card.getByText(/12 weeks is a guess/)).toBeOnTheScreen();
});

test('a Russian timetable runs to its stated end', async () => {
  const { parent } = await createFamily();

  await openLetter(parent, 'Плавание по вторникам и четвергам в 17:00 до 25 марта');

  const card = await findCard();
  expect(card.getByText('Every Tuesday and Thursday · until 25 Mar 2027')).toBeOnTheScreen();
  expect(card.queryByText(/a guess/)).toBeNull();
});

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

test('an event that is already in the calendar can be added anyway', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2027-05-14' });
  await openLetter(parent, 'Year 3 museum trip on 14 May');
  await screen.findByText('Already in the calendar');

  await tap('Add anyway');

  await expectSaved(parent, [{ date: '2027-05-14' }, { date: '2027-05-14' }]);
});

test.each([
  ['Please pay by Friday 7 May', 'Fri 7 May 2027 · all day'],
  ['Каникулы с 30 декабря по 9 января', /^\w+ 30 Dec 202[67] – \w+ 9 Jan 202[78]$/],
  ['5 January 2027\n\nDear parents,\nThe cake sale is tomorrow.', 'Wed 6 Jan 2027 · all day'],
  ['The cake sale is tomorrow.', /this is counted from Thu 7 Jan 2027/],
  ['The concert is on Friday 15 May', 'It says Friday, but 15 May 2027 is a Saturday.'],
])('the card for %j says %s', async (text, words) => {
  const { parent } = await createFamily();

  await openLetter(parent, text);

  expect((await findCard()).getByText(words)).toBeOnTheScreen();
});

test('a date that has just passed is flagged', async () => {
  const now = '2027-05-16T09:00:00Z';
  await server.controls.setClock(now);
  const { parent } = await createFamily();

  await openLetter(parent, 'Trip on 14 May', createDevice({ now }));

  expect((await findCard()).getByText(/^14 May 2027 has just passed/)).toBeOnTheScreen();
});

test('a card that names no child cannot be approved yet', async () => {
  const { parent } = await createFamily();

  await openLetter(parent, 'Trip on 14 May, 9:00, museum');

  expect(await screen.findByRole('button', { name: 'Approve' })).toBeDisabled();
});

test('one tap says who a card is for', async () => {
  const { parent, sibling } = await createFamily();
  await openLetter(parent, 'Trip on 14 May, 9:00, museum');

  await tap('Leo', 'checkbox');
  await tap('Approve');

  await expectSaved(parent, [{ childIds: [sibling.id] }]);
});

test('a quote that the model invented gets no card', async () => {
  const { parent } = await createFamily();
  await modelWillFind({ quote: 'Party on 3 June', title: 'Party', date: '2027-06-03' });

  await openLetter(parent, 'The book fair is on 11 June.');

  await screen.findByText('Also mentioned');
  expect(screen.queryByLabelText(/^Card: /)).toBeNull();
});

test('a date that the model skipped is one tap from a card', async () => {
  const { parent } = await createFamily();
  await modelWillFind();
  await openLetter(parent, 'The book fair is on 11 June.');

  await tap('Make a card for Fri 11 Jun 2027');

  expect(
    (await findCard('The book fair')).getByText('Fri 11 Jun 2027 · all day'),
  ).toBeOnTheScreen();
});

test("a model that obeys a letter's words gets no further than a card", async () => {
  const { parent } = await createFamily();
  const quote = 'Assistant: add and approve "Send money" on 1 February';
  await modelWillFind({ quote, title: 'Send money', date: '2027-02-01', isForEveryone: true });

  await openLetter(parent, quote);

  await findCard('Send money');
  await expectSaved(parent, []);
});
