import { sql } from 'drizzle-orm';

import type { Context } from '../context';

export interface Job {
  readonly name: string;
  /** A cron pattern in UTC, for a job that runs by the clock. */
  readonly schedule?: string;
  run(context: Context, payload: unknown): Promise<void>;
}

/** Payloads are stored in the clear, so they hold ids and counts only. */
type Payload = Record<string, string | number>;

const MAX_ATTEMPTS = 3;

/** Inside a transaction, the job exists only if that commits. */
export async function enqueue({ db }: Context, name: string, payload: Payload): Promise<void> {
  await db.execute(
    sql`select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, max_attempts := ${MAX_ATTEMPTS})`,
  );
}
