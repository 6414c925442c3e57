import type { ItemDetail } from '@pencilled/core/inbox';

/** Why an item has no cards to show to this member. */
export type CardlessState =
  | 'unread'
  | 'alreadySent'
  | 'withParents'
  | 'reading'
  | 'failed'
  | 'handled'
  | 'filed'
  | 'link'
  | 'noDates';

const ONLY_A_LINK = /^https?:\/\/\S+$/i;

export function cardlessStateOf(item: ItemDetail, mayDecide: boolean): CardlessState {
  const { status, content } = item;
  if (status === 'processing') return 'reading';
  if (status === 'failed') return 'failed';
  if (item.isAlreadySent) return 'alreadySent';
  if (status !== 'done') return mayDecide ? 'unread' : 'withParents';
  if (item.subject === 'identityDocument') return 'filed';
  if (!content || (item.subject === 'booking' && !mayDecide)) return 'handled';
  return ONLY_A_LINK.test(content.text) ? 'link' : 'noDates';
}
