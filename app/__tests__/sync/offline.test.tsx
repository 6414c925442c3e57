import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { wipePhone } from '@/stores/session-store';

import { addEvent, editEvent } from '../../../server/test/calendar/steps';
import { eventsOf, proposeEvent, reject } from '../../../server/test/proposals/steps';
import { restartApp } from '../support/app';
import { createFamily } from '../support/server';
import { tap } from '../support/user';
import { openOffline, reconnect, saveEdit, saveNewEvent } from './steps';

/** Elena renames an event with no signal, while Tom gives it a place. */
async function meetConflict() {
  const { parent, otherParent } = await createFamily();
  const event = await addEvent(parent);
  const device = await openOffline(parent);
  await saveEdit(event, { title: 'Castle trip', note: 'Bring a raincoat' });
  await editEvent(otherParent, event, { place: 'Main gate' });
  return { parent, event, device };
}

test('the app opens from its cache with no server', async () => {
  const { parent } = await createFamily();
  await addEvent(parent);
  const device = await openOffline(parent);

  await restartApp(device);

  expect(screen.getByText('Museum trip')).toBeOnTheScreen();
  expect(await screen.findByText('Offline · showing the saved calendar')).toBeOnTheScreen();
});

test('an event added offline shows as waiting to sync', async () => {
  const { parent } = await createFamily();
  await openOffline(parent);

  await saveNewEvent({ title: 'Dentist' });

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
  expect(screen.getByText('Offline · 1 change waiting to sync')).toBeOnTheScreen();
});

test('an approval made offline outlives a restart', async () => {
  const { parent, nanny } = await createFamily();
  await proposeEvent(nanny);
  const device = await openOffline(parent);
  await tap(/1 card is waiting for you/);
  await tap('Approve');
  await screen.findByText(/Waiting to sync/);

  await restartApp(device);
  await reconnect(device);

  expect(await eventsOf(parent)).toMatchObject([{ title: 'Museum trip' }]);
});

test('several offline edits of one event all apply', async () => {
  const { parent } = await createFamily();
  const event = await addEvent(parent);
  const device = await openOffline(parent);
  await saveEdit(event, { title: 'Castle trip' });
  await saveEdit(event, { place: 'Harwick' });
  await saveEdit(event, { startTime: '09:00' });

  await reconnect(device);

  expect(await eventsOf(parent)).toMatchObject([
    { title: 'Castle trip', place: 'Harwick', startTime: '09:00' },
  ]);
});

test('a parent whose approval comes second is told who decided', async () => {
  const { parent, otherParent, nanny } = await createFamily();
  const card = await proposeEvent(nanny);
  const device = await openOffline(parent);
  await tap(/1 card is waiting for you/);
  await tap('Approve');
  await reject(otherParent, card);

  await reconnect(device);

  expect(await screen.findByText('Tom has already decided this card.')).toBeOnTheScreen();
  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
});

test('a write that the role no longer allows is dropped with its reason', async () => {
  const { parent, otherParent } = await createFamily();
  const device = await openOffline(otherParent);
  await saveNewEvent({ title: 'Dentist' });
  await parent.unlocked.put(`/members/${otherParent.id}/role`, { role: 'driver' });

  await reconnect(device);

  expect(
    await screen.findByText('Your role in the household does not allow this.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Not saved: Dentist')).toBeOnTheScreen();
  expect(screen.queryByText('Dentist')).toBeNull();
});

test('an edit that meets a conflict is set aside with its text', async () => {
  const { device } = await meetConflict();
  await reconnect(device);

  await restartApp(device);
  await tap('Review');

  expect(await screen.findByText('Bring a raincoat')).toBeOnTheScreen();
});

test("a second offline edit does not overwrite the other parent's either", async () => {
  const { parent, event, device } = await meetConflict();
  await saveEdit(event, { startTime: '09:00' });

  await reconnect(device);

  expect(await screen.findByText('2 changes were not saved')).toBeOnTheScreen();
  expect(await eventsOf(parent)).toMatchObject([{ title: 'Museum trip', place: 'Main gate' }]);
});

test('an edit that was set aside can be chosen over the other one', async () => {
  const { parent, device } = await meetConflict();
  await reconnect(device);

  await tap('Review');
  await tap('Use mine');

  await waitFor(async () =>
    expect(await eventsOf(parent)).toMatchObject([{ title: 'Castle trip' }]),
  );
});

test('a discarded edit does not come back', async () => {
  const { device } = await meetConflict();
  await reconnect(device);

  await tap('Review');
  await tap('Discard');
  await restartApp(device);

  expect(screen.queryByText('1 change was not saved')).toBeNull();
});

test("one login's write is never sent by another", async () => {
  const { parent, otherParent } = await createFamily();
  const device = await openOffline(parent);
  await saveNewEvent();

  await device.secureStore.write('credentials', JSON.stringify(otherParent.credentials));
  await restartApp(device);
  await reconnect(device);

  expect(await eventsOf(parent)).toEqual([]);
});

test("a sign-out leaves none of the family's words in storage", async () => {
  const { parent } = await createFamily();
  await addEvent(parent);
  await openOffline(parent);
  await saveNewEvent({ title: 'Dentist' });

  await wipePhone();

  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.join()).not.toMatch(/Museum trip|Dentist/);
});
