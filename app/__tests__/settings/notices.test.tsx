import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { stopApp, syncInBackground } from '@/stores/start-app';
import { sync } from '@/stores/sync-store';

import { addEvent, deleteEvent, editEvent } from '../../../server/test/calendar/steps';
import { BRIEF_TIME, runJobAt } from '../../../server/test/notices/steps';
import { createDevice, openApp, restartApp } from '../support/app';
import { createFamily, server } from '../support/server';
import { tap } from '../support/user';
import { openTopic, scheduledKeys, shownTitles } from './steps';

async function withBriefScheduled() {
  const family = await createFamily();
  const event = await addEvent(family.otherParent, { date: '2027-01-09' });
  const device = await openApp(family.parent);
  await waitFor(async () => expect(await scheduledKeys(device)).toEqual(['brief:2027-01-09']));
  return { ...family, event, device };
}

function deviceWith(permission) {
  const device = createDevice();
  device.notifications.setPermission(permission);
  return device;
}

test('a brief arrives on a phone whose app is closed', async () => {
  const { device } = await withBriefScheduled();
  screen.unmount();

  device.notifications.reach('2027-01-09T07:30:00Z');

  expect(shownTitles(device)).toEqual(['Today: 1 event']);
});

test('a brief that the phone has shown does not show again when the server sends it', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2027-01-08' });
  const device = await openApp(parent);
  await sync();
  device.notifications.reach(BRIEF_TIME);
  device.phone.now = () => new Date(BRIEF_TIME);

  await runJobAt(server.controls, BRIEF_TIME);
  await restartApp(device);
  await sync();

  expect(shownTitles(device)).toEqual(['Today: 1 event']);
});

test("a deleted event leaves the phone's schedule", async () => {
  const { otherParent, event, device } = await withBriefScheduled();

  await deleteEvent(otherParent, event);

  await waitFor(async () => expect(await scheduledKeys(device)).toEqual([]));
});

test('a background sync rewrites a brief while the app is closed', async () => {
  const { otherParent, event, device } = await withBriefScheduled();
  await sync();
  screen.unmount();
  await editEvent(otherParent, event, { title: 'Zoo' });
  device.backgroundSync.define(() => syncInBackground(device));

  await device.backgroundSync.wake().finally(stopApp);

  expect(await device.notifications.scheduled()).toMatchObject([{ body: 'Zoo' }]);
});

test("a tap on the other parent's change opens the event", async () => {
  const { parent, otherParent } = await createFamily();
  const device = await openApp(parent);
  await addEvent(otherParent, { startTime: '14:00', note: 'Packed lunch' });
  await waitFor(() => expect(shownTitles(device)).toContain('New for today'));

  act(() => device.notifications.tap(device.notifications.shown[0]));

  expect(await screen.findByText('Packed lunch')).toBeOnTheScreen();
});

test('a tap that starts the app opens its record', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, { date: '2027-01-12' });
  const device = createDevice();
  device.notifications.tap((await parent.get('/notices'))[0]);

  await openApp(parent, { device });

  expect(await screen.findByText('11 Jan – 17 Jan · 1 event')).toBeOnTheScreen();
});

test("a removed member's phone keeps no notice", async () => {
  const { parent, nanny } = await createFamily();
  await addEvent(parent, { date: '2027-01-08' });
  const device = await openApp(nanny);
  await waitFor(async () => expect(await scheduledKeys(device)).toEqual(['brief:2027-01-08']));

  await parent.unlocked.delete(`/members/${nanny.id}`);

  await waitFor(async () =>
    expect([...(await scheduledKeys(device)), ...shownTitles(device)]).toEqual([]),
  );
});

test('permission is not asked while there is nothing to notify of', async () => {
  const { parent } = await createFamily();

  await openApp(parent, { device: deviceWith('unasked') });
  await act(sync);

  expect(screen.queryByText(/^Allow notifications/)).toBeNull();
});

test('the first reminder brings the question that lets it be scheduled', async () => {
  const { parent } = await createFamily();
  const device = await openApp(parent, { device: deviceWith('unasked') });
  const id = randomUUID();
  await parent.put(`/reminders/${id}`, {
    text: 'Pay',
    date: '2027-01-08',
    time: '08:00',
    done: false,
  });

  await tap('Allow');

  await waitFor(async () =>
    expect(await scheduledKeys(device)).toEqual([`reminder:${id}:2027-01-08T08:00`]),
  );
});

test("with permission denied, Settings leads to the phone's own", async () => {
  const { parent } = await createFamily();
  const device = await openApp(parent, { device: deviceWith('denied') });
  await openTopic('Briefs and reminders');

  await tap('Open settings');

  expect(device.system.requests).toContain('open settings');
});

test('only Android is told how to get notices on the minute', async () => {
  const { parent } = await createFamily();
  await openApp(parent);

  await openTopic('Briefs and reminders');
  await screen.findByLabelText('Morning brief');

  expect(screen.queryAllByText(/Alarms & reminders/)).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});

test('a child with notifications off still reads of a new sign-in on Today', async () => {
  const { child } = await createFamily();
  await child.post('/sign-in/recovery', { code: child.recoveryCode, deviceName: 'Tablet' });

  await openApp(child, { device: deviceWith('denied') });

  expect(
    await screen.findByText(/^Someone signed in as you .* 7 January at 09:00/),
  ).toBeOnTheScreen();
});

test('the week ahead can be read in the app, with its clashes', async () => {
  const { parent } = await createFamily();
  await addEvent(parent, {
    title: 'Piano',
    date: '2027-01-12',
    startTime: '17:00',
    endTime: '18:00',
  });
  await addEvent(parent, { title: 'Dentist', date: '2027-01-12', startTime: '17:30' });
  await openApp(parent);

  await tap(/^The week ahead/);

  expect(await screen.findByText('Clash on Tuesday: “Piano” and “Dentist”.')).toBeOnTheScreen();
});
