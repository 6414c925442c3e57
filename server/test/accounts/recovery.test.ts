import { expect, test } from 'vitest';

import { createFamily } from '../support/server';
import { openSocket } from '../support/sockets';
import { isSignedIn, onSecondPhone, tryRecoveryCode } from './steps';

function markSaved(person, recoveryCode = person.recoveryCode) {
  return person.request('POST', '/recovery-code/saved', { recoveryCode });
}

test('a recovery code typed without its dashes signs the same login in', async () => {
  const { nanny } = await createFamily();

  const response = await tryRecoveryCode(nanny.recoveryCode.toLowerCase().replaceAll('-', ' '));

  expect(response.body.loginId).toBe(nanny.credentials.loginId);
});

test('a new recovery code takes the place of the old', async () => {
  const { parent } = await createFamily();

  const { recoveryCode } = await parent.unlocked.post('/recovery-code');

  expect((await tryRecoveryCode(parent.recoveryCode)).body.code).toBe('wrongCode');
  expect((await tryRecoveryCode(recoveryCode)).body.memberId).toBe(parent.id);
});

test('the snapshot shows that a code has been saved', async () => {
  const { parent } = await createFamily();

  await markSaved(parent);

  expect((await parent.snapshot()).me.hasSavedRecoveryCode).toBe(true);
});

test('a code that signed a phone in counts as saved', async () => {
  const { parent } = await createFamily();

  await onSecondPhone(parent);

  expect((await parent.snapshot()).me.hasSavedRecoveryCode).toBe(true);
});

test('a new code counts as not saved', async () => {
  const { parent } = await createFamily();
  await markSaved(parent);

  await parent.unlocked.post('/recovery-code');

  expect((await parent.snapshot()).me.hasSavedRecoveryCode).toBe(false);
});

test('a replaced code cannot be marked as saved', async () => {
  const { parent } = await createFamily();
  await parent.unlocked.post('/recovery-code');

  expect((await markSaved(parent)).body.code).toBe('wrongCode');
});

test("a login's devices are listed with the caller's marked", async () => {
  const { parent } = await createFamily();
  await onSecondPhone(parent);

  const devices = await parent.get('/devices');

  expect(devices.map(({ deviceName, isThisOne }) => [deviceName, isThisOne]).sort()).toEqual([
    ['New phone', false],
    ['iPhone', true],
  ]);
});

test('signing one device out leaves the other signed in', async () => {
  const { parent } = await createFamily();
  const secondPhone = await onSecondPhone(parent);

  await parent.delete(`/devices/${secondPhone.credentials.deviceId}`);

  expect([await isSignedIn(parent), await isSignedIn(secondPhone)]).toEqual([true, false]);
});

test("a signed-out device's socket is closed", async () => {
  const { parent } = await createFamily();
  const secondPhone = await onSecondPhone(parent);
  const socket = await openSocket(secondPhone);

  await parent.delete(`/devices/${secondPhone.credentials.deviceId}`);

  await expect(socket.closed).resolves.toBeDefined();
});

test("a parent cannot sign out another adult's device", async () => {
  const { parent, nanny } = await createFamily();

  await parent.delete(`/devices/${nanny.credentials.deviceId}`);

  expect(await isSignedIn(nanny)).toBe(true);
});
