import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { wipePhone } from '@/stores/session-store';

import { addEvent } from '../../../server/test/calendar/steps';
import { eventsOf, proposeEvent } from '../../../server/test/proposals/steps';
import { restartApp } from '../support/app';
import { createFamily } from '../support/server';
import { tap } from '../support/user';
import { openOffline, reconnect, saveEdit, saveNewEvent } from './steps';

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

test('an edit is no conflict with the way that the server stored the one before', async () => {
  const { parent } = await createFamily();
  const event = await addEvent(parent);
  const device = await openOffline(parent);
  await saveEdit(event, { endDate: event.date });
  await saveEdit(event, { place: 'Harwick' });

  await reconnect(device);

  expect(await eventsOf(parent)).toMatchObject([{ endDate: null, place: 'Harwick' }]);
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
