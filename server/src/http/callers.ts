import { eq, sql } from 'drizzle-orm';

import { type Caller, toViewer } from '../access';
import type { Context } from '../context';
import { logins, sessions } from '../db/tables/accounts';
import { households } from '../db/tables/households';
import { members } from '../db/tables/members';
import { Refusal } from '../refusal';
import { hashSecret } from '../secrets';

type CallerLookup = (sessionToken: string, unlockToken?: string) => Promise<Caller>;

/** One prepared query on each request, so that a removal or a new role takes effect at once. */
export function prepareCallerLookup({ db, clock }: Context): CallerLookup {
  const query = db
    .select({
      sessionId: sessions.id,
      unlockHash: sessions.unlockHash,
      unlockExpiresAt: sessions.unlockExpiresAt,
      loginId: logins.id,
      recoverySavedAt: logins.recoverySavedAt,
      member: { id: members.id, role: members.role, birthDate: members.birthDate },
      household: households,
    })
    .from(sessions)
    .innerJoin(logins, eq(logins.id, sessions.loginId))
    .innerJoin(members, eq(members.id, logins.memberId))
    .innerJoin(households, eq(households.id, members.householdId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('caller');

  return async (sessionToken, unlockToken = '') => {
    const [row] = await query.execute({ tokenHash: hashSecret(sessionToken) });
    if (!row) throw new Refusal('signedOut');

    const now = clock.now();
    const isUnlockFresh = row.unlockExpiresAt !== null && row.unlockExpiresAt > now;
    return {
      ...toViewer(row.member, row.household, now),
      loginId: row.loginId,
      sessionId: row.sessionId,
      hasSavedRecoveryCode: row.recoverySavedAt !== null,
      isUnlocked: isUnlockFresh && row.unlockHash?.equals(hashSecret(unlockToken)) === true,
    };
  };
}
