import { expect, test } from 'vitest';

import { makeInvite, tryInvite } from '../accounts/steps';
import { privateChat } from '../chat/steps';
import { controls, createFamily } from '../support/server';
import { openSocket } from '../support/sockets';
import { addNote, handOver, remove, setRole } from './steps';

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

test.each([
  ['parent', 'Masha: Allergic to peanuts'],
  ['driver', 'This answer drew on records that your role no longer reads.'],
])("a nanny made a %s finds her old answer from a child's note as %j", async (role, text) => {
  const { parent, child, nanny } = await createFamily();
  await addNote(parent, child);
  await privateChat(controls, nanny).ask('Does Masha have any allergies?');

  await setRole(parent, nanny, role);

  expect(await privateChat(controls, nanny).list()).toMatchObject([{ answer: { text } }]);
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

test('of two parents who demote each other at once, one stays a parent', async () => {
  const { parent, otherParent, nanny } = await createFamily();
  await setRole(parent, nanny, 'parent');

  const responses = await Promise.all([
    setRole(otherParent, nanny, 'driver'),
    setRole(nanny, otherParent, 'driver'),
  ]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 403]);
});
