import type { Citation, Message } from '@pencilled/core/chat';
import { and, eq, inArray, isNull } from 'drizzle-orm';

import type { Viewer } from '../../access';
import type { Context } from '../../context';
import { chatMessages } from '../../db/tables/chat';
import { listAssistantUserIds } from '../../model/gateway';
import { type Chat, listNewestRows, messagesIn, sealedMessageSchema } from '../read-messages';
import type { Records } from './records';

const MAX_MESSAGES = 8;

/** The kinds of record that a chat may see one day and not the next. */
const REVOCABLE: Citation['kind'][] = ['note', 'trip', 'document', 'message'];

export interface Earlier extends Pick<Message, 'id' | 'authorId' | 'text' | 'answer'> {
  readonly createdAt: Date;
}

/**
 * The chat's last messages by those who consent today, oldest first. An old answer is left out if
 * it drew on something that the chat may no longer see.
 */
export async function loadHistory(
  context: Context,
  viewer: Viewer,
  chat: Chat,
  { notes, trips, documents }: Records,
): Promise<Earlier[]> {
  const filter = and(
    messagesIn(viewer, chat),
    inArray(chatMessages.authorId, await listAssistantUserIds(context, viewer.householdId)),
    eq(chatMessages.status, 'answered'),
    isNull(chatMessages.inboxItemId),
  );
  const rows = await listNewestRows(context, filter, MAX_MESSAGES);
  const seen = new Set([...notes, ...trips, ...documents, ...rows].map(({ id }) => id));
  const isRevoked = ({ kind, id }: Citation): boolean => REVOCABLE.includes(kind) && !seen.has(id);

  return rows.reverse().map(({ id, authorId, createdAt, sealed }) => {
    const { text, answer } = context.sealer.open(sealedMessageSchema, sealed);
    if (answer?.citations.some(isRevoked)) seen.delete(id);
    return { id, authorId, createdAt, text, answer: seen.has(id) ? answer : null };
  });
}
