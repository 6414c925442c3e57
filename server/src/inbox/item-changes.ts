import { eq, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';

import { type Caller, inboxItemAudience } from '../access';
import type { Context } from '../context';
import { type InboxItemRow, inboxItems } from '../db/tables/inbox';
import { changeHousehold } from '../household/changes';
import { publish } from '../live/publish';
import { requireOpenItem } from './read-items';

export function announceItem(context: Context, row: InboxItemRow): Promise<void> {
  const frame = { type: 'item.status', id: row.id } as const;
  return publish(context, row.householdId, inboxItemAudience(row.submittedBy), frame);
}

/** Changes the items that match, tells those who may see them, and returns them. */
export async function changeItems(
  context: Context,
  filter: SQL | undefined,
  values: PgUpdateSetSource<typeof inboxItems>,
): Promise<InboxItemRow[]> {
  const rows = await context.db.update(inboxItems).set(values).where(filter).returning();
  for (const row of rows) await announceItem(context, row);
  return rows;
}

/** Its files and cards go with it. What was approved from it stays. */
export function deleteItem(outer: Context, caller: Caller, id: string): Promise<void> {
  return changeHousehold(outer, caller.householdId, async (context) => {
    await requireOpenItem(context, caller, id);
    await context.db.delete(inboxItems).where(eq(inboxItems.id, id));
  });
}
