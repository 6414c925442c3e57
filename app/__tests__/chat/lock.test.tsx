import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { tokens, unlockedApi } from '@/services/api';
import { queryClient } from '@/services/queries';

import { addPrivateReminder } from '../../../server/test/chat/steps';
import { openApp } from '../support/app';
import { createFamily, server } from '../support/server';
import { openSection, tap } from '../support/user';
import { holdResponses, leaveAndReturn, LOCKED, unlock } from './steps';

const COVER = 'Hidden while you are away';

async function arriveAtLock() {
  const { child } = await createFamily();
  await addPrivateReminder(child);
  const device = await openApp(child);
  await openSection('Private');
  return device;
}

async function openUnlocked() {
  const device = await arriveAtLock();
  await unlock();
  await screen.findByText('Take goggles');
  return device;
}

function loadedData() {
  return JSON.stringify(queryClient.getQueriesData({}));
}

function passcodeOffers(device) {
  return device.biometrics.prompts.map((prompt) => prompt.allowPasscode);
}

/** One touch before each wait. */
function touchAndWait(...secondsOfEachWait) {
  jest.useFakeTimers();
  for (const seconds of secondsOfEachWait) {
    fireEvent(
      screen.getByRole('heading', { name: 'Private space' }),
      'startShouldSetResponderCapture',
    );
    act(() => jest.advanceTimersByTime(seconds * 1000));
  }
  jest.useRealTimers();
}

test('going to the background locks', async () => {
  const device = await openUnlocked();

  await leaveAndReturn(device);

  expect(screen.getByText(LOCKED)).toBeVisible();
});

test('locking forgets what was loaded', async () => {
  await openUnlocked();

  await tap('Lock now');

  expect(loadedData()).not.toContain('goggles');
});

test('inactive covers the screen', async () => {
  const device = await openUnlocked();

  await act(() => device.appEvents.setAppState('inactive'));

  expect(screen.getByLabelText(COVER)).toBeVisible();
});

test('inactive does not lock', async () => {
  const device = await openUnlocked();

  await act(() => device.appEvents.setAppState('inactive'));
  await act(() => device.appEvents.setAppState('active'));

  expect(screen.queryByLabelText(COVER)).toBeNull();
  expect(screen.getByText('Take goggles')).toBeVisible();
});

test('two minutes without a touch lock', async () => {
  await openUnlocked();

  touchAndWait(120);

  expect(screen.getByText(LOCKED)).toBeVisible();
});

test('a touch starts the two minutes afresh', async () => {
  await openUnlocked();

  touchAndWait(119, 119);

  expect(screen.queryByText(LOCKED)).toBeNull();
});

test('a response that arrives after a lock is dropped', async () => {
  await openUnlocked();
  const reminders = holdResponses('/private/reminders');
  const outcome = unlockedApi.send({ url: '/private/reminders' }).then(
    ({ data }) => data,
    ({ code }) => code,
  );
  await reminders.arrived;

  await tap('Lock now');
  await reminders.release();

  expect(await outcome).toBe('locked');
});

test('an unlock token that arrives after the app was left is dropped', async () => {
  const device = await arriveAtLock();
  const token = holdResponses('/unlock');
  await tap('Unlock');
  await token.arrived;

  await leaveAndReturn(device);
  await token.release();

  await screen.findByText('Unlock first, then try again.');
  expect(tokens.unlock).toBeUndefined();
});

test("Android's passcode screen, which sends the app to the background, still unlocks", async () => {
  const device = await arriveAtLock();
  device.biometrics.prompt = async () => {
    await device.appEvents.setAppState('background');
    await device.appEvents.setAppState('active');
    return 'passed';
  };

  await tap('Unlock');

  expect(await screen.findByText('Take goggles')).toBeVisible();
});

test('a token that the server no longer takes locks', async () => {
  await openUnlocked();
  await server.controls.setClock('2027-01-07T09:06:00Z');

  await tap('Take goggles', 'checkbox');

  expect(await screen.findByText(LOCKED)).toBeVisible();
});

test('the passcode is offered after three failed prompts', async () => {
  const device = await arriveAtLock();
  device.biometrics.outcomes.push('failed', 'failed', 'failed');

  for (const count of [1, 2]) {
    await tap('Unlock');
    await waitFor(() => expect(device.biometrics.prompts).toHaveLength(count));
  }
  await unlock();

  expect(passcodeOffers(device)).toEqual([false, false, false, true]);
});

test('the passcode is offered at once on lockout', async () => {
  const device = await arriveAtLock();
  device.biometrics.outcomes.push('needsPasscode');

  await unlock();

  expect(passcodeOffers(device)).toEqual([false, true]);
});

test('the passcode is offered at once with no biometrics enrolled', async () => {
  const device = await arriveAtLock();
  device.biometrics.setScreenLock('passcode');

  await unlock();

  expect(passcodeOffers(device)).toEqual([true]);
});

test('a phone with no screen lock is told why the space stays shut', async () => {
  const device = await arriveAtLock();
  device.biometrics.setScreenLock('none');

  await tap('Unlock');

  expect(await screen.findByText(/^This phone has no screen lock/)).toBeVisible();
});

test.each([
  [['background'], ['guard screen']],
  [
    ['background', 'active'],
    ['guard screen', 'unguard screen'],
  ],
])('after %j the screen guard has had %j', async (states, requests) => {
  const device = await openUnlocked();

  for (const state of states) await act(() => device.appEvents.setAppState(state));

  expect(device.system.requests.filter((request) => request.includes('guard'))).toEqual(requests);
});
