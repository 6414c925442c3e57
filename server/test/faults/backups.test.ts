import { execFileSync } from 'node:child_process';

import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { addContact } from '../family/steps';
import { postLetter } from '../inbox/steps';
import { readEverything } from '../releases/read-everything';
import { controls } from '../support/server';
import { createEmptyDatabase } from './support/database';
import { inviteNanny, personOn } from './support/family';
import { cardsOf, LETTER } from './support/letters';
import { runToEnd } from './support/processes';
import { newKey, useServers } from './support/servers';
import { ON_TEST_SERVERS_DATABASE } from './support/shared-database';

controls.setClock(new Date().toISOString());
const { logins } = await controls.seedDemoFamily('en');
const { first, second, settings } = await useServers(ON_TEST_SERVERS_DATABASE);

const parent = personOn(first, logins.parent.credentials);
const child = personOn(first, logins.child.credentials);

/** For the rest of this test. */
async function restartWith(server, changes) {
  await server.kill();
  onTestFinished(server.kill);
  await server.start(changes);
}

describe('a dump restored into a new database', () => {
  let copy;

  beforeEach(async () => {
    copy = await createEmptyDatabase(onTestFinished);
    const options = { maxBuffer: Infinity };
    const dump = execFileSync('pg_dump', ['--format=custom', settings.DATABASE_URL], options);
    execFileSync('pg_restore', ['--no-owner', '--dbname', copy], { input: dump });
  });

  test('reads the same as the old one', async () => {
    const before = await readEverything({ parent, child });

    await restartWith(first, { DATABASE_URL: copy });

    expect(await readEverything({ parent, child })).toEqual(before);
  });

  test('takes a new letter to its card', async () => {
    await restartWith(first, { DATABASE_URL: copy });

    const item = await postLetter(parent, LETTER);

    expect(await cardsOf(parent, item)).toHaveLength(1);
  });
});

describe('a new key', () => {
  const OLD_KEY = settings.SEALING_KEYS;
  const NEW_KEY = newKey();
  const sealWithNewKey = () => restartWith(first, { SEALING_KEYS: `${NEW_KEY},${OLD_KEY}` });

  test('leaves everything reading as before', async () => {
    const before = await readEverything({ parent, child });

    await sealWithNewKey();

    expect(await readEverything({ parent, child })).toEqual(before);
  });

  test('leaves an earlier invite good', async () => {
    const code = await inviteNanny(parent);

    await sealWithNewKey();

    const invitation = await first.stranger.post('/sign-in/invitation', { code });
    expect(invitation.householdName).toBe('The Volkovs');
  });

  test('seals what a server that lists it last can read', async () => {
    await restartWith(second, { SEALING_KEYS: `${OLD_KEY},${NEW_KEY}` });
    await sealWithNewKey();

    const id = await addContact(parent, { name: 'Dr New' });
    onTestFinished(() => parent.delete(`/contacts/${id}`));

    const { contacts } = await parent.on(second).snapshot();
    expect(contacts.map(({ name }) => name)).toContain('Dr New');
  });

  test('in place of the old one stops the server by name', () => {
    const outcome = runToEnd('main.js', { ...settings, SEALING_KEYS: NEW_KEY });

    expect(outcome).toMatchObject({ status: 1, stderr: expect.stringMatching('^SEALING_KEYS is') });
  });
});
