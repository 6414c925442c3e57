import { randomUUID } from 'node:crypto';

import { type Credentials, type Device, deviceSchema } from '@pencilled/core/accounts';
import { and, eq } from 'drizzle-orm';

import type { Caller } from '../access';
import { type Context, inTransaction } from '../context';
import { sessions } from '../db/tables/accounts';
import { closeSockets } from '../live/publish';
import { announceSignIn } from '../notices/announcements';
import { hashSecret, randomToken } from '../secrets';

const sealedSessionSchema = deviceSchema.pick({ deviceName: true });

export interface Login {
  readonly id: string;
  readonly householdId: string;
  readonly memberId: string;
}

export async function startSession(
  context: Context,
  login: Login,
  deviceName: string,
): Promise<Credentials> {
  const { db, sealer, clock } = context;
  const credentials = {
    token: randomToken(),
    vaultKey: randomToken(),
    memberId: login.memberId,
    loginId: login.id,
    deviceId: randomUUID(),
  };
  await db.insert(sessions).values({
    id: credentials.deviceId,
    householdId: login.householdId,
    loginId: login.id,
    sealed: sealer.seal(sealedSessionSchema, { deviceName }),
    tokenHash: hashSecret(credentials.token),
    vaultKeyHash: hashSecret(credentials.vaultKey),
    createdAt: clock.now(),
  });
  await announceSignIn(context, login.memberId, credentials.deviceId);
  return credentials;
}

/** The list belongs to the login, so a parent who uses a child's code sees only that phone. */
export async function listDevices({ db, sealer }: Context, caller: Caller): Promise<Device[]> {
  const rows = await db
    .select()
    .from(sessions)
    .where(eq(sessions.loginId, caller.loginId))
    .orderBy(sessions.createdAt, sessions.id);
  return rows.map(({ id, sealed, createdAt }) => ({
    ...sealer.open(sealedSessionSchema, sealed),
    id,
    isThisOne: id === caller.sessionId,
    createdAt: createdAt.toISOString(),
  }));
}

export function signOutDevice(outer: Context, caller: Caller, deviceId: string): Promise<void> {
  const { householdId, loginId } = caller;
  return inTransaction(outer, async (context) => {
    await context.db
      .delete(sessions)
      .where(and(eq(sessions.loginId, loginId), eq(sessions.id, deviceId)));
    await closeSockets(context, householdId, [{ loginId }]);
  });
}
