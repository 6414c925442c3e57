import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { openApp, restartApp } from '../support/app';
import { createFamily } from '../support/server';
import { tap, type } from '../support/user';
import { enterCode, findBar, findHeading, RECOVERY_CODE, snapshotOn } from './steps';

async function signInOnNewPhone(person) {
  const device = await openApp();
  await tap('New phone?');
  await enterCode('Recovery code', person.recoveryCode);
  await findBar();
  return device;
}

async function enterChildCode() {
  const { parent, child } = await createFamily();
  const { code } = await parent.unlocked.post(`/children/${child.id}/code`);
  await openApp();
  await tap('Child sign-in');
  await enterCode('Sign-in code', code);
}

function loseNextAnswer(path) {
  const losing = axios.interceptors.response.use((response) => {
    if (response.config.url !== path) return response;
    axios.interceptors.response.eject(losing);
    throw new Error('No signal');
  });
}

/** As on iOS, which keeps only the secure store. */
async function reinstall(device) {
  screen.unmount();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith('secure.')));
  await openApp(undefined, { device });
}

test('a nanny joins with the profile that she chose', async () => {
  const { parent } = await createFamily();
  const { code } = await parent.unlocked.post('/invites', { role: 'nanny' });
  await openApp();

  await tap('Join with code');
  await enterCode('Invite code', code.toLowerCase());
  await type('Name', 'Nora');
  await tap('Lime', 'radio');
  await tap('Join household');

  await findHeading('Turn on the assistant?');
  expect((await parent.snapshot()).members.at(-1)).toMatchObject({
    displayName: 'Nora',
    colour: '#dce775',
    role: 'nanny',
  });
});

test("a child's code typed as an invite is pointed to its own screen", async () => {
  await openApp();

  await tap('Join with code');
  await enterCode('Invite code', '1234 5678');

  expect(await screen.findByRole('alert')).toHaveTextContent(/goes in “Child sign-in”/);
});

test('a join whose answer is lost works at the second tap', async () => {
  const { parent } = await createFamily();
  const { code } = await parent.unlocked.post('/invites', { role: 'nanny' });
  await openApp();
  await tap('Join with code');
  await enterCode('Invite code', code);
  await type('Name', 'Nora');
  loseNextAnswer('/sign-in/invite');
  await tap('Join household');
  await screen.findByRole('alert');

  await tap('Join household');

  expect(await findHeading('Turn on the assistant?')).toBeOnTheScreen();
});

test('a child code whose answer is lost works at the second tap', async () => {
  loseNextAnswer('/sign-in/child');
  await enterChildCode();
  await screen.findByRole('alert');

  await tap('Continue');

  expect(await findHeading('This part is just for you')).toBeOnTheScreen();
});

test("a parent who types a child's code is not shown the recovery code", async () => {
  await enterChildCode();

  await findHeading('Almost there');

  expect(screen.queryByText(RECOVERY_CODE)).toBeNull();
});

test('a child is shown their recovery code when they ask', async () => {
  await enterChildCode();

  await tap('Show my code');

  expect(await screen.findByText(RECOVERY_CODE)).toBeOnTheScreen();
});

test('a recovery code opens the app on a new phone', async () => {
  const { driver } = await createFamily();

  const device = await signInOnNewPhone(driver);

  expect((await snapshotOn(device)).me.id).toBe(driver.id);
});

test('a restart keeps the phone signed in', async () => {
  const device = await signInOnNewPhone((await createFamily()).parent);

  await restartApp(device);

  expect(await findBar()).toBeOnTheScreen();
});

test('a reinstall starts signed out', async () => {
  const device = await signInOnNewPhone((await createFamily()).parent);

  await reinstall(device);

  expect(screen.getByRole('button', { name: 'Create household' })).toBeOnTheScreen();
});

test('a reinstall ends the session that it found', async () => {
  const { parent } = await createFamily();
  const device = await signInOnNewPhone(parent);

  await reinstall(device);

  await waitFor(async () => expect(await parent.get('/devices')).toHaveLength(1));
});
