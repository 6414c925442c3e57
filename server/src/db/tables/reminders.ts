import { sql } from 'drizzle-orm';
import { boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bytes, CASCADE } from '../columns';
import { familyColumns } from './households';
import { members } from './members';

export const reminders = pgTable(
  'reminders',
  {
    ...familyColumns,
    sealed: bytes().notNull(),
    /** The member whose private space holds the reminder, or null for a shared one. */
    privateOwnerId: uuid().references(() => members.id, CASCADE),
    date: date().notNull(),
    time: text().notNull(),
    done: boolean().notNull().default(false),
    tickedOn: date(),
  },
  (table) => [
    index().on(table.householdId, table.privateOwnerId),
    index().on(table.privateOwnerId),
    index()
      .on(table.date)
      .where(sql`not done`),
  ],
);
export type ReminderRow = typeof reminders.$inferSelect;
