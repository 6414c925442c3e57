import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateDeviceCalendar } from '@/stores/device-calendar-store';
import { sync } from '@/stores/sync-store';

import { addEvent, deleteEvent, editEvent, SWIMMING } from '../../../server/test/calendar/steps';
import { proposeEvent } from '../../../server/test/proposals/steps';
import { openTopic } from '../settings/steps';
import { createDevice, openApp, restartApp } from '../support/app';
import { createFamily } from '../support/server';
import { tap } from '../support/user';

function expectEntries(device, entries) {
  return waitFor(() => expect(device.calendar.entries()).toMatchObject(entries));
}

async function openLinked({ role = 'parent', known = {}, device = createDevice() } = {}) {
  const family = await createFamily();
  const event = await addEvent(family.parent, known);
  await openApp(family[role], { device });
  await tap('Show them there');
  return { ...family, event, device };
}

async function openMirrored(options = {}) {
  const opened = await openLinked(options);
  await expectEntries(opened.device, [{ title: 'Museum trip' }]);
  return opened;
}

function openDenied() {
  const device = createDevice();
  device.calendar.setAllowed(false);
  return openLinked({ device });
}

test('the first approval links the device calendar', async () => {
  const { parent, nanny } = await createFamily();
  await proposeEvent(nanny);
  const device = await openApp(parent);

  await tap(/1 card is waiting for you/);
  await tap('Approve');

  await expectEntries(device, [{ title: 'Museum trip', date: '2027-01-07' }]);
});

test('a driver who takes the offer gets an entry for each lesson', async () => {
  const { device } = await openLinked({ role: 'driver', known: SWIMMING });

  const days = ['2027-01-05', '2027-01-12', '2027-01-19', '2027-01-26', '2027-02-02'];
  await expectEntries(
    device,
    days.map((date) => ({ date, startTime: '17:00' })),
  );
});

test('an offer that was declined is not made again', async () => {
  const { parent, nanny } = await createFamily();
  await addEvent(parent);
  const device = await openApp(nanny);

  await tap('No, thanks');
  await restartApp(device);

  expect(screen.queryByRole('button', { name: 'Show them there' })).toBeNull();
});

test("the device calendar follows the other parent's edit", async () => {
  const { otherParent, event, device } = await openMirrored();

  await editEvent(otherParent, event, { date: '2027-01-08' });

  await expectEntries(device, [{ date: '2027-01-08' }]);
});

test("the device calendar follows the other parent's deletion", async () => {
  const { otherParent, event, device } = await openMirrored();

  await deleteEvent(otherParent, event);

  await expectEntries(device, []);
});

test('a reinstall doubles nothing', async () => {
  const { parent, device } = await openMirrored();
  screen.unmount();
  await AsyncStorage.clear();
  await addEvent(parent, { title: 'Dentist', date: '2027-01-08' });

  await openApp(parent, { device });
  await tap('Show them there');

  await expectEntries(device, [{ id: '1' }, { title: 'Dentist' }]);
});

test('a failed fetch deletes nothing', async () => {
  const { device } = await openMirrored();
  await device.appEvents.setConnected(false);

  await restartApp(device);
  await sync();
  await updateDeviceCalendar();

  expect(device.calendar.entries()).toHaveLength(1);
});

test("an entry's link opens its event", async () => {
  const { device } = await openMirrored();

  await device.appEvents.openLink(device.calendar.entries()[0].notes);

  expect(await screen.findByText('On device calendar')).toBeOnTheScreen();
});

test('with permission denied an event says that it is not on the device calendar', async () => {
  await openDenied();

  await tap(/^Museum trip/);

  expect(await screen.findByText('Not on device calendar')).toBeOnTheScreen();
});

test("with permission denied a banner opens the system's settings", async () => {
  const { device } = await openDenied();

  await tap('Open settings');

  expect(device.system.requests).toContain('open settings');
});

test("permission given in the system's settings takes effect on return", async () => {
  const { device } = await openDenied();
  await tap('Open settings');

  device.calendar.setAllowed(true);
  await device.appEvents.setAppState('active');

  await expectEntries(device, [{ title: 'Museum trip' }]);
});

test('unlinking removes our entries', async () => {
  const { device } = await openMirrored();
  await openTopic('Phone calendar');

  fireEvent(await screen.findByLabelText('Show in the device calendar'), 'valueChange', false);
  await tap('Remove');

  await expectEntries(device, []);
});

test("a removed member's phone erases our entries", async () => {
  const { parent, nanny, device } = await openMirrored({ role: 'nanny' });

  await parent.unlocked.delete(`/members/${nanny.id}`);

  await expectEntries(device, []);
});

test('a slow first mirror does not hold up the next sync', async () => {
  const device = createDevice();
  let finishWriting;
  const writing = new Promise((resolve) => (finishWriting = resolve));
  device.calendar.add = () => writing;
  const { otherParent } = await openLinked({ device });

  await addEvent(otherParent, { title: 'Dentist' });

  expect(await screen.findByText('Dentist').finally(finishWriting)).toBeOnTheScreen();
});

test('a first mirror that a change cut short is finished by the next', async () => {
  const device = createDevice();
  const { add } = device.calendar;
  let finishWriting;
  const writing = new Promise((resolve) => (finishWriting = resolve));
  device.calendar.add = jest.fn((...given) => writing.then(() => add(...given)));
  const { otherParent } = await openLinked({ device, known: SWIMMING });
  await waitFor(() => expect(device.calendar.add).toHaveBeenCalled());

  await addEvent(otherParent, { title: 'Dentist' });
  await sync();
  finishWriting();

  await waitFor(() => expect(device.calendar.entries()).toHaveLength(6));
});
