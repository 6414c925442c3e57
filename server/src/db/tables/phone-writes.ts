import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';

import { CASCADE } from '../columns';
import { households } from './households';

/** Each write from a phone's outbox, so that a replay of it changes nothing. */
export const phoneWrites = pgTable(
  'phone_writes',
  {
    householdId: uuid()
      .notNull()
      .references(() => households.id, CASCADE),
    writeId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.householdId, table.writeId] })],
);
