import { normalizeIP } from '@fastify/rate-limit';
import { addMinutes, differenceInMinutes } from 'date-fns';
import { and, eq, gt, lte, sql } from 'drizzle-orm';

import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { failedTries } from '../db/tables/codes';
import { Refusal } from '../refusal';

interface Allowance {
  readonly tries: number;
  readonly minutes: number;
}

const FOR_ONE_ADDRESS: Allowance = { tries: 10, minutes: 15 };
const FOR_EVERYONE: Allowance = { tries: 40, minutes: 1 };

async function countTry(
  { db, clock }: Context,
  key: Buffer,
  minutes: number,
): Promise<typeof failedTries.$inferSelect> {
  const now = clock.now();
  await db
    .delete(failedTries)
    .where(and(eq(failedTries.key, key), lte(failedTries.forgottenAt, now)));
  const rows = await db
    .insert(failedTries)
    .values({ key, count: 1, forgottenAt: addMinutes(now, minutes) })
    .onConflictDoUpdate({ target: failedTries.key, set: { count: sql`${failedTries.count} + 1` } })
    .returning();
  return onlyRow(rows);
}

async function takeBackTry({ db }: Context, key: Buffer): Promise<void> {
  await db
    .update(failedTries)
    .set({ count: sql`${failedTries.count} - 1` })
    .where(and(eq(failedTries.key, key), gt(failedTries.count, 0)));
}

/**
 * A try is counted before it is made, and taken back unless the code was wrong. Counted after,
 * any number of tries sent at once would all get through.
 */
async function withinAllowance<Result>(
  context: Context,
  name: string,
  allowance: Allowance,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const key = context.sealer.hash(name);
  const { count, forgottenAt } = await countTry(context, key, allowance.minutes);
  let wasWrong = false;
  try {
    if (count <= allowance.tries) return await attempt();
    const minutes = differenceInMinutes(forgottenAt, context.clock.now(), {
      roundingMethod: 'ceil',
    });
    throw new Refusal('tooManyTries', { minutes });
  } catch (error) {
    wasWrong = error instanceof Refusal && error.code === 'wrongCode';
    throw error;
  } finally {
    if (!wasWrong) await takeBackTry(context, key);
  }
}

/** A short code could be guessed from many addresses, so all of them share an allowance too. */
export function tryShortCode<Result>(
  context: Context,
  address: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const name = `short codes from ${normalizeIP(address)}`;
  return withinAllowance(context, name, FOR_ONE_ADDRESS, () =>
    withinAllowance(context, 'short codes', FOR_EVERYONE, attempt),
  );
}

export function tryRecoveryCode<Result>(
  context: Context,
  address: string,
  attempt: () => Promise<Result>,
): Promise<Result> {
  const name = `recovery codes from ${normalizeIP(address)}`;
  return withinAllowance(context, name, FOR_ONE_ADDRESS, attempt);
}

export async function forgetOldTries({ db, clock }: Context): Promise<void> {
  await db.delete(failedTries).where(lte(failedTries.forgottenAt, clock.now()));
}
