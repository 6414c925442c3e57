import { type Unlock, UNLOCK_TOKEN_MINUTES } from '@pencilled/core/unlock';
import { addMinutes } from 'date-fns';
import { and, eq } from 'drizzle-orm';

import type { Caller } from '../access';
import type { Clock, Context } from '../context';
import { sessions } from '../db/tables/accounts';
import { Refusal } from '../refusal';
import { hashSecret, randomToken } from '../secrets';

function nextExpiry(clock: Clock): Date {
  return addMinutes(clock.now(), UNLOCK_TOKEN_MINUTES);
}

/** Trades the device's vault key for a short-lived token. */
export async function unlock(
  { db, clock }: Context,
  caller: Caller,
  vaultKey: string,
): Promise<Unlock> {
  const unlockToken = randomToken();
  const { rowCount } = await db
    .update(sessions)
    .set({ unlockHash: hashSecret(unlockToken), unlockExpiresAt: nextExpiry(clock) })
    .where(and(eq(sessions.id, caller.sessionId), eq(sessions.vaultKeyHash, hashSecret(vaultKey))));
  if (rowCount === 0) throw new Refusal('needsUnlock');
  return { unlockToken };
}

export async function renewUnlock({ db, clock }: Context, caller: Caller): Promise<void> {
  await db
    .update(sessions)
    .set({ unlockExpiresAt: nextExpiry(clock) })
    .where(eq(sessions.id, caller.sessionId));
}
