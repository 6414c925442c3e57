import { bigserial, index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { bytes, CASCADE } from '../columns';
import { logins } from './accounts';
import { familyColumns } from './households';

export const chatMessages = pgTable(
  'chat_messages',
  {
    ...familyColumns,
    position: bigserial({ mode: 'number' }),
    sealed: bytes().notNull(),
    /** The login whose private chat holds the message, or null in the family chat. */
    privateLoginId: uuid().references(() => logins.id, CASCADE),
  },
  (table) => [index().on(table.householdId, table.privateLoginId, table.position)],
);
