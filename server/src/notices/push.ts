import { setImmediate } from 'node:timers/promises';

import type { Notice } from '@pencilled/core/notices';
import { inArray, sql } from 'drizzle-orm';

import type { Caller } from '../access';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { pushDevices } from '../db/tables/notices';
import { publish } from '../live/publish';
import { Refusal } from '../refusal';

export type PushPayload = Notice;

export interface Push {
  send(memberId: string, payload: PushPayload): Promise<void>;
}

export async function registerDevice(
  { db }: Context,
  caller: Caller,
  token: string,
): Promise<void> {
  if (token !== caller.sessionId) throw new Refusal('invalidInput');
  await db
    .insert(pushDevices)
    .values({ token, householdId: caller.householdId, memberId: caller.id })
    .onConflictDoNothing();
}

async function nudge(db: Database, memberIds: string[]): Promise<void> {
  const households = await db
    .select({
      id: pushDevices.householdId,
      listeners: sql<string[]>`array_agg(distinct ${pushDevices.memberId})`,
    })
    .from(pushDevices)
    .where(inArray(pushDevices.memberId, memberIds))
    .groupBy(pushDevices.householdId);

  for (const { id, listeners } of households) {
    const audience = listeners.map((memberId) => ({ memberId }));
    await publish({ db }, id, audience, { type: 'household.changed', id });
  }
}

/**
 * Nudges the member's phones to sync, which fetches the notice and shows it. Sends that are made
 * together share one transaction, and one frame for each household.
 */
export function createSocketPush(pool: Database): Push {
  const waiting: string[] = [];
  let nextNudge: Promise<void> | undefined;

  async function nudgeWaiting(): Promise<void> {
    await setImmediate();
    nextNudge = undefined;
    const memberIds = waiting.splice(0);
    await pool.transaction((db) => nudge(db, memberIds));
  }

  return {
    send(memberId) {
      waiting.push(memberId);
      nextNudge ??= nudgeWaiting();
      return nextNudge;
    },
  };
}
