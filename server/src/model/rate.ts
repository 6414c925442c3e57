import {
  MODEL_CALLS_PER_HOUSEHOLD_PER_HOUR,
  MODEL_CALLS_PER_MEMBER_PER_HOUR,
} from '@pencilled/core/limits';
import { millisecondsInHour } from 'date-fns/constants';
import { sql } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { modelCalls } from '../db/tables/model-calls';
import { Refusal } from '../refusal';

type Counter = Pick<typeof modelCalls.$inferSelect, 'id' | 'householdId' | 'memberId'>;

async function spend({ db, clock }: Context, counter: Counter, limit: number): Promise<void> {
  const now = clock.now().getTime();
  const hour = new Date(now - (now % millisecondsInHour));
  const count = sql`case when ${modelCalls.createdAt} = ${hour} then ${modelCalls.count} + 1 else 1 end`;
  const rows = await db
    .insert(modelCalls)
    .values({ ...counter, createdAt: hour, count: 1 })
    .onConflictDoUpdate({ target: modelCalls.id, set: { createdAt: hour, count } })
    .returning({ count: modelCalls.count });
  if (onlyRow(rows).count > limit) throw new Refusal('assistantRateReached');
}

/**
 * Counts one call, and refuses it past this hour's rate. A private chat has a count of its own:
 * if it used up a shared one, the family could tell that someone had been chatting.
 */
export async function countModelCall(
  context: Context,
  { id: memberId, householdId }: Viewer,
  privateLoginId: string | null,
): Promise<void> {
  const own = { id: privateLoginId ?? memberId, householdId, memberId };
  await spend(context, own, MODEL_CALLS_PER_MEMBER_PER_HOUR);
  if (privateLoginId) return;

  const shared = { id: householdId, householdId, memberId: null };
  await spend(context, shared, MODEL_CALLS_PER_HOUSEHOLD_PER_HOUR);
}
