import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { inboxItems } from '../db/tables/inbox';
import { moveFiles } from '../files/stored-files';
import { changeItems } from './item-changes';
import { sealItem } from './sealed-item';

/** Gives an item's files to the document that was approved from it, and erases the item's text. */
export async function handOverToDocument(
  context: Context,
  inboxItemId: string,
  documentId: string,
): Promise<void> {
  await moveFiles(context, { inboxItemId }, { documentId });
  await changeItems(context, eq(inboxItems.id, inboxItemId), sealItem(context, {}));
}
