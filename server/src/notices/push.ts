import { setImmediate } from 'node:timers/promises';

import type { Notice } from '@pencilled/core/notices';
import { inArray, sql } from 'drizzle-orm';

import type { Caller } from '../access';
import type { Context } from '../context';
import type { Database } from '../db/connect';
import { pushDevices } from '../db/tables/notices';
import { type Broadcast, CHANNEL } from '../live/publish';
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

  const broadcasts = households.map(({ id, listeners }): Broadcast => ({
    householdId: id,
    audience: listeners.map((memberId) => ({ memberId })),
    frame: { type: 'household.changed', id },
  }));
  await db.execute(
    sql`select pg_notify(${CHANNEL}, value) from json_array_elements_text(${JSON.stringify(broadcasts)})`,
  );
}

/**
 * Nudges the member's phones to sync, which fetches the notice and shows it. Sends that are made
 * together share two queries, however many they are.
 */
export function createSocketPush(db: Database): Push {
  const waiting: string[] = [];
  let nextNudge: Promise<void> | undefined;

  async function nudgeWaiting(): Promise<void> {
    await setImmediate();
    nextNudge = undefined;
    await nudge(db, waiting.splice(0));
  }

  return {
    send(memberId) {
      waiting.push(memberId);
      nextNudge ??= nudgeWaiting();
      return nextNudge;
    },
  };
}
