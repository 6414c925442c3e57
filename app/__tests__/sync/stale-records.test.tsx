import { screen, waitFor } from '@testing-library/react-native';

import { sync } from '@/stores/sync-store';

import { addSharedReminder, GOGGLES } from '../../../server/test/chat/steps';
import { addContact, DENTIST } from '../../../server/test/family/steps';
import { openMember } from '../household/steps';
import { openApp, restartApp } from '../support/app';
import { createFamily, server } from '../support/server';
import { openSection, tap, type } from '../support/user';
import { createRelayedDevice } from './relay';
import { openOffline, reconnect } from './steps';

function expectSnapshot(person, expected) {
  return waitFor(async () => expect(await person.snapshot()).toMatchObject(expected));
}

/** Elena has no signal, while Tom changes the reminder that she sees. */
async function missReminderChange(changes = { text: 'Take a towel' }) {
  const { parent, otherParent } = await createFamily();
  const id = await addSharedReminder(parent);
  const device = await openOffline(parent);
  await otherParent.put(`/reminders/${id}`, { ...GOGGLES, ...changes });
  return { parent, device };
}

async function rewordReminder() {
  await tap(/^Take goggles/);
  await tap('Edit');
  await type('What to do', 'Take flippers');
}

/** Elena's form is open while Tom's new number for the dentist arrives. */
async function meetContactConflict() {
  const { parent, otherParent } = await createFamily();
  const id = await addContact(parent);
  const device = await openApp(parent);
  await openSection('Family');
  await tap(/^Dr Lane/);
  await tap('Edit contact');
  await type('Name', 'Dr Alice Lane');
  await otherParent.put(`/contacts/${id}`, { ...DENTIST, phone: '020 7946 0999' });
  await screen.findByText('020 7946 0999');
  await tap('Save');
  await screen.findByText('1 change was not saved');
  return { parent, device };
}

test("an offline tick does not undo the other parent's new text", async () => {
  const { parent, device } = await missReminderChange();
  await tap('Take goggles', 'checkbox');

  await reconnect(device);

  expect(await screen.findByText('1 change was not saved')).toBeOnTheScreen();
  await expectSnapshot(parent, { reminders: [{ text: 'Take a towel', done: false }] });
});

test("a tick that is sent again keeps the other parent's text", async () => {
  const { parent, device } = await missReminderChange();
  await tap('Take goggles', 'checkbox');
  await reconnect(device);

  await tap('Review');
  await tap('Use mine');

  await expectSnapshot(parent, { reminders: [{ text: 'Take a towel', done: true }] });
});

test('two offline changes of one reminder do not clash with each other', async () => {
  const { parent } = await createFamily();
  await addSharedReminder(parent);
  const device = await openOffline(parent);
  await rewordReminder();
  await tap('Save');
  await screen.findByRole('heading', { name: 'Take flippers' });
  await tap('Mark as done');

  await reconnect(device);

  await expectSnapshot(parent, { reminders: [{ text: 'Take flippers', done: true }] });
});

test("a reminder's form that was open during the other parent's edit does not overwrite it", async () => {
  const { parent, device } = await missReminderChange({ time: '18:00' });
  await rewordReminder();
  await reconnect(device);

  await tap('Save');

  expect(await screen.findByText('1 change was not saved')).toBeOnTheScreen();
  await expectSnapshot(parent, { reminders: [{ text: 'Take goggles', time: '18:00' }] });
});

test('an edit can still be saved when its reminder was ticked days ago', async () => {
  const { parent, device } = await missReminderChange({ done: true });
  await rewordReminder();
  await tap('Save');
  await server.controls.setClock('2027-01-09T09:00:00Z');
  await reconnect(device);

  await tap('Review');
  await tap('Use mine');

  await expectSnapshot(parent, { reminders: [{ text: 'Take flippers' }] });
});

test('a tick is set aside with the new reminder that the server failed on', async () => {
  const { parent } = await createFamily();
  const { relay, device } = await createRelayedDevice();
  await openApp(parent, { device });
  relay.writeAnswer = { status: 429, code: 'tooManyRequests' };
  await tap('Add a reminder');
  await type('What to do', 'Call the school');
  await tap('Save');
  await tap('Call the school', 'checkbox');
  await screen.findByText('2 changes waiting to sync');

  relay.writeAnswer = { status: 500, code: 'serverFault' };
  for (let tries = 0; tries < 3; tries += 1) await sync();
  relay.writeAnswer = undefined;

  expect(await screen.findByText('2 changes were not saved')).toBeOnTheScreen();
});

test('a deletion of a reminder that has changed waits for a second look', async () => {
  const { parent, device } = await missReminderChange();
  await tap(/^Take goggles/);
  await tap('Delete');
  await tap('Delete reminder');
  await reconnect(device);

  await tap('Review');
  await tap('Use mine');

  await expectSnapshot(parent, { reminders: [] });
});

test("a contact's edit that meets a conflict is set aside with its text", async () => {
  const { device } = await meetContactConflict();

  await restartApp(device);
  await tap('Review');

  expect(await screen.findByText('Dr Alice Lane')).toBeOnTheScreen();
});

test("a contact's edit that is sent again keeps the other parent's number", async () => {
  const { parent } = await meetContactConflict();

  await tap('Review');
  await tap('Use mine');

  await expectSnapshot(parent, { contacts: [{ name: 'Dr Alice Lane', phone: '020 7946 0999' }] });
});

test.each([
  ['child', 'Masha'],
  ['driver', 'Viktor'],
])("a %s's profile that was changed meanwhile is not overwritten", async (part, name) => {
  const { parent, otherParent, [part]: member } = await createFamily();
  await openApp(parent);
  await openMember(name);
  await tap('Edit profile');
  await type('Name', 'Mine');
  const theirs = { displayName: 'Theirs', colour: '#a1887f' };
  await otherParent.put(`/members/${member.id}/profile`, theirs);
  await screen.findAllByText('Theirs');

  await tap('Save');

  expect(await screen.findByText(/^Someone else changed this/)).toBeOnTheScreen();
});
