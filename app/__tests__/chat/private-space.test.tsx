import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { addPrivateReminder } from '../../../server/test/chat/steps';
import { NARROW, openApp, resize, WIDE } from '../support/app';
import { createFamily, server } from '../support/server';
import { pick, tap, type } from '../support/user';
import { leaveAndReturn, openPrivateSpace, say, unlock } from './steps';

async function visit(person, options = {}) {
  const device = await openApp(person, options);
  await openPrivateSpace();
  return device;
}

/** Through a parent, since unlocking as the child again would void the app's token. */
async function expectChildReminders({ parent, child }, expected) {
  await waitFor(async () => {
    expect(await parent.unlocked.get(`/members/${child.id}/reminders`)).toMatchObject(expected);
  });
}

async function askForReminder() {
  await tap('Chat', 'tab');
  await say('Remind me to feed the zebra tomorrow at 8', 'Private message');
}

test('a reminder is added by hand with no consent', async () => {
  const family = await createFamily({ consent: false });
  await visit(family.child);

  await tap('Add a reminder');
  await type('What to do', 'Card for Granny');
  await pick('Day', '2027-01-09');
  await pick('Time', '11:00');
  await tap('Save');

  expect(await screen.findByText('Sat 9 Jan · 11:00')).toBeVisible();
});

test('a reminder is ticked off', async () => {
  const family = await createFamily();
  await addPrivateReminder(family.child);
  await visit(family.child);

  await tap('Take goggles', 'checkbox');

  await expectChildReminders(family, [{ done: true }]);
});

test('a tick made offline is taken back', async () => {
  const { child } = await createFamily();
  await addPrivateReminder(child);
  const device = await visit(child);
  await screen.findByText('Take goggles');
  await act(() => device.appEvents.setConnected(false));

  await tap('Take goggles', 'checkbox');

  await screen.findByText(/^Pencilled cannot be reached/);
  await waitFor(() => expect(screen.getByLabelText('Take goggles')).not.toBeChecked());
});

test('a reminder is deleted after a question', async () => {
  const { child } = await createFamily();
  await addPrivateReminder(child);
  await visit(child);

  await tap(/^Take goggles/);
  await tap('Delete');
  await tap('Delete reminder');

  expect(await screen.findByText('No reminders yet')).toBeVisible();
});

test.each([
  ['child', 'Your parents can see your reminders. Only you can see your chat.'],
  ['driver', 'Only you can see these reminders and your chat.'],
])('a %s is told on the list who sees what', async (part, words) => {
  await visit((await createFamily())[part]);

  expect(await screen.findByText(words)).toBeVisible();
});

test('a child is told of another phone that their recovery code signed in', async () => {
  const { child } = await createFamily();
  await child.post('/sign-in/recovery', { code: child.recoveryCode, deviceName: 'Tablet' });

  await visit(child);

  expect(await screen.findByText('This space also opens on: Tablet.')).toBeVisible();
});

test('the chat is cleared after a question', async () => {
  await visit((await createFamily()).child);
  await askForReminder();
  await screen.findByLabelText(/^Card: /);

  await tap('Clear the chat');
  await tap('Clear');

  expect(await screen.findByText('Your own chat')).toBeVisible();
});

test('a child is told on the card that parents will see the reminder', async () => {
  await visit((await createFamily()).child);

  await askForReminder();

  expect(await screen.findByLabelText(/^Card: /)).toHaveTextContent(/parents .*see/i);
});

test('a child approves their own card onto their list', async () => {
  await visit((await createFamily()).child);
  await askForReminder();

  await tap('Approve');
  await tap('Reminders', 'tab');

  expect(await screen.findByRole('checkbox', { name: 'Feed the zebra' })).toBeVisible();
});

test('an adult child reads their own documents', async () => {
  const { parent, sibling } = await createFamily();
  const passport = {
    type: 'passport',
    title: '',
    number: '',
    country: '',
    expiresOn: '2040-01-01',
  };
  await parent.unlocked.put(`/documents/${randomUUID()}`, { ...passport, memberId: sibling.id });
  await server.controls.setClock('2035-01-07T09:00:00Z');
  await visit(sibling);

  await tap('Documents', 'tab');

  expect(await screen.findByText('Passport')).toBeVisible();
});

test('the chat comes back after a lock with its draft', async () => {
  const device = await visit((await createFamily()).child);
  await tap('Chat', 'tab');
  await type('Private message', 'I wanted to');

  await leaveAndReturn(device);
  await unlock();

  expect(screen.getByLabelText('Private message')).toHaveDisplayValue('I wanted to');
});

test('a half-edited reminder is saved whole after a lock', async () => {
  const family = await createFamily();
  await addPrivateReminder(family.child);
  const device = await visit(family.child);
  await tap(/^Take goggles/);
  await type('What to do', 'Take the blue goggles');

  await leaveAndReturn(device);
  await unlock();
  await tap('Save');

  await expectChildReminders(family, [{ text: 'Take the blue goggles', time: '16:15' }]);
});

test('an open editor is hidden by a lock', async () => {
  const device = await visit((await createFamily()).child);
  await tap('Add a reminder');
  await type('What to do', 'A secret');

  await leaveAndReturn(device);

  expect(screen.queryByDisplayValue('A secret', { includeHiddenElements: true })).toBeNull();
});

test('a fold keeps the chat in view for someone who is writing in it', async () => {
  await visit((await createFamily()).child, { size: WIDE });
  await type('Private message', 'I wanted to');

  resize(NARROW);

  expect(screen.getByLabelText('Private message')).toHaveDisplayValue('I wanted to');
});

test("after a visit the phone's storage holds no private text", async () => {
  await visit((await createFamily()).child);
  await askForReminder();
  await tap('Approve');
  await type('Private message', 'A zebra in a draft');
  await tap('Reminders', 'tab');
  await screen.findByRole('checkbox', { name: 'Feed the zebra' });

  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

  expect(stored).toContain('Masha');
  expect(stored).not.toContain('zebra');
});
