import { and, gt, inArray, isNull } from 'drizzle-orm';

import { type Context, inTransaction } from '../context';
import { type NoticeRow, notices } from '../db/tables/notices';
import { describeFailure } from '../failures';
import { toNotice } from './records';

export const DELIVERY_JOB = 'deliver-notices';

const BATCH_SIZE = 1_000;

async function trySending(context: Context, row: NoticeRow): Promise<boolean> {
  try {
    await context.push.send(row.memberId, toNotice(context, row));
    return true;
  } catch (error) {
    context.log.warn({ memberId: row.memberId, ...describeFailure(error) }, 'notice not sent');
    return false;
  }
}

/** The rows are locked until marked as sent: another process skips them, and a crash frees them. */
function deliverBatch(outer: Context, afterPosition: number): Promise<NoticeRow[]> {
  return inTransaction(outer, async (context) => {
    const now = context.clock.now();
    const isWaiting = and(isNull(notices.sentAt), gt(notices.staleAt, now));
    const rows = await context.db
      .select()
      .from(notices)
      .where(and(isWaiting, gt(notices.position, afterPosition)))
      .orderBy(notices.position)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });

    const isSent = await Promise.all(rows.map((row) => trySending(context, row)));
    const sent = rows.filter((_, index) => isSent[index]).map(({ position }) => position);
    await context.db.update(notices).set({ sentAt: now }).where(inArray(notices.position, sent));
    return rows;
  });
}

/** Sends each recorded notice that is not yet sent. One that fails waits for the next run. */
export async function deliverNotices(context: Context): Promise<void> {
  let batch: NoticeRow[] = [];
  do {
    batch = await deliverBatch(context, batch.at(-1)?.position ?? 0);
  } while (batch.length === BATCH_SIZE);
}
