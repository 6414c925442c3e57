import { screen, waitFor } from '@testing-library/react-native';

import { createDevice, openApp, restartApp } from '../support/app';
import { pick, tap, type } from '../support/user';
import { findBar, findHeading, RECOVERY_CODE, snapshotOn, textMatching } from './steps';

async function fillInHousehold(device = createDevice()) {
  await openApp(undefined, { device });
  await tap('Create household');
  await type('Household name', 'The Parkers');
  await type('Your name', 'Sam');
  return device;
}

async function reachConsent() {
  await tap('Continue');
  await findHeading('Turn on the assistant?');
}

async function reachChildren(answer = 'Not now') {
  await reachConsent();
  await tap(answer);
  await findHeading('Your children');
}

async function reachRecoveryCode() {
  await reachChildren();
  await tap('Not now');
  return textMatching(RECOVERY_CODE);
}

test("a new household starts in the phone's time zone", async () => {
  const device = await fillInHousehold(createDevice({ timeZone: 'Asia/Kathmandu' }));

  await reachConsent();

  expect((await snapshotOn(device)).household).toMatchObject({
    name: 'The Parkers',
    timeZone: 'Asia/Kathmandu',
  });
});

test('a time zone is chosen by its city', async () => {
  const device = await fillInHousehold();

  await tap('Time zone');
  await type('City or country', 'петербург');
  await tap(/^Санкт-Петербург/);
  await reachConsent();

  expect((await snapshotOn(device)).household.timeZone).toBe('Europe/Moscow');
});

test('with no connection the form keeps what was typed', async () => {
  const device = await fillInHousehold();
  await device.appEvents.setConnected(false);

  await tap('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/cannot be reached/);
  expect(screen.getByLabelText('Household name')).toHaveDisplayValue('The Parkers');
});

test('going back from a filled form asks first', async () => {
  await fillInHousehold();

  await tap('Back');

  expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
});

test.each([
  ['Agree', true],
  ['Not now', false],
])('"%s" leaves consent as %s', async (answer, hasConsented) => {
  const device = await fillInHousehold();

  await reachChildren(answer);

  expect((await snapshotOn(device)).me.hasConsented).toBe(hasConsented);
});

test('a child is added with the names that letters use', async () => {
  const device = await fillInHousehold();
  await reachChildren();

  await tap('Add a child');
  await type('Name', 'Masha');
  await type('Other names', 'Маша; Maria,');
  await type('Classes and groups', 'Year 3');
  await pick('Date of birth', '2019-03-10');
  await tap('Save');

  await screen.findByText('Child · 7 years old · Year 3');
  expect((await snapshotOn(device)).members[1]).toMatchObject({
    otherNames: ['Маша', 'Maria'],
    colour: '#f06292',
  });
});

test('setup goes on with the same recovery code after a restart', async () => {
  const device = await fillInHousehold();
  const code = await reachRecoveryCode();
  await waitFor(async () =>
    expect(await device.secureStore.read('setup')).toContain('"stepIndex":2'),
  );

  await restartApp(device);

  expect(await screen.findByText(code)).toBeOnTheScreen();
});

test('the phone keeps no recovery code once setup is over', async () => {
  const device = await fillInHousehold();
  await reachRecoveryCode();

  await tap('I have saved it');

  await findBar();
  expect(await device.secureStore.read('setup')).toBeNull();
});

test('a parent who skipped the recovery code is reminded', async () => {
  await fillInHousehold();
  await reachRecoveryCode();

  await tap('Not now');

  expect(await screen.findByText(/^Save your recovery code/)).toBeOnTheScreen();
});
