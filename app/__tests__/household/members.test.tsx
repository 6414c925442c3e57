import { screen, waitFor } from '@testing-library/react-native';

import { addNote, remove, setRole } from '../../../server/test/family/steps';
import { openApp, WIDE } from '../support/app';
import { createFamily, server } from '../support/server';
import { openSection, tap, type } from '../support/user';
import { findHeading, openMember, textMatching } from './steps';

const INVITE_CODE = /^[2-9A-Z]{6}$/;

async function askForInvite() {
  await openSection('Family');
  await tap('Add to the family');
  await tap(/^Invite an adult/);
  await tap(/^Driver/, 'radio');
  await tap('Make invite');
}

async function makeChildCode() {
  await openMember('Masha');
  await tap(/^Sign in on their phone/);
  await tap('Make code');
  await screen.findByText('15:00 left');
}

test('an invite is shared with what to do with it', async () => {
  const { parent } = await createFamily();
  const device = await openApp(parent);
  await askForInvite();
  const code = await textMatching(INVITE_CODE);

  await tap('Share');

  expect(device.system.requests).toContain(
    `share Join The Volkovs in Pencilled: tap “Join with code” and enter ${code}. It works once, until 14 January.`,
  );
});

test('a parent sees who joined while the invite is on the screen', async () => {
  const { parent } = await createFamily();
  await openApp(parent);
  await askForInvite();
  const code = await textMatching(INVITE_CODE);

  const body = { code, displayName: 'Omar', colour: '#a1887f', deviceName: 'Phone' };
  await server.send({ method: 'POST', url: '/sign-in/invite', body });

  expect(await screen.findByText('Omar has signed in with this code.')).toBeOnTheScreen();
});

test("no invite is made when the owner's prompt is cancelled", async () => {
  const { parent } = await createFamily();
  const device = await openApp(parent);
  device.biometrics.outcomes.push('cancelled');

  await askForInvite();

  await screen.findByText('Unlock first, then try again.');
  expect(await parent.get('/codes')).toEqual([]);
});

test('a phone with no screen lock makes an invite on a plain confirmation', async () => {
  const { parent } = await createFamily();
  const device = await openApp(parent);
  device.biometrics.setScreenLock('none');

  await askForInvite();

  expect(await screen.findByText(INVITE_CODE)).toBeOnTheScreen();
});

test('a parent revokes an invite from the list', async () => {
  const { parent } = await createFamily();
  await parent.unlocked.post('/invites', { role: 'nanny' });
  await openApp(parent);
  await openSection('Family');

  await tap(/^Invite for a nanny/);
  await tap('Revoke');

  await waitFor(async () => expect(await parent.get('/codes')).toEqual([]));
});

test.each([
  ['09:13:55', '1:05 left'],
  ['09:15:00', 'This code has expired.'],
])('at %s a child code made at nine reads "%s"', async (time, words) => {
  const { parent } = await createFamily();
  const device = await openApp(parent);
  await makeChildCode();

  device.phone.now = () => new Date(`2027-01-07T${time}Z`);

  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test("a parent changes the driver's role", async () => {
  const { parent } = await createFamily();
  await openApp(parent);
  await openMember('Viktor');

  await tap('Change role');
  await tap(/^Nanny/, 'radio');
  await tap('Save');

  await waitFor(async () => expect((await parent.snapshot()).members.at(-1).role).toBe('nanny'));
});

test('a parent removes a member after typing the word', async () => {
  const { parent } = await createFamily();
  await openApp(parent);
  await openMember('Viktor');

  await tap('Remove from the household');
  await type('Type “DELETE” to confirm', 'delete ');
  await tap('Delete for good');

  expect(await screen.findByText('5 members')).toBeOnTheScreen();
});

test.each([
  ['otherParent', 'Elena', /Change role|Remove|Hand the/],
  ['nanny', 'Masha', /Edit profile|Sign in on|Remove|Unlock/],
  ['driver', 'Masha', /Edit profile|Add a note|Remove|Unlock/],
  ['sibling', 'Masha', /Edit profile|Add a note|Remove|Unlock/],
])("the %s finds no refused button on %s's page", async (part, name, refused) => {
  const family = await createFamily();
  await openApp(family[part]);

  await openMember(name);

  await findHeading(name);
  expect(screen.queryByRole('button', { name: refused })).toBeNull();
});

test('a nanny who is made a driver loses the notes from her open screen', async () => {
  const { parent, child, nanny } = await createFamily();
  await addNote(parent, child);
  await openApp(nanny);
  await openMember('Masha');
  await screen.findByText('Allergic to peanuts');

  await setRole(parent, nanny, 'driver');

  await waitFor(() => expect(screen.queryAllByText('Allergic to peanuts').length).toBe(0));
});

test('the page of a member whom someone else removed says so', async () => {
  const { parent, otherParent, driver } = await createFamily();
  await openApp(parent, { size: WIDE });
  await openMember('Viktor');

  await remove(otherParent, driver);

  expect(await findHeading('No longer here')).toBeOnTheScreen();
});

test("a parent ends a child's sign-in after a question", async () => {
  const { parent, child } = await createFamily();
  await openApp(parent);
  await openMember('Masha');

  await tap(/^Sign-in of 7 Jan/);
  await tap('End sign-in');

  await waitFor(async () => expect((await child.request('GET', '/snapshot')).status).toBe(401));
});

test('invites that cannot be loaded say so', async () => {
  const device = await openApp((await createFamily()).parent);
  await device.appEvents.setConnected(false);

  await openSection('Family');

  expect(await screen.findByText('The invites could not be loaded.')).toBeOnTheScreen();
});
