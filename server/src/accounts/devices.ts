import { randomUUID } from 'node:crypto';

import { type Credentials, type Device, deviceSchema } from '@pencilled/core/accounts';
import { and, eq, inArray } from 'drizzle-orm';

import type { Caller, Viewer } from '../access';
import { type Context, inTransaction } from '../context';
import { logins, sessions } from '../db/tables/accounts';
import { findChild } from '../family/members';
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

/** For a child's lost phone. The logins stay, so a recovery code brings the private chat back. */
export function signOutChild(outer: Context, parent: Viewer, childId: string): Promise<void> {
  return inTransaction(outer, async (context) => {
    const { db } = context;
    const child = await findChild(context, parent.householdId, childId);
    const theirLogins = db
      .select({ id: logins.id })
      .from(logins)
      .where(eq(logins.memberId, child.id));
    await db.delete(sessions).where(inArray(sessions.loginId, theirLogins));
    await closeSockets(context, parent.householdId, [{ memberId: child.id }]);
  });
}
