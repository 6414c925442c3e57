import { type Notice, signInKey } from '@pencilled/core/notices';
import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';

import type { Caller, Viewer } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { sessions } from '../db/tables/accounts';
import { type NoticeRow, notices } from '../db/tables/notices';
import { loadFamilies } from './families';
import { MINUTELY, QUARTER_HOURLY } from './planned/planners';
import { type Span, spanOf } from './planned/span';
import { type Draft, toNotice } from './records';

const DAYS_AHEAD = 14;

/** In order of time, with each key at the first time that it is due. */
async function planFor(context: Context, viewer: Viewer, span: Span): Promise<Draft[]> {
  const families = await loadFamilies(context, [viewer.household]);
  const plans = await Promise.all(
    [...QUARTER_HOURLY, ...MINUTELY].map((planner) => planner.plan(context, families, span)),
  );
  const drafts = plans
    .flat()
    .filter((draft) => draft.to.some(({ id }) => id === viewer.id))
    .sort((first, second) => first.at.getTime() - second.at.getTime());

  const byKey = new Map<string, Draft>();
  for (const draft of drafts) if (!byKey.has(draft.key)) byKey.set(draft.key, draft);
  return [...byKey.values()];
}

/**
 * What a phone shows and schedules: notices just sent to its member, and the coming ones. A planned
 * one is written afresh even once sent, so a phone that syncs late hears of nothing since settled.
 */
export async function listNotices(context: Context, caller: Caller): Promise<Notice[]> {
  const { db, clock } = context;
  const now = clock.now();
  const [session, recorded, planned] = await Promise.all([
    db.select().from(sessions).where(eq(sessions.id, caller.sessionId)).then(onlyRow),
    db.select().from(notices).where(eq(notices.memberId, caller.id)).orderBy(notices.position),
    planFor(context, caller, spanOf(now, addDays(now, DAYS_AHEAD), caller.household.timeZone)),
  ]);

  const isFresh = (row: NoticeRow): boolean =>
    row.createdAt >= session.createdAt && row.staleAt > now;
  const announced = recorded
    .filter((row) => row.isAnnouncement && isFresh(row) && row.key !== signInKey(session.id))
    .map((row) => toNotice(context, row));
  const spentKeys = new Set(recorded.filter((row) => !isFresh(row)).map(({ key }) => key));
  const stillPlanned = planned
    .filter(({ key }) => !spentKeys.has(key))
    .map(({ key, at, title, body, link }) => ({ key, at: at.toISOString(), title, body, link }));
  return [...announced, ...stillPlanned];
}
