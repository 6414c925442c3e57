import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { buildServer } from '../../src/app';
import { failedTries } from '../../src/db/tables/codes';
import { context, controls, createFamily, server } from '../support/server';
import { makeChildCode } from './steps';

const HOME = '192.0.2.1';
const ELSEWHERE = '192.0.2.2';

beforeEach(async () => {
  await context.db.delete(failedTries);
});

async function tryCode(remoteAddress, code, { way = 'child', through = server } = {}) {
  const body = { code, deviceName: 'Phone' };
  const response = await through.inject({
    method: 'POST',
    url: `/sign-in/${way}`,
    body,
    remoteAddress,
  });
  return response.statusCode === 200 ? { code: 'accepted' } : response.json();
}

function guess(times, addressOf, options = {}) {
  return Promise.all(
    Array.from({ length: times }, (_, n) => tryCode(addressOf(n), 'WRONG', options)),
  );
}

async function goodCode() {
  const { parent, child } = await createFamily();
  return makeChildCode(parent, child);
}

test('after ten wrong codes an address waits even with the right one', async () => {
  await guess(10, () => HOME);

  expect(await tryCode(HOME, await goodCode())).toEqual({
    code: 'tooManyTries',
    details: { minutes: 15 },
  });
});

test('the wait is over after fifteen minutes', async () => {
  await guess(10, () => HOME);

  controls.setClock('2027-01-07T09:15:00Z');

  expect((await tryCode(HOME, await goodCode())).code).toBe('accepted');
});

test("one address's wrong codes hold up no other", async () => {
  await guess(60, () => HOME);

  expect((await tryCode(ELSEWHERE, await goodCode())).code).toBe('accepted');
});

test('a right code does not count as a try', async () => {
  await guess(9, () => HOME);
  await tryCode(HOME, await goodCode());

  expect((await tryCode(HOME, await goodCode())).code).toBe('accepted');
});

test('of thirty guesses sent at once, ten are checked', async () => {
  const answers = await guess(30, () => HOME);

  expect(answers.filter(({ code }) => code === 'wrongCode')).toHaveLength(10);
});

test('tries are counted across server processes', async () => {
  const secondServer = await buildServer(context);
  onTestFinished(() => secondServer.close());
  await guess(5, () => HOME);
  await guess(5, () => HOME, { through: secondServer });

  expect((await tryCode(HOME, await goodCode())).code).toBe('tooManyTries');
});

test('the addresses of one IPv6 subnet count as one', async () => {
  await guess(10, (n) => `2001:db8::${n + 1}`);

  expect((await tryCode('2001:db8::ff', await goodCode())).code).toBe('tooManyTries');
});

test('a flood from many addresses slows short codes for everyone', async () => {
  await guess(40, (n) => `198.51.100.${n}`);

  expect(await tryCode(HOME, await goodCode())).toEqual({
    code: 'tooManyTries',
    details: { minutes: 1 },
  });
});

test.each(['child', 'recovery'])('a flood of %s codes never slows a recovery code', async (way) => {
  const { parent } = await createFamily();
  await guess(45, (n) => `198.51.100.${n}`, { way });

  expect((await tryCode(HOME, parent.recoveryCode, { way: 'recovery' })).code).toBe('accepted');
});

test('an address that guesses recovery codes must wait', async () => {
  await guess(10, () => HOME, { way: 'recovery' });

  expect((await tryCode(HOME, 'WRONG', { way: 'recovery' })).code).toBe('tooManyTries');
});

test('old tries are swept away', async () => {
  await guess(1, () => HOME);
  controls.setClock('2027-01-07T10:00:00Z');

  await controls.runJob('forgetOldTries');

  expect(await context.db.$count(failedTries)).toBe(0);
});
