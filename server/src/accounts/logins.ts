import { randomUUID } from 'node:crypto';

import type { CodeSignIn, Credentials, NewLogin, NewRecoveryCode } from '@pencilled/core/accounts';
import { CODE_ALPHABET, normaliseCode } from '@pencilled/core/codes';
import { and, eq } from 'drizzle-orm';

import type { Caller } from '../access';
import type { Context } from '../context';
import { logins } from '../db/tables/accounts';
import { Refusal } from '../refusal';
import { hashSecret, randomCode } from '../secrets';
import { type Login, startSession } from './devices';
import { tryRecoveryCode } from './failed-tries';

const RECOVERY_GROUPS = 5;
const RECOVERY_GROUP_LENGTH = 4;

function randomRecoveryCode(): string {
  const groups = Array.from({ length: RECOVERY_GROUPS }, () =>
    randomCode(CODE_ALPHABET, RECOVERY_GROUP_LENGTH),
  );
  return groups.join('-');
}

function hashRecoveryCode(code: string): Buffer {
  return hashSecret(normaliseCode(code));
}

export async function startLogin(
  context: Context,
  origin: Omit<Login, 'id'> & Pick<typeof logins.$inferInsert, 'admittedBy' | 'claimHash'>,
  deviceName: string,
): Promise<NewLogin> {
  const login = { ...origin, id: randomUUID() };
  const recoveryCode = randomRecoveryCode();
  await context.db.insert(logins).values({
    ...login,
    recoveryHash: hashRecoveryCode(recoveryCode),
    createdAt: context.clock.now(),
  });
  return { recoveryCode, credentials: await startSession(context, login, deviceName) };
}

async function findLogin({ db }: Context, code: string): Promise<Login> {
  const [login] = await db
    .select()
    .from(logins)
    .where(eq(logins.recoveryHash, hashRecoveryCode(code)));
  if (!login) throw new Refusal('wrongCode');
  return login;
}

/** Whoever can type the code has saved it. */
export async function signInByRecoveryCode(
  context: Context,
  address: string,
  { code, deviceName }: CodeSignIn,
): Promise<Credentials> {
  const login = await tryRecoveryCode(context, address, () => findLogin(context, code));
  await markRecoveryCodeSaved(context, { loginId: login.id }, { recoveryCode: code });
  return startSession(context, login, deviceName);
}

/** The earlier code stops working. Devices that are signed in stay so. */
export async function renewRecoveryCode({ db }: Context, caller: Caller): Promise<NewRecoveryCode> {
  const recoveryCode = randomRecoveryCode();
  await db
    .update(logins)
    .set({ recoveryHash: hashRecoveryCode(recoveryCode), recoverySavedAt: null })
    .where(eq(logins.id, caller.loginId));
  return { recoveryCode };
}

/** Refuses a code that another device has replaced meanwhile, which it would be no use to save. */
export async function markRecoveryCodeSaved(
  { db, clock }: Context,
  caller: Pick<Caller, 'loginId'>,
  { recoveryCode }: NewRecoveryCode,
): Promise<void> {
  const { rowCount } = await db
    .update(logins)
    .set({ recoverySavedAt: clock.now() })
    .where(
      and(eq(logins.id, caller.loginId), eq(logins.recoveryHash, hashRecoveryCode(recoveryCode))),
    );
  if (rowCount === 0) throw new Refusal('wrongCode');
}
