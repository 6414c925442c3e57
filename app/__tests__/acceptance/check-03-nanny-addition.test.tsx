import { screen, waitFor } from '@testing-library/react-native';

import { expectSaved, findButton, queryButton } from '../calendar/steps';
import { openApp } from '../support/app';
import { createFamily } from '../support/server';
import { tap, type } from '../support/user';

async function proposePlaydate({ nanny, parent }) {
  await openApp(nanny);
  await tap('Suggest an event');
  await type('Title', 'Playdate');
  await tap('Masha', 'checkbox');
  await tap('Send for approval');
  await waitFor(async () => expect((await parent.snapshot()).proposals).toHaveLength(1));
}

async function openWaitingCards(parent) {
  screen.unmount();
  await openApp(parent);
  await tap(/^1 card is waiting for you/);
}

test("a nanny's event stays out of the calendar while it waits", async () => {
  const family = await createFamily();

  await proposePlaydate(family);

  expect(await screen.findByText('1 card is waiting for a parent')).toBeOnTheScreen();
  expect(queryButton(/^Playdate · /)).toBeNull();
  await expectSaved(family.parent, []);
});

test('a parent sees a pending card that names the nanny', async () => {
  const family = await createFamily();
  await proposePlaydate(family);

  await openWaitingCards(family.parent);

  expect(await screen.findByLabelText('Card: Playdate')).toBeOnTheScreen();
  expect(screen.getAllByText('Suggested by Anna')).not.toHaveLength(0);
});

test("a parent's approval puts the nanny's event in the calendar", async () => {
  const family = await createFamily();
  await proposePlaydate(family);
  await openWaitingCards(family.parent);

  await tap('Approve');
  await tap('Back');

  expect(await findButton('Playdate · All day · Masha')).toBeOnTheScreen();
  await expectSaved(family.nanny, [{ title: 'Playdate' }]);
});
