import { expect, test } from 'vitest';

import { controls, createFamily } from './support/server';

async function unlockHeaders(person) {
  const { unlockToken } = await person.post('/unlock', { vaultKey: person.credentials.vaultKey });
  return { 'x-unlock-token': unlockToken };
}

function renew(person, headers) {
  return person.request('POST', '/unlock/renewal', undefined, headers);
}

test("another device's vault key does not unlock", async () => {
  const { parent, child } = await createFamily();

  const response = await child.request('POST', '/unlock', parent.credentials);

  expect(response.body.code).toBe('needsUnlock');
});

test("another device's unlock token is refused", async () => {
  const { parent, child } = await createFamily();
  await unlockHeaders(child);

  const response = await renew(child, await unlockHeaders(parent));

  expect(response.body.code).toBe('needsUnlock');
});

test('an unlock token lapses after five minutes', async () => {
  const { parent } = await createFamily();
  const headers = await unlockHeaders(parent);

  controls.setClock('2027-01-07T09:05:01Z');

  expect((await renew(parent, headers)).body.code).toBe('needsUnlock');
});

test('a renewed unlock token outlives its first five minutes', async () => {
  const { parent } = await createFamily();
  const headers = await unlockHeaders(parent);
  controls.setClock('2027-01-07T09:04:00Z');
  await renew(parent, headers);

  controls.setClock('2027-01-07T09:08:00Z');

  expect((await renew(parent, headers)).status).toBe(200);
});
