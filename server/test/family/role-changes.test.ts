import { expect, test } from 'vitest';

import { makeInvite, tryInvite } from '../accounts/steps';
import { createFamily } from '../support/server';
import { openSocket } from '../support/sockets';
import { handOver, remove, setRole } from './steps';

test('a new role holds from the next request', async () => {
  const { parent, nanny } = await createFamily();

  await setRole(parent, nanny, 'driver');

  expect((await nanny.request('GET', '/notes')).body.code).toBe('notAllowed');
});

test('a new role closes the sockets that were opened in the old one', async () => {
  const { parent, nanny } = await createFamily();
  const socket = await openSocket(nanny);

  await setRole(parent, nanny, 'driver');

  await expect(socket.closed).resolves.toBeDefined();
});

test('nobody is made a child', async () => {
  const { parent, nanny } = await createFamily();

  expect((await setRole(parent, nanny, 'child')).body.code).toBe('invalidInput');
});

test('a child is given no adult role', async () => {
  const { parent, child } = await createFamily();

  expect((await setRole(parent, child, 'nanny')).body.code).toBe('invalidInput');
});

test('the owner cannot be demoted', async () => {
  const { parent, otherParent } = await createFamily();

  expect((await setRole(otherParent, parent, 'nanny')).body.code).toBe('ownerMustStay');
});

test('a demoted parent cannot come back by an invite made before', async () => {
  const { parent, otherParent } = await createFamily();
  const code = await makeInvite(otherParent, { role: 'parent' });

  await setRole(parent, otherParent, 'driver');

  expect((await tryInvite(code)).body.code).toBe('wrongCode');
});

test('the owner hands the household to another parent', async () => {
  const { parent, otherParent } = await createFamily();

  await handOver(parent, otherParent);

  expect((await parent.snapshot()).household.ownerId).toBe(otherParent.id);
});

test('only a parent can be made the owner', async () => {
  const { parent, nanny } = await createFamily();

  expect((await handOver(parent, nanny)).body.code).toBe('unknownMember');
});

test('a hand-over racing a removal leaves an owner who is a member', async () => {
  const { parent, otherParent, nanny } = await createFamily();
  await setRole(parent, nanny, 'parent');

  await Promise.all([handOver(parent, otherParent), remove(nanny, otherParent)]);

  const { household, members } = await parent.snapshot();
  expect(members.map(({ id }) => id)).toContain(household.ownerId);
});
