import type { ErrorCode } from '@pencilled/core/errors';
import { subMinutes } from 'date-fns';
import { and, eq, lt, type SQL } from 'drizzle-orm';

import type { Context } from '../context';
import { chatMessages } from '../db/tables/chat';
import { loadViewer } from '../family/members';
import { findAssistantBlock } from '../model/gateway';
import { announce } from './send-messages';

/** Longer than the gateway lets a call run. */
const STRANDED_AFTER_MINUTES = 3;

export const isWaiting = eq(chatMessages.status, 'waiting');

/** Each keeps its text for Retry. An answer that is still on its way is then not saved. */
export async function failMessages(
  context: Context,
  filter: SQL | undefined,
  error: ErrorCode,
): Promise<void> {
  const rows = await context.db
    .update(chatMessages)
    .set({ status: 'failed', error })
    .where(and(isWaiting, filter))
    .returning();
  for (const row of rows) await announce(context, row);
}

/** For those who may no longer use the assistant. It runs inside the change that stopped them. */
export async function cancelAnswers(context: Context, householdId: string): Promise<void> {
  const askers = await context.db
    .selectDistinct({ id: chatMessages.authorId })
    .from(chatMessages)
    .where(and(eq(chatMessages.householdId, householdId), isWaiting));

  for (const id of askers.flatMap((asker) => asker.id ?? [])) {
    const block = await findAssistantBlock(context, await loadViewer(context, id));
    if (block) await failMessages(context, eq(chatMessages.authorId, id), block);
  }
}

/** A crashed worker's job stays locked for hours, so its message would wait as long. */
export function failStrandedMessages(context: Context): Promise<void> {
  const longAgo = subMinutes(context.clock.now(), STRANDED_AFTER_MINUTES);
  return failMessages(context, lt(chatMessages.askedAt, longAgo), 'readingInterrupted');
}
