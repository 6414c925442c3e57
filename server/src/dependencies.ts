import { REQUESTS_PER_ADDRESS_PER_MINUTE } from '@pencilled/core/limits';
import { pino } from 'pino';

import type { Dependencies } from './context';
import { connect } from './db/connect';
import { migrateDatabase } from './db/migrate';
import { requireStoredKeys } from './db/stored-keys';
import { describeFailure } from './failures';
import type { ModelChoice } from './model-choice';
import { createSocketPush } from './notices/push';
import { createSealer } from './sealing';
import { type ServerSettings, SetupError } from './settings';

/** Builds the real parts around a model, on a database that is brought up to date first. */
export async function openDependencies(
  settings: ServerSettings,
  modelChoice: ModelChoice,
): Promise<Dependencies> {
  const log = pino({ level: settings.LOG_LEVEL });
  const { pool, db } = connect(settings.DATABASE_URL, log);
  await pool.query('select 1').catch((error: unknown) => {
    const cause = describeFailure(error).code ?? 'no answer';
    throw new SetupError(`DATABASE_URL is wrong: PostgreSQL cannot be used there (${cause})`);
  });
  await migrateDatabase({ pool, log });
  const sealer = createSealer(settings.SEALING_KEYS);
  await requireStoredKeys({ db, sealer });

  return {
    pool,
    db,
    log,
    sealer,
    ...modelChoice,
    clock: { now: () => new Date() },
    push: createSocketPush(db),
    trialDays: settings.TRIAL_DAYS,
    requestsPerMinute: REQUESTS_PER_ADDRESS_PER_MINUTE,
    trustedProxies: settings.TRUSTED_PROXIES,
  };
}
