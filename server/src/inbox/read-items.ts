import type { InboxItem, InboxPage, ItemContent, ItemDetail } from '@pencilled/core/inbox';
import { and, desc, eq, getTableColumns, lt, type SQL } from 'drizzle-orm';

import {
  type Caller,
  mayOpenInboxItem,
  requireUnlock,
  type Viewer,
  visibleInboxItems,
  visibleProposals,
} from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { type InboxItemRow, inboxItems } from '../db/tables/inbox';
import { proposals } from '../db/tables/proposals';
import { countPages, type FileOwner } from '../files/stored-files';
import { listProposals } from '../proposals/read-proposals';
import { Refusal } from '../refusal';
import { openItemText, openItemTitle } from './sealed-item';

type Summary = Omit<InboxItemRow, 'sealed'> & { readonly pendingCards: number };

const PAGE_SIZE = 30;

const { sealed, ...SUMMARY_COLUMNS } = getTableColumns(inboxItems);

async function listSummaries(
  { db }: Context,
  viewer: Viewer,
  filter: SQL | undefined,
): Promise<Summary[]> {
  const isPending = and(eq(proposals.sourceItemId, inboxItems.id), eq(proposals.status, 'pending'));
  return db
    .select({ ...SUMMARY_COLUMNS, pendingCards: db.$count(proposals, isPending) })
    .from(inboxItems)
    .where(and(visibleInboxItems(viewer), filter))
    .orderBy(desc(inboxItems.position))
    .limit(PAGE_SIZE);
}

function statusOf({ status, pendingCards }: Summary): InboxItem['status'] {
  if (status !== 'read') return status;
  return pendingCards > 0 ? 'proposed' : 'done';
}

function toItem(context: Context, viewer: Viewer, row: Summary): InboxItem {
  const mayOpen = mayOpenInboxItem(viewer, row);
  // To a driver, a note that only a parent can listen to has not failed: it waits for one.
  const awaitsListener = !mayOpen && row.error === 'cannotHear';
  return {
    id: row.id,
    kind: row.kind,
    subject: mayOpen ? row.subject : 'letter',
    title: mayOpen && row.subject !== 'identityDocument' ? openItemTitle(context, row) : '',
    status: awaitsListener ? 'new' : statusOf(row),
    error: awaitsListener ? null : row.error,
    isAlreadySent: row.earlierCopyId !== null,
    pendingCards: mayOpen ? row.pendingCards : 0,
    mayOpen,
    submittedBy: row.submittedBy,
    readingSince: row.readingSince?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Newest first. */
export async function listItems(
  context: Context,
  viewer: Viewer,
  before?: number,
): Promise<InboxPage> {
  const isOlder = before === undefined ? undefined : lt(inboxItems.position, before);
  const rows = await listSummaries(context, viewer, isOlder);
  return {
    items: rows.map((row) => toItem(context, viewer, row)),
    next: rows[PAGE_SIZE - 1]?.position ?? null,
  };
}

async function findItems(context: Context, viewer: Viewer, id: string): Promise<InboxItem[]> {
  const rows = await listSummaries(context, viewer, eq(inboxItems.id, id));
  return rows.map((row) => toItem(context, viewer, row));
}

export async function loadItem(context: Context, viewer: Viewer, id: string): Promise<InboxItem> {
  return onlyRow(await findItems(context, viewer, id));
}

async function loadContent(
  context: Context,
  caller: Caller,
  id: string,
): Promise<ItemContent | null> {
  // The row that holds the text also says who may read it, so the two cannot be out of step.
  const row = onlyRow(await context.db.select().from(inboxItems).where(eq(inboxItems.id, id)));
  const isLocked = row.subject === 'identityDocument' && !caller.isUnlocked;
  if (isLocked || !mayOpenInboxItem(caller, row)) return null;

  const isItsCard = and(visibleProposals(caller), eq(proposals.sourceItemId, id));
  return {
    ...openItemText(context, row),
    pageCount: await countPages(context, { inboxItemId: id }),
    proposals: await listProposals(context, isItsCard),
  };
}

export async function loadItemDetail(
  context: Context,
  caller: Caller,
  id: string,
): Promise<ItemDetail> {
  const row = onlyRow(await listSummaries(context, caller, eq(inboxItems.id, id)));
  const [earlier = null] = row.earlierCopyId
    ? await findItems(context, caller, row.earlierCopyId)
    : [];
  const content = await loadContent(context, caller, id);
  return { ...toItem(context, caller, row), earlier, content };
}

/** Refuses unless the caller may open the item now, and gives the way to its files. */
export async function requireOpenItem(
  context: Context,
  caller: Caller,
  id: string,
): Promise<FileOwner> {
  const item = await loadItem(context, caller, id);
  if (!item.mayOpen) throw new Refusal('notFound');
  if (item.subject === 'identityDocument') requireUnlock(caller);
  return { inboxItemId: id };
}
