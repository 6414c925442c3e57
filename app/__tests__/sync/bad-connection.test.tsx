import { screen, waitFor } from '@testing-library/react-native';

import { useHousehold } from '@/stores/household-store';
import { sync } from '@/stores/sync-store';

import { addEvent } from '../../../server/test/calendar/steps';
import { eventsOf } from '../../../server/test/proposals/steps';
import { openApp } from '../support/app';
import { createFamily } from '../support/server';
import { tap } from '../support/user';
import { createRelayedDevice } from './relay';
import { saveEdit, saveNewEvent } from './steps';

async function openBehindRelay() {
  const family = await createFamily();
  const { relay, device } = await createRelayedDevice();
  await openApp(family.parent, { device });
  await waitFor(() => expect(relay.openSockets()).toBe(1));
  await sync();
  return { ...family, relay };
}

test("the other parent's event arrives over the socket", async () => {
  const { otherParent } = await openBehindRelay();

  await addEvent(otherParent, { title: 'Dentist' });

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

test('a socket that was cut opens again', async () => {
  const { relay } = await openBehindRelay();
  relay.refusesSockets = true;
  relay.cutSockets();
  await waitFor(() => expect(relay.openSockets()).toBe(0));

  relay.refusesSockets = false;

  await waitFor(() => expect(relay.openSockets()).toBe(1));
});

test('the app catches up on what it missed while the socket was down', async () => {
  const { otherParent, relay } = await openBehindRelay();
  relay.refusesSockets = true;
  relay.cutSockets();
  await waitFor(() => expect(relay.openSockets()).toBe(0));
  await sync();

  await addEvent(otherParent, { title: 'Dentist' });
  relay.refusesSockets = false;

  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
});

test('an edit whose answer is lost applies once', async () => {
  const { parent, relay } = await openBehindRelay();
  const event = await addEvent(parent);
  await sync();
  relay.answersToLose = 1;

  await saveEdit(event, { title: 'Castle trip' });
  await waitFor(() => expect(relay.writes).toHaveLength(2));
  await sync();

  expect(await eventsOf(parent)).toMatchObject([{ title: 'Castle trip', version: 2 }]);
  expect(screen.queryByText(/not saved/i)).toBeNull();
});

test('a write outlasts any number of answers of 429', async () => {
  const { parent, relay } = await openBehindRelay();
  relay.writeAnswer = { status: 429, code: 'tooManyRequests' };
  await saveNewEvent();
  for (let tries = 0; tries < 5; tries += 1) await sync();
  await screen.findByText('1 change waiting to sync');

  relay.writeAnswer = undefined;
  await sync();

  expect(await eventsOf(parent)).toHaveLength(1);
});

test('no write overtakes one that is waiting', async () => {
  const { relay } = await openBehindRelay();
  relay.writeAnswer = { status: 429, code: 'tooManyRequests' };

  await saveNewEvent({ title: 'First' });
  await saveNewEvent({ title: 'Second' });
  await sync();

  expect(new Set(relay.writes).size).toBe(1);
});

test('a write that the server keeps failing on can be retried later', async () => {
  const { parent, relay } = await openBehindRelay();
  relay.writeAnswer = { status: 500, code: 'serverFault' };
  await saveNewEvent({ title: 'Dentist' });
  await tap('Review');

  relay.writeAnswer = undefined;
  await tap('Retry');

  await waitFor(async () => expect(await eventsOf(parent)).toMatchObject([{ title: 'Dentist' }]));
});

test("a write that a later server's unknown code refuses is set aside", async () => {
  const { relay } = await openBehindRelay();
  relay.writeAnswer = { status: 409, code: 'notYetInvented' };

  await saveNewEvent({ title: 'Dentist' });
  await tap('Review');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a new event never blinks on its way to the server', async () => {
  await openBehindRelay();
  const counts = [];
  const stop = useHousehold.subscribe(({ snapshot }) => counts.push(snapshot.events.length));

  await saveNewEvent();
  await sync();
  await sync();
  stop();

  expect(counts.join('')).toMatch(/^0*1+$/);
});
