import { sql } from 'drizzle-orm';

import type { Context } from '../context';
import { KEY_ID_END } from '../sealing';
import { SetupError } from '../settings';
import { members } from './tables/members';

/**
 * With the wrong keys a server would fail every read, and seal new rows that the right keys cannot
 * open. Members stand for all the data, since reading every table would slow each start.
 */
export async function requireStoredKeys({
  db,
  sealer,
}: Pick<Context, 'db' | 'sealer'>): Promise<void> {
  const keyId = sql<Buffer>`substr(${members.sealed}, 1, ${KEY_ID_END})`;
  const stored = await db.selectDistinct({ keyId }).from(members);
  if (stored.every((row) => sealer.hasKey(row.keyId))) return;
  throw new SetupError('SEALING_KEYS is wrong: it lacks a key that sealed data in this database');
}
