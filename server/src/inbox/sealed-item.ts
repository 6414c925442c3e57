import { itemTextSchema } from '@pencilled/core/inbox';
import { z } from 'zod';

import type { Context } from '../context';
import type { InboxItemRow } from '../db/tables/inbox';

type ItemText = z.infer<typeof itemTextSchema>;

const NO_TEXT: ItemText = { text: '', writtenOn: null, mentions: [], unreadPages: [] };
const titleSchema = z.string();

/** Seals what is known of an item's words, and leaves the rest empty. */
export function sealItem(
  { sealer }: Context,
  { title = '', ...known }: Partial<ItemText> & { readonly title?: string },
): Pick<InboxItemRow, 'sealed' | 'sealedTitle'> {
  return {
    sealed: sealer.seal(itemTextSchema, { ...NO_TEXT, ...known }),
    sealedTitle: sealer.seal(titleSchema, title),
  };
}

export function openItemText({ sealer }: Context, row: InboxItemRow): ItemText {
  return sealer.open(itemTextSchema, row.sealed);
}

export function openItemTitle({ sealer }: Context, row: Pick<InboxItemRow, 'sealedTitle'>): string {
  return sealer.open(titleSchema, row.sealedTitle);
}
