import { expect, test } from 'vitest';

import { privateChat } from '../chat/steps';
import { remove } from '../family/steps';
import { tablesNaming } from '../family/stored';
import { controls, createFamily } from '../support/server';
import { openSocket } from '../support/sockets';
import { isSignedIn, onSecondPhone, signInAs, tryRecoveryCode } from './steps';

function endLogin(parent, { credentials }) {
  return parent.unlocked.request('DELETE', `/logins/${credentials.loginId}`);
}

test("a parent who uses a child's code sees none of the child's devices", async () => {
  const { parent, child } = await createFamily();

  const borrowed = await signInAs(child, parent);

  expect(await borrowed.get('/devices')).toMatchObject([{ deviceName: 'New phone' }]);
});

test("a child's other phone is told of a new sign-in", async () => {
  const { parent, child } = await createFamily();

  const phone = await signInAs(child, parent);

  expect(JSON.stringify(await child.get('/notices'))).toContain(phone.credentials.deviceId);
});

test("a parent sees whose code each of a child's logins came from", async () => {
  const { parent, otherParent, child } = await createFamily();
  controls.setClock('2027-01-08T10:00:00Z');

  const { credentials } = await signInAs(child, otherParent);

  expect(await parent.get(`/children/${child.id}/logins`)).toEqual([
    { id: child.credentials.loginId, admittedBy: parent.id, createdAt: '2027-01-07T09:00:00.000Z' },
    { id: credentials.loginId, admittedBy: otherParent.id, createdAt: '2027-01-08T10:00:00.000Z' },
  ]);
});

test("a removed parent who kept a child's login is shut out for good", async () => {
  const { parent, otherParent, child } = await createFamily();
  const borrowed = await signInAs(child, otherParent);
  await remove(parent, otherParent);

  await endLogin(parent, borrowed);

  expect(await isSignedIn(borrowed)).toBe(false);
  expect((await tryRecoveryCode(borrowed.recoveryCode)).body.code).toBe('wrongCode');
});

test("ending one login leaves the child's own chat whole", async () => {
  const { parent, child } = await createFamily();
  await privateChat(controls, child).send('A secret');

  await endLogin(parent, await signInAs(child, parent));

  expect(await privateChat(controls, child).list()).toHaveLength(1);
});

test("an ended login's socket is closed", async () => {
  const { parent, child } = await createFamily();
  const socket = await openSocket(child);

  await endLogin(parent, child);

  await expect(socket.closed).resolves.toBeDefined();
});

test('no row names an ended login', async () => {
  const { parent, child } = await createFamily();
  await privateChat(controls, child).ask('A secret');

  await endLogin(parent, child);

  expect(await tablesNaming(child.credentials.loginId)).toEqual([]);
});

test("a parent cannot end an adult's login", async () => {
  const { parent, nanny } = await createFamily();

  expect((await endLogin(parent, nanny)).status).toBe(404);
});

test("a parent signs a child's lost phone out", async () => {
  const { parent, child, sibling } = await createFamily();

  await parent.unlocked.delete(`/children/${child.id}/devices`);

  expect([await isSignedIn(child), await isSignedIn(sibling)]).toEqual([false, true]);
});

test('a child whom a parent signed out gets the private chat back by recovery code', async () => {
  const { parent, child } = await createFamily();
  await privateChat(controls, child).send('A secret');
  await parent.unlocked.delete(`/children/${child.id}/devices`);

  const newPhone = await onSecondPhone(child);

  expect(await privateChat(controls, newPhone).list()).toHaveLength(1);
});
