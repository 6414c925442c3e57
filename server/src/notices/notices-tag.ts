import { millisecondsInMinute } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';

import { type Caller, visiblePrivateReminders } from '../access';
import type { Context } from '../context';
import { notices } from '../db/tables/notices';
import { reminders } from '../db/tables/reminders';

const LIFETIME_MS = 15 * millisecondsInMinute;

/**
 * Changes whenever the caller's notices would, and costs one query. The household's revision
 * covers all but what was sent to the member, and their private reminders.
 */
export async function noticesTag({ db, clock }: Context, caller: Caller): Promise<string> {
  const { rows } = await db.execute<{ digest: string | null }>(sql`
    select md5(string_agg(part, '' order by part)) as digest from (
      select key as part from ${notices} where ${eq(notices.memberId, caller.id)}
      union all
      select concat(id, date, time) from ${reminders}
      where not done and ${visiblePrivateReminders(caller, caller.id)}
    ) as parts`);
  const period = Math.floor(clock.now().getTime() / LIFETIME_MS);
  return `"${[caller.sessionId, caller.household.revision, period, rows[0]?.digest].join('.')}"`;
}
