import { randomUUID } from 'node:crypto';

import {
  type CodeSignIn,
  codeSignInSchema,
  type Credentials,
  type NewLogin,
} from '@pencilled/core/accounts';
import { CODE_ALPHABET, normaliseCode } from '@pencilled/core/codes';
import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { logins, sessions } from '../db/tables/accounts';
import { Refusal } from '../refusal';
import { hashSecret, randomCode, randomToken } from '../secrets';

const RECOVERY_GROUPS = 5;
const RECOVERY_GROUP_LENGTH = 4;

const sealedSessionSchema = codeSignInSchema.pick({ deviceName: true });

interface Login {
  readonly id: string;
  readonly householdId: string;
  readonly memberId: string;
}

function randomRecoveryCode(): string {
  const groups = Array.from({ length: RECOVERY_GROUPS }, () =>
    randomCode(CODE_ALPHABET, RECOVERY_GROUP_LENGTH),
  );
  return groups.join('-');
}

function hashRecoveryCode(code: string): Buffer {
  return hashSecret(normaliseCode(code));
}

async function startSession(
  { db, sealer, clock }: Context,
  login: Login,
  deviceName: string,
): Promise<Credentials> {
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
  return credentials;
}

export async function startLogin(
  context: Context,
  member: Omit<Login, 'id'>,
  deviceName: string,
): Promise<NewLogin> {
  const login = { ...member, id: randomUUID() };
  const recoveryCode = randomRecoveryCode();
  await context.db.insert(logins).values({
    ...login,
    recoveryHash: hashRecoveryCode(recoveryCode),
    createdAt: context.clock.now(),
  });
  return { recoveryCode, credentials: await startSession(context, login, deviceName) };
}

export async function signInByRecoveryCode(
  context: Context,
  { code, deviceName }: CodeSignIn,
): Promise<Credentials> {
  const [login] = await context.db
    .select()
    .from(logins)
    .where(eq(logins.recoveryHash, hashRecoveryCode(code)));
  if (!login) throw new Refusal('wrongCode');
  return startSession(context, login, deviceName);
}
