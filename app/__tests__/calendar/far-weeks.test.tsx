import { act, screen, waitFor } from '@testing-library/react-native';

import { sync } from '@/stores/sync-store';

import { openApp } from '../support/app';
import { createFamily } from '../support/server';
import { openSection, pick, press, tap } from '../support/user';
import { saveNewEvent } from '../sync/steps';
import { addEvent, findButton, queryButton } from './steps';

/** The snapshot begins on 7 December. */
const FAR_DAY = '2026-11-02';

async function goToFarDay() {
  await openSection('Week');
  await tap('Go to a date');
  await tap('Previous month');
  await tap('Previous month');
  await tap('Monday 2 November 2026');
}

function loseSignal(device) {
  return act(() => device.appEvents.setConnected(false));
}

async function openWithFarEvent() {
  const { parent } = await createFamily();
  await addEvent(parent, { date: FAR_DAY });
  return openApp(parent);
}

test('a week outside the cache loads on demand', async () => {
  await openWithFarEvent();

  await goToFarDay();

  expect(await findButton(/^Museum trip/)).toBeOnTheScreen();
});

test('a day in the month picker outlasts the arrival of events under a finger', async () => {
  const { parent } = await createFamily();
  await openApp(parent);
  await openSection('Week');
  await tap('Go to a date');
  const day = await findButton('Friday 15 January 2027');

  await saveNewEvent({ title: 'Dentist', date: '2027-01-15' });
  await act(sync);
  press(day);

  expect(await findButton(/^Dentist/)).toBeOnTheScreen();
});

test('offline, a week outside the cache says that it needs a connection', async () => {
  await loseSignal(await openWithFarEvent());

  await goToFarDay();

  expect(await screen.findByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
});

test('an unsent event shows in a week outside the cache', async () => {
  const device = await openWithFarEvent();
  await goToFarDay();
  await findButton(/^Museum trip/);
  await loseSignal(device);

  await saveNewEvent({ title: 'Dentist', date: FAR_DAY });

  expect(await findButton(/^Dentist/)).toBeOnTheScreen();
});

test('an unsent deletion shows in a week outside the cache', async () => {
  const device = await openWithFarEvent();
  await goToFarDay();
  await tap(/^Museum trip/);
  await tap(/^Delete/);
  await loseSignal(device);

  await tap('Delete');

  await findButton('Go to a date');
  expect(queryButton(/^Museum trip/)).toBeNull();
});

test('an unsent move from outside the cache shows on its new day', async () => {
  const device = await openWithFarEvent();
  await goToFarDay();
  await tap(/^Museum trip/);
  await tap('Edit');
  await loseSignal(device);

  await pick('Date', '2027-01-08');
  await tap('Save');

  // The page is drawn afresh for the new day, so both are looked for in one moment.
  await waitFor(() => {
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
    expect(screen.getByText(/^Friday 8 January/)).toBeOnTheScreen();
  });
});
