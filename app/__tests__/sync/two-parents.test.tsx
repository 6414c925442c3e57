import { screen, waitFor } from '@testing-library/react-native';

import { addEvent, editEvent } from '../../../server/test/calendar/steps';
import { approve, eventsOf, proposeEvent, reject } from '../../../server/test/proposals/steps';
import { expectSaved } from '../calendar/steps';
import { restartApp } from '../support/app';
import { createFamily } from '../support/server';
import { press, tap, type } from '../support/user';
import { openOffline, reconnect, saveEdit } from './steps';

/** Elena renames an event with no signal, while Tom gives it a place. */
async function meetConflict() {
  const { parent, otherParent } = await createFamily();
  const event = await addEvent(parent);
  const device = await openOffline(parent);
  await saveEdit(event, { title: 'Castle trip', note: 'Bring a raincoat' });
  await editEvent(otherParent, event, { place: 'Main gate' });
  return { parent, event, device };
}

async function approveOffline() {
  const family = await createFamily();
  const card = await proposeEvent(family.nanny);
  const device = await openOffline(family.parent);
  await tap(/1 card is waiting for you/);
  await tap('Approve');
  await screen.findByText('Approved');
  return { ...family, card, device };
}

/** Elena approves a card with no signal, while Tom approves its twin. */
async function meetTwin() {
  const { parent, otherParent, child, device } = await approveOffline();
  await approve(otherParent, await proposeEvent(child));
  await reconnect(device);
  await screen.findByText('1 change was not saved');
  return parent;
}

test('a parent whose approval comes second is told who decided', async () => {
  const { otherParent, card, device } = await approveOffline();
  await reject(otherParent, card);

  await reconnect(device);

  expect(await screen.findByText('Tom has already decided this card.')).toBeOnTheScreen();
  expect(await screen.findByText('Rejected')).toBeOnTheScreen();
});

test('a card whose twin was approved meanwhile comes back flagged', async () => {
  const parent = await meetTwin();

  expect(await screen.findByText('Already in the calendar')).toBeOnTheScreen();
  expect(await eventsOf(parent)).toHaveLength(1);
});

test('an approval that met its twin can be added anyway', async () => {
  const parent = await meetTwin();
  await tap('Back');

  await tap('Review');
  await tap('Add anyway');

  await expectSaved(parent, [{ title: 'Museum trip' }, { title: 'Museum trip' }]);
});

test('rejecting a card drops its approval that was set aside', async () => {
  await meetTwin();

  await tap('Reject');

  await waitFor(() => expect(screen.queryByText('1 change was not saved')).toBeNull());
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

test("a form opened on top of an unsent edit does not overwrite the other parent's", async () => {
  const { parent, device } = await meetConflict();
  await tap(/^Castle trip/);
  await tap('Edit');
  await type('Note', 'Bring wellies');
  await reconnect(device);

  await tap('Save');

  expect(await screen.findByText('2 changes were not saved')).toBeOnTheScreen();
  expect(await eventsOf(parent)).toMatchObject([{ title: 'Museum trip', place: 'Main gate' }]);
});

test('an edit that was set aside can be chosen over the other one', async () => {
  const { parent, device } = await meetConflict();
  await reconnect(device);

  await tap('Review');
  await tap('Use mine');

  await expectSaved(parent, [{ title: 'Castle trip' }]);
});

test('a discarded edit does not come back', async () => {
  const { device } = await meetConflict();
  await reconnect(device);

  await tap('Review');
  await tap('Discard');
  await restartApp(device);

  expect(screen.queryByText('1 change was not saved')).toBeNull();
});

test('a double tap on Discard drops one edit of two', async () => {
  const { event, device } = await meetConflict();
  await saveEdit(event, { note: 'Bring wellies' });
  await reconnect(device);
  await tap('Review');
  const [first, second] = await screen.findAllByRole('button', { name: 'Discard' });

  press(first);
  press(second, { afterMs: 200 });
  await restartApp(device);

  expect(await screen.findByText('1 change was not saved')).toBeOnTheScreen();
});
