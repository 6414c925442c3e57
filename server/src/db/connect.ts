import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import { describeFailure } from '../failures';

/** The pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export interface Connection {
  readonly pool: pg.Pool;
  readonly db: Database;
}

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

const POOL_OPTIONS: pg.PoolConfig = {
  max: 12,
  connectionTimeoutMillis: 15_000,
  // A machine that loses power closes nothing. These find out that the database's has gone.
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  // And this frees the households that a vanished server had locked.
  idle_in_transaction_session_timeout: 60_000,
};

/** Left to itself, Drizzle never gives back a connection on which `begin` fails. */
function transactionsOn(pool: pg.Pool): Database['transaction'] {
  const databases = new WeakMap<pg.PoolClient, Database>();
  return async (work, config) => {
    const client = await pool.connect();
    const db = databases.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
    databases.set(client, db);
    return db.transaction(work, config).finally(() => client.release());
  };
}

export function connect(databaseUrl: string, log: FastifyBaseLogger): Connection {
  const pool = new pg.Pool({ ...POOL_OPTIONS, connectionString: databaseUrl });
  // A cut connection with no listener would end the process. The pool replaces it by itself.
  const report = (error: Error): void => log.warn(describeFailure(error), 'connection lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));

  const db: Database = drizzle(pool, DRIZZLE_OPTIONS);
  db.transaction = transactionsOn(pool);
  return { pool, db };
}
