import { MESSAGE_STATUSES } from '@pencilled/core/chat';
import type { ErrorCode } from '@pencilled/core/errors';
import { sql } from 'drizzle-orm';
import { bigserial, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { bytes, CASCADE, SET_NULL, WITH_ZONE } from '../columns';
import { logins } from './accounts';
import { familyColumns } from './households';
import { inboxItems } from './inbox';
import { members } from './members';

/** A member's message and the assistant's answer to it share a row. */
export const chatMessages = pgTable(
  'chat_messages',
  {
    ...familyColumns,
    /** Orders messages. It is never sent out: its gaps would show that a private one was sent. */
    position: bigserial({ mode: 'number' }),
    sealed: bytes().notNull(),
    /** The login whose private chat holds the message, or null in the family chat. */
    privateLoginId: uuid().references(() => logins.id, CASCADE),
    authorId: uuid().references(() => members.id, SET_NULL),
    inboxItemId: uuid()
      .unique('chat_messages_inbox_item_id_unique')
      .references(() => inboxItems.id, CASCADE),
    status: text({ enum: MESSAGE_STATUSES }).notNull(),
    error: text().$type<ErrorCode>(),
    /** An answer is saved only if the message is still on the attempt that asked for it. */
    attempt: integer().notNull().default(1),
    askedAt: timestamp(WITH_ZONE).notNull(),
  },
  (table) => [
    index()
      .on(table.householdId, table.position)
      .where(sql`private_login_id is null`),
    index().on(table.privateLoginId, table.position),
    index().on(table.householdId, table.status),
    index().on(table.authorId),
    index()
      .on(table.askedAt)
      .where(sql`status = 'waiting'`),
  ],
);
export type MessageRow = typeof chatMessages.$inferSelect;
