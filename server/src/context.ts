import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';

import type { Database } from './db/connect';
import type { Model } from './model/model';
import type { Push } from './notices/push';
import type { Sealer } from './sealing';

export interface Clock {
  now(): Date;
}

/** What the server's functions work with. Inside a transaction, `db` is that transaction. */
export interface Context {
  readonly db: Database;
  readonly sealer: Sealer;
  readonly clock: Clock;
  /** Called only through `model/gateway.ts`, which checks consent. */
  readonly model: Model;
  /** Who gets what is sent to the model, for the consent prompt. Null if nothing leaves here. */
  readonly modelProvider: string | null;
  readonly push: Push;
  readonly log: FastifyBaseLogger;
  readonly trialDays: number;
}

/** What an entry point hands in. */
export interface Dependencies extends Context {
  readonly pool: Pool;
  readonly requestsPerMinute: number;
  /** Addresses of the reverse proxies whose word is taken for a caller's address. */
  readonly trustedProxies: string[];
}

export function inTransaction<Result>(
  context: Context,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction((db) => work({ ...context, db }));
}
