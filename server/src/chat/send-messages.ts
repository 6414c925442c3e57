import { randomUUID } from 'node:crypto';

import { MAX_MESSAGE_CHARACTERS } from '@pencilled/core/limits';
import { and, eq, sql } from 'drizzle-orm';

import {
  type Caller,
  messageAudience,
  requireAction,
  type Viewer,
  visiblePrivateMessages,
} from '../access';
import { type Context, inTransaction } from '../context';
import { onlyRow } from '../db/rows';
import { chatMessages, type MessageRow } from '../db/tables/chat';
import { enqueue } from '../jobs/queue';
import { publish } from '../live/publish';
import { requireAssistant } from '../model/gateway';
import { Refusal } from '../refusal';
import { type Chat, messagesIn, sealedMessageSchema } from './read-messages';

export const ANSWER_JOB = 'answer-message';

interface NewMessage extends Chat, Pick<MessageRow, 'id' | 'status' | 'inboxItemId'> {
  readonly text: string;
}

/** Tells the chat's readers that a message is new, answered or failed. */
export function announce(context: Context, row: MessageRow): Promise<void> {
  const frame = { type: 'message.created', id: row.id } as const;
  return publish(context, row.householdId, messageAudience(row.privateLoginId), frame);
}

/** Gives no row for a replay. */
async function insertMessage(
  { db, sealer, clock }: Context,
  viewer: Viewer,
  { text, ...message }: NewMessage,
): Promise<MessageRow | undefined> {
  const [row] = await db
    .insert(chatMessages)
    .values({
      ...message,
      householdId: viewer.householdId,
      authorId: viewer.id,
      sealed: sealer.seal(sealedMessageSchema, { text: text.normalize(), answer: null }),
      createdAt: clock.now(),
      askedAt: clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  return row;
}

async function askForAnswer(context: Context, row: MessageRow): Promise<void> {
  await enqueue(context, ANSWER_JOB, { id: row.id, attempt: row.attempt });
  await announce(context, row);
}

export async function sendMessage(
  outer: Context,
  viewer: Viewer,
  chat: Chat,
  { id, text }: Pick<NewMessage, 'id' | 'text'>,
): Promise<void> {
  if (text.length > MAX_MESSAGE_CHARACTERS) throw new Refusal('messageTooLong');
  await requireAssistant(outer, viewer.id);

  const message: NewMessage = { ...chat, id, text, status: 'waiting', inboxItemId: null };
  await inTransaction(outer, async (context) => {
    const row = await insertMessage(context, viewer, message);
    if (row) await askForAnswer(context, row);
  });
}

/** Only its author may ask again, since the model is called on their consent. */
export async function retryMessage(
  outer: Context,
  viewer: Viewer,
  chat: Chat,
  id: string,
): Promise<void> {
  const { authorId, status, attempt } = chatMessages;
  const isOwn = and(messagesIn(viewer, chat), eq(chatMessages.id, id), eq(authorId, viewer.id));
  onlyRow(await outer.db.select({ status }).from(chatMessages).where(isOwn));
  await requireAssistant(outer, viewer.id);

  await inTransaction(outer, async (context) => {
    const askedAt = context.clock.now();
    const [row] = await context.db
      .update(chatMessages)
      .set({ status: 'waiting', error: null, attempt: sql`${attempt} + 1`, askedAt })
      .where(and(isOwn, eq(status, 'failed')))
      .returning();
    if (row) await askForAnswer(context, row);
  });
}

/** Its cards go with it. The reminders that they became stay. */
export function clearPrivateChat(outer: Context, caller: Caller): Promise<void> {
  const { householdId, loginId } = caller;
  return inTransaction(outer, async (context) => {
    await context.db.delete(chatMessages).where(visiblePrivateMessages(caller, loginId));
    const frame = { type: 'household.changed', id: householdId } as const;
    await publish(context, householdId, messageAudience(loginId), frame);
  });
}

/** Shows an inbox item in the family chat. It runs inside the transaction that saves the item. */
export async function postLetterMessage(
  context: Context,
  viewer: Viewer,
  inboxItemId: string,
): Promise<void> {
  requireAction(viewer, 'useFamilyChat');
  const row = await insertMessage(context, viewer, {
    id: randomUUID(),
    text: '',
    status: 'answered',
    privateLoginId: null,
    inboxItemId,
  });
  if (row) await announce(context, row);
}
