import { and, eq } from 'drizzle-orm';

import type { Context } from '../context';
import { type HouseholdRow, households } from '../db/tables/households';
import { describeFailure } from '../failures';
import { deliverNotices } from './delivery';
import { loadFamilies } from './families';
import type { Planner } from './planned/planner';
import { type Span, spanOf } from './planned/span';
import { recordNotices } from './records';

const BATCH_SIZE = 250;

/** A batch that fails is tried again one household at a time, so that only the faulty one waits. */
async function recordBatch(
  context: Context,
  planner: Planner,
  span: Span,
  batch: readonly HouseholdRow[],
): Promise<void> {
  try {
    const families = await loadFamilies(context, batch);
    await recordNotices(context, await planner.plan(context, families, span));
  } catch (error) {
    if (batch.length > 1) {
      for (const household of batch) await recordBatch(context, planner, span, [household]);
    } else {
      const householdId = batch[0]?.id;
      context.log.error({ householdId, ...describeFailure(error) }, 'notices not planned');
    }
  }
}

async function recordDue(context: Context, planner: Planner, span: Span): Promise<void> {
  const candidates = planner.candidates(span);
  if (!candidates) return;

  const due = await context.db
    .select()
    .from(households)
    .where(and(eq(households.timeZone, span.timeZone), candidates))
    .orderBy(households.id);

  async function workThrough(): Promise<void> {
    while (due.length > 0) await recordBatch(context, planner, span, due.splice(0, BATCH_SIZE));
  }
  // Two at a time, so that one batch is written while the other waits for the database.
  await Promise.all([workThrough(), workThrough()]);
}

/** Any number of processes may run this at once, and a run that dies is made good by the next. */
export async function sendDueNotices(
  context: Context,
  planners: readonly Planner[],
): Promise<void> {
  const now = context.clock.now();
  const zones = await context.db.selectDistinct({ name: households.timeZone }).from(households);
  for (const zone of zones) {
    for (const planner of planners) await recordDue(context, planner, spanOf(now, now, zone.name));
  }
  await deliverNotices(context);
}
