import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import type { Dependencies } from '../context';
import { queueLogger } from '../jobs/logger';
import { MIGRATIONS_FOLDER } from '../paths';

/** Brings the tables and the job queue up to date. Processes that start together take turns. */
export async function migrateDatabase({
  pool,
  log,
}: Pick<Dependencies, 'pool' | 'log'>): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
    await runMigrations({ pgPool: pool, logger: queueLogger(log) });
  } finally {
    // Closing the connection gives the lock back.
    client.release(true);
  }
}
