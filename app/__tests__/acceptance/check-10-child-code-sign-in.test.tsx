import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { enterCode, openMember, textMatching } from '../household/steps';
import { openApp } from '../support/app';
import { createFamily, server } from '../support/server';
import { openSection, tap } from '../support/user';

async function makeCodeOnPhoneOf(parent) {
  await openApp(parent);
  await openMember('Masha');
  await tap(/^Sign in on their phone/);
  await tap('Make code');
  return textMatching(/^\d{4} \d{4}$/);
}

async function putPhoneAway() {
  screen.unmount();
  await AsyncStorage.clear();
}

async function enterOnChildsPhone(code) {
  await putPhoneAway();
  await openApp();
  await tap('Child sign-in');
  await enterCode('Sign-in code', code);
}

test('a child code entered after 16 minutes is refused', async () => {
  const { parent } = await createFamily();
  const code = await makeCodeOnPhoneOf(parent);
  await server.controls.setClock('2027-01-07T09:16:00Z');

  await enterOnChildsPhone(code);

  expect(await screen.findByRole('alert')).toHaveTextContent(/This code has expired/);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue(code);
});

test('a fresh code signs the child in after an expired one', async () => {
  const { parent, child } = await createFamily();
  const expired = await makeCodeOnPhoneOf(parent);
  await server.controls.setClock('2027-01-07T09:16:00Z');
  await enterOnChildsPhone(expired);
  await screen.findByRole('alert');

  const fresh = await parent.unlocked.post(`/children/${child.id}/code`);
  await enterCode('Sign-in code', fresh.code);

  await tap('Not now');
  await openSection('More');
  expect(await screen.findByText('Masha · Child')).toBeOnTheScreen();
});
