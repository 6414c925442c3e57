import { randomUUID } from 'node:crypto';

import { CODE_ALPHABET, normaliseCode } from '@pencilled/core/codes';
import {
  CHILD_CODE_LENGTH,
  CHILD_CODE_MINUTES,
  type CodeKind,
  INVITE_DAYS,
  INVITE_LENGTH,
  type NewCode,
} from '@pencilled/core/invites';
import { addMinutes, subDays } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import { and, eq, inArray, isNull, lt, type SQL } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { type CodeRow, codes } from '../db/tables/codes';
import { Refusal } from '../refusal';
import { randomCode } from '../secrets';

const KINDS: Record<CodeKind, { alphabet: string; length: number; minutes: number }> = {
  invite: { alphabet: CODE_ALPHABET, length: INVITE_LENGTH, minutes: INVITE_DAYS * minutesInDay },
  childCode: { alphabet: '0123456789', length: CHILD_CODE_LENGTH, minutes: CHILD_CODE_MINUTES },
};

/** For this long after it expires, a code is called used or expired rather than wrong. */
const DAYS_REMEMBERED = 30;

export async function issueCode(
  context: Context,
  parent: Viewer,
  purpose: Pick<CodeRow, 'kind' | 'role' | 'memberId'>,
): Promise<NewCode> {
  const { alphabet, length, minutes } = KINDS[purpose.kind];
  const code = randomCode(alphabet, length);
  const now = context.clock.now();
  const [row] = await context.db
    .insert(codes)
    .values({
      ...purpose,
      id: randomUUID(),
      householdId: parent.householdId,
      hash: context.sealer.hash(code),
      createdBy: parent.id,
      createdAt: now,
      expiresAt: addMinutes(now, minutes),
    })
    .onConflictDoNothing({ target: codes.hash })
    .returning();
  // Codes are short, so now and then one is taken already.
  if (!row) return issueCode(context, parent, purpose);
  return { id: row.id, code, expiresAt: row.expiresAt.toISOString() };
}

/** The code that was typed, if its time has not run out. It may have been used. */
export async function findCode(
  { db, sealer, clock }: Context,
  kind: CodeKind,
  typed: string,
): Promise<CodeRow> {
  const hashes = sealer.possibleHashes(normaliseCode(typed));
  const [row] = await db
    .select()
    .from(codes)
    .where(and(eq(codes.kind, kind), inArray(codes.hash, hashes)));
  if (!row) throw new Refusal('wrongCode');
  if (row.expiresAt <= clock.now()) throw new Refusal(row.usedAt ? 'usedCode' : 'expiredCode');
  return row;
}

export async function spendCode(
  { db, clock }: Context,
  code: CodeRow,
  memberId: string,
): Promise<void> {
  const { rowCount } = await db
    .update(codes)
    .set({ usedAt: clock.now(), memberId })
    .where(and(eq(codes.id, code.id), isNull(codes.usedAt)));
  if (rowCount === 0) throw new Refusal('usedCode');
}

export async function revokeUnusedCodes(
  { db }: Context,
  householdId: string,
  which: SQL,
): Promise<void> {
  await db
    .delete(codes)
    .where(and(eq(codes.householdId, householdId), isNull(codes.usedAt), which));
}

export async function forgetOldCodes({ db, clock }: Context): Promise<void> {
  await db.delete(codes).where(lt(codes.expiresAt, subDays(clock.now(), DAYS_REMEMBERED)));
}
