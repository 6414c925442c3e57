import { screen, waitFor } from '@testing-library/react-native';

import { addEvent } from '../../../server/test/calendar/steps';
import { approve, propose, proposeEvent, reject } from '../../../server/test/proposals/steps';
import { expectSaved } from '../calendar/steps';
import { openApp } from '../support/app';
import { createFamily } from '../support/server';
import { tap, type } from '../support/user';
import { findCard } from './steps';

const ZOO = { title: 'Zoo', date: '2027-01-09', startTime: '10:00' };

async function openNannysCard(role = 'parent') {
  const family = await createFamily();
  const card = await proposeEvent(family.nanny, ZOO);
  const device = await openApp(family[role]);
  await tap(/1 card is waiting/);
  return { ...family, card, device };
}

test('a card names who suggested it', async () => {
  await openNannysCard();

  expect((await findCard('Zoo')).getByText('Suggested by Anna')).toBeOnTheScreen();
});

test('an approved note settles into a row with a light tap', async () => {
  const { device } = await openNannysCard();

  await tap('Approve');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
  await waitFor(() => expect(device.system.requests).toContain('haptic'));
});

test('an approved row leads to its event', async () => {
  await openNannysCard();
  await tap('Approve');

  await tap('Approved');

  expect(await screen.findByText('On device calendar')).toBeOnTheScreen();
});

test('a card is approved with its edits', async () => {
  const { parent } = await openNannysCard();

  await tap('Edit');
  await type('Title', 'City zoo');
  await tap('Save and approve');

  await expectSaved(parent, [{ title: 'City zoo', startTime: '10:00' }]);
});

test('a card learns that its event has reached the calendar since', async () => {
  const { otherParent } = await openNannysCard();

  await addEvent(otherParent, ZOO);

  expect(await screen.findByRole('button', { name: 'Add anyway' })).toBeOnTheScreen();
});

test('a card stops speaking of its twin once that is rejected', async () => {
  const { otherParent, nanny, card } = await openNannysCard();
  await proposeEvent(nanny, ZOO);
  await screen.findByText(/^Another card for this/);

  await reject(otherParent, card);

  await waitFor(() => expect(screen.queryByText(/^Another card for this/)).toBeNull());
});

test('a clash is a warning that does not block', async () => {
  const { otherParent } = await openNannysCard();

  await addEvent(otherParent, { ...ZOO, title: 'Dentist' });

  expect(await (await findCard('Zoo')).findByText(/Dentist/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test("an open card shows the other parent's decision", async () => {
  const { otherParent, card } = await openNannysCard();

  await approve(otherParent, card);

  expect(await screen.findByText(/Decided by Tom/)).toBeOnTheScreen();
});

test('a nanny has no buttons on her own card', async () => {
  await openNannysCard('nanny');

  const card = await findCard('Zoo');

  expect(card.getByText('Waiting for a parent')).toBeOnTheScreen();
  expect(card.queryByRole('button')).toBeNull();
});

test('Today tells a nanny what became of her card', async () => {
  const { parent, nanny } = await createFamily();
  await reject(parent, await proposeEvent(nanny, ZOO));

  await openApp(nanny);

  expect(await screen.findByText('Zoo · Rejected')).toBeOnTheScreen();
});

test("a link opens a nanny's note as a card to approve", async () => {
  const { parent, nanny, child } = await createFamily();
  const note = { text: 'No nuts', childId: child.id, remembered: false };
  const card = await propose(nanny, { kind: 'addNote', note });
  const device = await openApp(parent);

  await device.appEvents.openLink(`pencilled://today/card:${card.id}`);
  await tap('Approve');

  await waitFor(async () => expect(await parent.get('/notes')).toMatchObject([note]));
});
