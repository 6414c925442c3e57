import { type Answer, type Message, type MessagePage, messageSchema } from '@pencilled/core/chat';
import type { Proposal } from '@pencilled/core/proposals';
import { and, desc, eq, inArray, lt, type SQL } from 'drizzle-orm';

import {
  type Caller,
  mayReadAnswer,
  type Viewer,
  visibleFamilyMessages,
  visiblePrivateMessages,
  visibleProposals,
} from '../access';
import type { Context } from '../context';
import { chatMessages, type MessageRow } from '../db/tables/chat';
import { proposals } from '../db/tables/proposals';
import { listProposals } from '../proposals/read-proposals';
import { REPLIES } from './replies';

const PAGE_SIZE = 25;

/** Which chat: a login's private one, or with null the family's. */
export type Chat = Pick<MessageRow, 'privateLoginId'>;

export const sealedMessageSchema = messageSchema.pick({ text: true, answer: true });

export function messagesIn(viewer: Viewer, { privateLoginId }: Chat): SQL | undefined {
  if (privateLoginId) return visiblePrivateMessages(viewer, privateLoginId);
  return visibleFamilyMessages(viewer);
}

export function listNewestRows(
  { db }: Context,
  filter: SQL | undefined,
  count: number,
): Promise<MessageRow[]> {
  return db
    .select()
    .from(chatMessages)
    .where(filter)
    .orderBy(desc(chatMessages.position))
    .limit(count);
}

function answerAsSeenBy(viewer: Viewer, answer: Answer, cards: Proposal[]): Answer {
  const { beyondRole, pencilledIn } = REPLIES[viewer.household.language];
  if (!mayReadAnswer(viewer, answer)) return { text: beyondRole, citations: [] };
  const hasOnlyUnseenCards = answer.text === '' && cards.length === 0;
  return hasOnlyUnseenCards ? { text: pencilledIn, citations: [] } : answer;
}

function toMessage(context: Context, viewer: Viewer, row: MessageRow, cards: Proposal[]): Message {
  const { id, authorId, inboxItemId, status, error, createdAt } = row;
  const { text, answer } = context.sealer.open(sealedMessageSchema, row.sealed);
  return {
    id,
    authorId,
    text,
    inboxItemId,
    status,
    error,
    answer: answer && answerAsSeenBy(viewer, answer, cards),
    cards,
    createdAt: createdAt.toISOString(),
  };
}

function olderThan({ db }: Context, inChat: SQL | undefined, id: string): SQL {
  const { position } = chatMessages;
  const isThatMessage = and(inChat, eq(chatMessages.id, id));
  return lt(position, db.select({ position }).from(chatMessages).where(isThatMessage));
}

export async function listMessages(
  context: Context,
  caller: Caller,
  chat: Chat,
  before: string | undefined,
): Promise<MessagePage> {
  const inChat = messagesIn(caller, chat);
  const onPage = and(inChat, before ? olderThan(context, inChat, before) : undefined);
  const found = await listNewestRows(context, onPage, PAGE_SIZE + 1);
  const rows = found.slice(0, PAGE_SIZE);

  const ids = rows.map(({ id }) => id);
  const ofTheseMessages = inArray(proposals.chatMessageId, ids);
  const cards = await listProposals(context, and(visibleProposals(caller), ofTheseMessages));
  const cardsOf = (id: string): Proposal[] => cards.filter((card) => card.chatMessageId === id);
  return {
    messages: rows.map((row) => toMessage(context, caller, row, cardsOf(row.id))),
    next: found.length > PAGE_SIZE ? (ids.at(-1) ?? null) : null,
  };
}
