import type { InboxItem } from '@pencilled/core/inbox';
import { subMinutes } from 'date-fns';
import { and, eq, inArray, isNull, lt, notInArray, or, type SQL, sql } from 'drizzle-orm';

import { type Viewer, visibleInboxItems } from '../access';
import { type Context, inTransaction } from '../context';
import { type InboxItemRow, inboxItems } from '../db/tables/inbox';
import { enqueue } from '../jobs/queue';
import { listAssistantUserIds, requireAssistant } from '../model/gateway';
import { changeItems } from './item-changes';
import { loadItem } from './read-items';

export const READ_ITEM_JOB = 'read-item';

/** Longer than the two model calls that a live reading can spend between signs of progress. */
const STRANDED_AFTER_MINUTES = 5;

export const isBeingRead = eq(inboxItems.status, 'processing');

/** Begins a new attempt, so that whatever an earlier one still brings back is discarded. */
async function queueAttempt(
  context: Context,
  filter: SQL | undefined,
  values: Partial<InboxItemRow>,
): Promise<void> {
  const rows = await changeItems(context, filter, {
    ...values,
    attempt: sql`${inboxItems.attempt} + 1`,
    progressAt: context.clock.now(),
  });
  for (const { id, attempt } of rows) await enqueue(context, READ_ITEM_JOB, { id, attempt });
}

/** Does nothing to an item that is being read or has been, so asking twice makes no second card. */
export function startReading(context: Context, reader: Viewer, id: string): Promise<void> {
  const isUnread = inArray(inboxItems.status, ['new', 'failed']);
  return queueAttempt(context, and(visibleInboxItems(reader), eq(inboxItems.id, id), isUnread), {
    status: 'processing',
    readerId: reader.id,
    readingSince: context.clock.now(),
    error: null,
    earlierCopyId: null,
    wasStranded: false,
  });
}

/** "Read with assistant", "Retry" and "Read anyway". */
export async function requestReading(
  outer: Context,
  reader: Viewer,
  id: string,
): Promise<InboxItem> {
  await requireAssistant(outer, reader.id);
  await inTransaction(outer, (context) => startReading(context, reader, id));
  return loadItem(outer, reader, id);
}

/** Returns to `new` the items being read for members who may no longer use the assistant. */
export async function cancelReading(context: Context, householdId: string): Promise<void> {
  const allowedIds = await listAssistantUserIds(context, householdId);
  const lacksReader = or(isNull(inboxItems.readerId), notInArray(inboxItems.readerId, allowedIds));
  const filter = and(eq(inboxItems.householdId, householdId), isBeingRead, lacksReader);
  await changeItems(context, filter, { status: 'new' });
}

/** A reading that a crash cut short is begun again once. A second time, its item may be the cause. */
export function sweepStrandedItems(outer: Context): Promise<void> {
  const longAgo = subMinutes(outer.clock.now(), STRANDED_AFTER_MINUTES);
  const isStranded = and(isBeingRead, lt(inboxItems.progressAt, longAgo));
  return inTransaction(outer, async (context) => {
    await changeItems(context, and(isStranded, eq(inboxItems.wasStranded, true)), {
      status: 'failed',
      error: 'readingInterrupted',
    });
    await queueAttempt(context, isStranded, { wasStranded: true });
  });
}
