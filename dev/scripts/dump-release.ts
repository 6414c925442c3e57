/**
 * `npm run dump-release`: saves the English demo family as this version stores it, for the tests of
 * every later version to open. It needs `pg_dump`.
 */
import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';

import { runProgram } from '@pencilled/server/program';

import app from '../../app/app.json';
import { dropDatabase } from '../server/databases';
import { createTemplateDatabase } from '../server/testing/template';
import { startTestServer, type TestServer } from '../server/testing/test-server';

const FILE = `server/test/releases/${app.expo.version}.sql.gz`;

/** Commands that only psql knows, and settings that differ between versions of PostgreSQL. */
const UNPORTABLE_LINES = /^(\\|SET (?!check_function_bodies)).*\n/gm;

async function fill({ controls, dependencies }: TestServer): Promise<void> {
  await controls.seedDemoFamily('en');
  await controls.runJob('send-briefs');
  // Sealed pictures do not compress, so only the smallest scan stays.
  await dependencies.pool.query(
    `delete from files where document_id <>
     (select document_id from files where document_id is not null order by length(sealed) limit 1)`,
  );
}

function dump(databaseUrl: string): string {
  const options = ['--column-inserts', '--no-owner', '--no-privileges', '--encoding=UTF8'];
  const output = execFileSync('pg_dump', [...options, databaseUrl], { maxBuffer: Infinity });
  return output.toString().replace(UNPORTABLE_LINES, '');
}

await runProgram(async () => {
  const template = await createTemplateDatabase();
  const server = await startTestServer(template).finally(() => dropDatabase(template));
  try {
    await fill(server);
    await writeFile(FILE, gzipSync(dump(server.databaseUrl)));
    console.log(`Wrote ${FILE}`);
  } finally {
    await server.close();
  }
});
