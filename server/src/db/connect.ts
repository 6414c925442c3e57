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

const POOL_SIZE = 12;
const CONNECT_TIMEOUT_MS = 15_000;

export function connect(databaseUrl: string, log: FastifyBaseLogger): Connection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A cut connection with no listener would end the process. The pool replaces it by itself.
  const report = (error: Error): void => log.warn(describeFailure(error), 'connection lost');
  pool.on('error', report);
  pool.on('connect', (client) => client.on('error', report));
  return { pool, db: drizzle(pool, { casing: 'snake_case' }) };
}
