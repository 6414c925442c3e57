import { randomUUID } from 'node:crypto';

import { connect } from '@pencilled/server/db/connect';
import { migrateDatabase } from '@pencilled/server/db/migrate';
import { pino } from 'pino';

import { createDatabase, databaseUrlFor } from '../databases';

export function scratchDatabaseName(): string {
  return `pencilled_test_${randomUUID().slice(0, 8)}`;
}

/** A migrated database to clone, which is much quicker than migrating each time. */
export async function createTemplateDatabase(): Promise<string> {
  const name = scratchDatabaseName();
  await createDatabase(name);
  const log = pino({ level: 'error' });
  const { pool } = connect(databaseUrlFor(name), log);
  await migrateDatabase({ pool, log });
  await pool.end();
  return name;
}
