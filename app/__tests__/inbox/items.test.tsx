import { screen } from '@testing-library/react-native';

import { PASSPORT_TEXT } from '../../../server/test/inbox/samples';
import { postLetter } from '../../../server/test/inbox/steps';
import { createDevice, openApp, WIDE } from '../support/app';
import { createFamily, server } from '../support/server';
import { openSection, tap } from '../support/user';
import { openItem, receiveLetter, TRIP_LETTER } from './steps';

const LETTER = `Dear parents,\n\n${TRIP_LETTER}\n\nBring a packed lunch.`;

test("an item's status changes as it is read", async () => {
  const { parent, nanny } = await createFamily();
  await server.controls.holdModel();
  await postLetter(nanny);
  await openApp(parent);
  await openSection(/^Inbox/);
  await screen.findByText('Reading…');

  await server.controls.releaseModel();

  expect(await screen.findByText('1 to review')).toBeOnTheScreen();
});

test('after a minute an item is still reading', async () => {
  const { parent } = await createFamily();
  await server.controls.holdModel();
  await postLetter(parent);

  await openApp(parent, { device: createDevice({ now: '2027-01-07T09:01:00Z' }) });
  await openSection(/^Inbox/);

  expect(await screen.findByText('Still reading…')).toBeOnTheScreen();
});

test('Retry reads a failed item again', async () => {
  const { parent } = await createFamily();
  await server.controls.scriptModel('findInLetter', { failure: 'modelBusy' });
  await receiveLetter(parent);
  await openApp(parent);
  await openItem(/Failed/);

  await tap('Retry');

  expect(await screen.findByLabelText(/^Card: Trip/)).toBeOnTheScreen();
});

test('a letter with no dates says so', async () => {
  const { parent } = await createFamily();
  await receiveLetter(parent, 'Please label all jumpers.');
  await openApp(parent);

  await openItem(/Done/);

  expect(await screen.findByText('No dates found')).toBeOnTheScreen();
});

test('a letter that was already sent can be read anyway', async () => {
  const { parent, otherParent } = await createFamily();
  await receiveLetter(otherParent);
  await receiveLetter(parent);
  await openApp(parent);
  await openItem(/Already sent/);

  await tap('Read anyway');

  expect(await screen.findByLabelText(/^Card: Trip/)).toBeOnTheScreen();
});

test('tapping a card finds its quote in the letter', async () => {
  const { parent } = await createFamily();
  await receiveLetter(parent, LETTER);
  await openApp(parent);
  await openItem(/1 to review/);

  await tap(/Fri 14 May 2027/);

  await screen.findByText(/Bring a packed lunch/);
  expect(screen.getByText(TRIP_LETTER)).toHaveStyle({
    backgroundColor: '#ffe66d',
    textDecorationLine: 'underline',
  });
});

test('a wide screen shows the letter beside its cards', async () => {
  const { parent } = await createFamily();
  await receiveLetter(parent, LETTER);
  await openApp(parent, { size: WIDE });

  await openItem(/1 to review/);

  await screen.findByLabelText(/^Card: Trip/);
  expect(screen.getByText(/Bring a packed lunch/)).toBeVisible();
});

test('deciding the last card offers the next waiting item', async () => {
  const { parent } = await createFamily();
  await receiveLetter(parent, 'Concert on 3 March at 18:00');
  const { id } = await receiveLetter(parent);
  const device = await openApp(parent);
  await device.appEvents.openLink(`pencilled://inbox/${id}`);

  await tap('Reject');
  await tap(/^Next: /);

  expect(await screen.findByLabelText('Card: Concert')).toBeOnTheScreen();
});

test('a deleted item leaves the list', async () => {
  const { parent } = await createFamily();
  await receiveLetter(parent);
  await openApp(parent);
  await openItem(/1 to review/);

  await tap('Actions for this letter');
  await tap('Delete');
  await tap('Delete letter');

  expect(await screen.findByText('No letters yet')).toBeOnTheScreen();
});

test('an open item that the other parent deletes is gone', async () => {
  const { parent, otherParent } = await createFamily();
  const { id } = await receiveLetter(parent);
  await openApp(parent);
  await openItem(/1 to review/);
  await screen.findByLabelText(/^Card: Trip/);

  await otherParent.delete(`/inbox/${id}`);

  expect(await screen.findByText('No longer here')).toBeOnTheScreen();
});

test.each(['nanny', 'child'])('a %s sees their card waiting for a parent', async (role) => {
  const family = await createFamily();
  await receiveLetter(family[role]);
  await openApp(family[role]);

  await openItem(/With parents/);

  expect(await screen.findByText('Waiting for a parent')).toBeOnTheScreen();
});

test('a driver sees none of the words of his own item', async () => {
  const { driver } = await createFamily();
  await receiveLetter(driver);
  await openApp(driver, { size: WIDE });

  await openItem(/With parents/);

  await screen.findByText('Sent to the parents');
  expect(screen.queryByText(/museum/i)).toBeNull();
});

test('an identity document locks again when the app is left', async () => {
  const { parent } = await createFamily();
  await receiveLetter(parent, PASSPORT_TEXT);
  const device = await openApp(parent, { size: WIDE });
  await openItem(/Identity document/);
  await tap('Unlock');
  await screen.findByText(/ERIKSSON<<ANNA/);

  await device.appEvents.setAppState('background');

  await screen.findByText('This document is locked');
  expect(screen.queryByText(/L898902C3/, { includeHiddenElements: true })).toBeNull();
});
