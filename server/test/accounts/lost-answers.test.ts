import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { controls, createFamily } from '../support/server';
import {
  isSignedIn,
  makeChildCode,
  makeInvite,
  signedInBy,
  tryChildCode,
  tryInvite,
} from './steps';

test('a phone that sends its invite again joins as the same member', async () => {
  const { parent } = await createFamily();
  const [code, claim] = [await makeInvite(parent), randomUUID()];
  const lost = signedInBy(await tryInvite(code, { claim }));

  const phone = signedInBy(await tryInvite(code, { claim }));

  expect((await phone.snapshot()).members.slice(6)).toMatchObject([{ id: lost.id }]);
});

test('a child code sent again takes the place of the login whose answer was lost', async () => {
  const { parent, child } = await createFamily();
  const [code, claim] = [await makeChildCode(parent, child), randomUUID()];
  const lost = signedInBy(await tryChildCode(code, { claim }));

  const phone = signedInBy(await tryChildCode(code, { claim }));

  expect([await isSignedIn(lost), await isSignedIn(phone)]).toEqual([false, true]);
});

test("the parent who made a code cannot take over the child's login with it", async () => {
  const { parent, child } = await createFamily();
  const code = await makeChildCode(parent, child);
  await tryChildCode(code, { claim: randomUUID() });

  expect((await tryChildCode(code, { claim: randomUUID() })).body.code).toBe('usedCode');
});

test("a claim made with one invite does not reopen another person's", async () => {
  const { parent } = await createFamily();
  const [nannys, claim] = [await makeInvite(parent), randomUUID()];
  await tryInvite(nannys);
  await tryInvite(await makeInvite(parent), { claim });

  expect((await tryInvite(nannys, { claim })).body.code).toBe('usedCode');
});

test('a code cannot be sent again once it has expired', async () => {
  const { parent, child } = await createFamily();
  const [code, claim] = [await makeChildCode(parent, child), randomUUID()];
  await tryChildCode(code, { claim });

  controls.setClock('2027-01-07T09:15:00Z');

  expect((await tryChildCode(code, { claim })).body.code).toBe('usedCode');
});
