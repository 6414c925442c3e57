import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createDevice, NARROW, openApp, resize, WIDE } from '../support/app';
import { createFamily } from '../support/server';
import { openSection, press, tap, type } from '../support/user';
import { addEvent, findButton, PIANO, queryButton } from './steps';

async function openWeek(person, options = {}) {
  const device = await openApp(person, options);
  await openSection('Week');
  return device;
}

function findTitle(name) {
  return screen.findByRole('heading', { name });
}

function swipe(translationX) {
  act(() =>
    fireGestureHandler(getByGestureTestId('week-swipe'), [
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

test('a tile opens its event', async () => {
  const { parent, child, sibling } = await createFamily();
  await addEvent(parent, {
    date: '2027-01-08',
    startTime: '09:00',
    childIds: [child.id, sibling.id],
  });
  await openWeek(parent);

  await tap('Fri 8 Jan 2027 · 09:00 · Museum trip · Masha · Leo');

  expect(await findTitle('Museum trip')).toBeOnTheScreen();
});

test('choosing a day lists its events beneath the week', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2027-01-09' });
  await openWeek(parent);

  await tap('Saturday 9 January');

  expect(await findButton(/^Museum trip/)).toBeOnTheScreen();
});

test('events too many to draw apart are listed at a tap', async () => {
  const { parent } = await createFamily();
  for (const title of ['Choir', 'Chess', 'Judo']) {
    await addEvent(parent, { title, date: '2027-01-05', startTime: '16:00' });
  }
  await openWeek(parent);

  await tap('Tue 5 Jan · 3 events');

  expect(await screen.findAllByRole('button', { name: /^(Choir|Chess|Judo)/ })).toHaveLength(3);
});

test('the arrow turns to the next week', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, PIANO);
  await openWeek(parent);

  await tap('Next week');

  expect(await findButton(/^Thu 14 Jan 2027.*Piano/)).toBeOnTheScreen();
  expect(queryButton(/^Thu 7 Jan 2027/)).toBeNull();
});

test('the next week holds an event that was added after it was laid out', async () => {
  const { parent, otherParent } = await createFamily();
  await openWeek(parent);
  await screen.findByLabelText('Monday 11 January', { includeHiddenElements: true });
  await addEvent(otherParent, PIANO);

  await tap('Next week');

  expect(await findButton(/^Thu 14 Jan 2027.*Piano/)).toBeOnTheScreen();
});

test('a screen reader does not meet the week that lies ready beneath', async () => {
  const { parent } = await createFamily();
  await openWeek(parent);

  await screen.findByLabelText('Monday 11 January', { includeHiddenElements: true });

  expect(queryButton('Monday 11 January')).toBeNull();
});

test('a tap does not land on the week that was just turned away', async () => {
  const { parent } = await createFamily();
  await openWeek(parent);
  const tuesday = await findButton('Tuesday 5 January');
  await tap('Next week');

  press(tuesday);

  expect(screen.getByRole('heading', { name: '11–17 January' })).toBeOnTheScreen();
});

test.each([
  [-200, '11–17 January'],
  [200, '28 Dec – 3 Jan'],
  [-30, '4–10 January'],
])('a swipe of %d leaves %s open', async (distance, title) => {
  const { parent } = await createFamily();
  await openWeek(parent);
  await findTitle('4–10 January');

  swipe(distance);

  expect(await findTitle(title)).toBeOnTheScreen();
});

test('one tap leads back to this week', async () => {
  const { parent } = await createFamily();
  await openWeek(parent);
  await tap('Next week');

  await tap('This week');

  expect(await findTitle('4–10 January')).toBeOnTheScreen();
});

test('opening a span that began last week stays in this one', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { title: 'Holiday', date: '2026-12-30', endDate: '2027-01-09' });
  await openWeek(parent, { size: WIDE });

  await tap(/^Wed 30 Dec 2026/);

  await findTitle('Holiday');
  expect(await findTitle('4–10 January')).toBeOnTheScreen();
});

test('a driver can see only their own pickups', async () => {
  const { parent, driver, nanny } = await createFamily();
  await addEvent(parent, { ...PIANO, takerId: nanny.id });
  await addEvent(parent, { title: 'Judo', startTime: '18:00', takerId: driver.id });
  await openWeek(driver);

  await tap('My pickups', 'tab');

  expect(await findButton(/^Judo.*Your pickup/)).toBeOnTheScreen();
  expect(queryButton(/Piano/)).toBeNull();
});

test('a fold keeps the week with its filter', async () => {
  const { parent } = await createFamily();
  await openWeek(parent, { size: WIDE });
  await tap('Next week');
  await tap('Leo', 'tab');

  resize(NARROW);

  expect(await findTitle('11–17 January')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Leo' })).toBeSelected();
});

test('a search opens an event of years ago in its own week', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2024-05-14' });
  await openWeek(parent, { size: WIDE });
  await tap('Search events');
  await type('Title, place or note', 'MUSEUM');

  await tap(/Museum trip/);

  expect(await findTitle('Museum trip')).toBeOnTheScreen();
  expect(await findTitle('13–19 May 2024')).toBeOnTheScreen();
});

test('offline, a search covers what the phone holds', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2027-05-14' });
  const device = await openWeek(parent);
  await act(() => device.appEvents.setConnected(false));
  await tap('Search events');

  await type('Title, place or note', 'trip');

  expect(await screen.findByText(/Only the events kept on this phone/)).toBeOnTheScreen();
  expect(await findButton(/Museum trip/)).toBeOnTheScreen();
});

test('the month picker speaks Russian', async () => {
  const { parent } = await createFamily();
  await openApp(parent, { device: createDevice({ language: 'ru' }) });
  await tap('Неделя', 'tab');
  await tap('Перейти к дате');

  await tap('Следующий месяц');

  expect(await findTitle('Февраль 2027')).toBeOnTheScreen();
  expect(await findButton('понедельник, 1 февраля 2027')).toBeOnTheScreen();
});
