import { expect, test } from 'vitest';

import { controls, createFamily } from '../support/server';
import { makeChildCode, makeInvite, signedInBy, tryChildCode } from './steps';

test('a child code is eight digits', async () => {
  const { parent, child } = await createFamily();

  expect(await makeChildCode(parent, child)).toMatch(/^\d{8}$/);
});

test('a child code signs that child in', async () => {
  const { parent, child } = await createFamily();

  const phone = signedInBy(await tryChildCode(await makeChildCode(parent, child)));

  expect((await phone.snapshot()).me.id).toBe(child.id);
});

test.each([
  ['2027-01-07T09:14:59Z', undefined],
  ['2027-01-07T09:15:00Z', 'expiredCode'],
])('at %s the refusal of a code made at nine is %s', async (instant, refusal) => {
  const { parent, child } = await createFamily();
  const code = await makeChildCode(parent, child);

  controls.setClock(instant);

  expect((await tryChildCode(code)).body.code).toBe(refusal);
});

test('of five phones that send one code at once, one signs in', async () => {
  const { parent, child } = await createFamily();
  const code = await makeChildCode(parent, child);

  const responses = await Promise.all(Array.from({ length: 5 }, () => tryChildCode(code)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
});

test("a new code cancels the child's earlier one", async () => {
  const { parent, child } = await createFamily();
  const earlier = await makeChildCode(parent, child);

  await makeChildCode(parent, child);

  expect((await tryChildCode(earlier)).body.code).toBe('wrongCode');
});

test('an invite is not a child code', async () => {
  const { parent } = await createFamily();

  expect((await tryChildCode(await makeInvite(parent))).body.code).toBe('wrongCode');
});

test('no code signs in as an adult', async () => {
  const { parent, nanny } = await createFamily();

  const response = await parent.unlocked.request('POST', `/children/${nanny.id}/code`);

  expect(response.status).toBe(404);
});
