/** Each dump here is the English demo family as one release stored it. None may ever change. */
import { readdir, readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import pg from 'pg';
import { beforeAll, describe, expect, test } from 'vitest';

import { createDatabase, databaseUrlFor, dropDatabase } from '../../../dev/server/databases';
import { scratchDatabaseName } from '../../../dev/server/testing/template';
import { startTestServer } from '../../../dev/server/testing/test-server';
import { toClient, toPerson } from '../../../dev/test/support/people';
import { injectInto } from '../support/inject';
import { readEverything } from './read-everything';

const DUMPS = (await readdir(import.meta.dirname)).filter((name) => name.endsWith('.sql.gz'));

/** Of every row with sealed text, by its table. */
async function listSealedIds(client) {
  const { rows: tables } = await client.query(
    `select table_name as name from information_schema.columns
     where table_schema = 'public' and column_name in ('id', 'sealed')
     group by name having count(*) = 2`,
  );
  const ids = {};
  for (const { name } of tables) {
    const { rows } = await client.query(`select id from public.${name} where sealed is not null`);
    ids[name] = rows.map(({ id }) => id);
  }
  return ids;
}

async function restore(dump, database) {
  const client = new pg.Client(databaseUrlFor(database));
  await client.connect();
  try {
    await client.query(String(gunzipSync(await readFile(`${import.meta.dirname}/${dump}`))));
    return await listSealedIds(client);
  } finally {
    await client.end();
  }
}

/** Starts today's server on a copy of the dump, which it migrates. */
async function upgrade(dump) {
  const database = scratchDatabaseName();
  await createDatabase(database);
  try {
    return { storedIds: await restore(dump, database), ...(await startTestServer(database)) };
  } finally {
    await dropDatabase(database);
  }
}

describe.each(DUMPS)('%s', (dump) => {
  let upgraded;

  beforeAll(async () => {
    upgraded = await upgrade(dump);
    return upgraded.close;
  });

  async function signIn(code) {
    const send = injectInto(upgraded.server);
    const typed = { code, deviceName: 'New phone' };
    return toPerson(send, { credentials: await toClient(send).post('/sign-in/recovery', typed) });
  }

  async function readFamily() {
    const [parent, child] = [await signIn('DEMO-ELENA'), await signIn('DEMO-MASHA')];
    return readEverything({ parent, child });
  }

  test('every record that was stored is given out', async () => {
    // A file has no id in the API, and a member sees no device of another's.
    const { files, sessions, ...records } = upgraded.storedIds;
    const ids = Object.values(records).flat();

    const givenIds = JSON.stringify(await readFamily()).match(/[\da-f-]{36}/g);

    expect(ids.length).toBeGreaterThan(50);
    expect(ids.filter((id) => !givenIds.includes(id))).toEqual([]);
  });

  test('every file that was stored opens', async () => {
    const { parent } = await readFamily();

    const files = Object.values(parent).filter(Buffer.isBuffer);

    expect(files).toHaveLength(upgraded.storedIds.files.length);
  });

  test('sealed words read as they were written', async () => {
    const parent = await signIn('DEMO-ELENA');

    const { members } = await parent.snapshot();

    expect(members).toContainEqual(
      expect.objectContaining({ displayName: 'Masha', otherNames: ['Маша'], classes: ['Year 3'] }),
    );
  });

  test('a stored series opens with its rule', async () => {
    const parent = await signIn('DEMO-ELENA');

    const { events } = await parent.snapshot();

    expect(events.find(({ title }) => title === 'Swimming')).toMatchObject({
      rrule: 'FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270710',
      detachedFrom: null,
    });
  });

  test('a brief that was sent is not sent again', async () => {
    const parent = await signIn('DEMO-ELENA');

    await upgraded.controls.runJob('send-briefs');

    const keys = upgraded.controls.pushesTo(parent.id).map(({ key }) => key);
    expect(keys).not.toContain('brief:2027-01-07');
  });
});
