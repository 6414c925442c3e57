import { daySchema } from '@pencilled/core/fields';
import { mentionSchema } from '@pencilled/core/remarks';
import { z } from 'zod';

import type { Context } from '../context';
import type { InboxItemRow } from '../db/tables/inbox';

const sealedItemSchema = z.object({
  text: z.string(),
  writtenOn: daySchema.nullable(),
  mentions: z.array(mentionSchema),
});
type ItemText = z.infer<typeof sealedItemSchema>;

const titleSchema = z.string();

/** Seals what is known of an item's words, and leaves the rest empty. */
export function sealItem(
  { sealer }: Context,
  { title = '', ...known }: Partial<ItemText> & { readonly title?: string },
): Pick<InboxItemRow, 'sealed' | 'sealedTitle'> {
  return {
    sealed: sealer.seal(sealedItemSchema, { text: '', writtenOn: null, mentions: [], ...known }),
    sealedTitle: sealer.seal(titleSchema, title),
  };
}

export function openItemText({ sealer }: Context, row: InboxItemRow): ItemText {
  return sealer.open(sealedItemSchema, row.sealed);
}

export function openItemTitle({ sealer }: Context, row: Pick<InboxItemRow, 'sealedTitle'>): string {
  return sealer.open(titleSchema, row.sealedTitle);
}
