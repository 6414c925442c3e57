import { screen } from '@testing-library/react-native';

import { approveCard, sendLetter } from '../../../server/test/inbox/steps';
import { NARROW, openApp, WIDE } from '../support/app';
import { createFamily, server } from '../support/server';
import { openSection, tap } from '../support/user';

const PHRASE = /Trip on 8 January, 9:00, museum/;

async function openEventFromLetter(role) {
  const family = await createFamily();
  const { content } = await sendLetter(server.controls, family.parent, PHRASE.source);
  await approveCard(family.parent, content.proposals[0]);
  await openApp(family[role]);
  await openSection('Week');
  await tap(/^Fri 8 Jan 2027 · 09:00/);
  await screen.findByText('Friday 8 January 2027');
}

test('a driver sees an event from a letter without its source phrase', async () => {
  await openEventFromLetter('driver');

  expect(screen.queryByText(PHRASE)).toBeNull();
  expect(screen.queryByText('Open the letter')).toBeNull();
});

test('a parent sees the source phrase of the same event', async () => {
  await openEventFromLetter('parent');

  expect(screen.getByText(PHRASE)).toBeOnTheScreen();
});

test('a parent can go from the same event back to its letter', async () => {
  await openEventFromLetter('parent');

  await tap('Open the letter');

  expect(await screen.findByText('Approved')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Inbox' })).toBeSelected();
});

test.each([
  ['under More', NARROW, 'More'],
  ['in the rail', WIDE, 'Today'],
])('a driver has no Documents %s', async (_place, size, section) => {
  const { driver } = await createFamily();
  await openApp(driver, { size });

  await openSection(section);

  expect(await screen.findByText('Settings')).toBeOnTheScreen();
  expect(screen.queryByText('Documents')).toBeNull();
});
