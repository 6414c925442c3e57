import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { bytes, CASCADE, SET_NULL } from '../columns';
import { familyColumns, households } from './households';
import { inboxItems } from './inbox';
import { members } from './members';

export const events = pgTable(
  'events',
  {
    ...familyColumns,
    sealed: bytes().notNull(),
    date: date().notNull(),
    endDate: date(),
    /** The last day that any occurrence touches, or null for an endless series. */
    lastDate: date(),
    startTime: text(),
    endTime: text(),
    rrule: text(),
    skippedDates: text().array().notNull(),
    childIds: uuid().array().notNull(),
    wholeFamily: boolean().notNull(),
    takerId: uuid().references(() => members.id, SET_NULL),
    sourceItemId: uuid().references(() => inboxItems.id, SET_NULL),
    version: integer().notNull().default(1),
  },
  (table) => [
    index().on(table.householdId, table.lastDate),
    index().on(table.sourceItemId),
    index().on(table.takerId),
  ],
);
export type EventRow = typeof events.$inferSelect;

/** Each add, edit and deletion that a phone has made, so that a replay of it changes nothing. */
export const eventWrites = pgTable(
  'event_writes',
  {
    householdId: uuid()
      .notNull()
      .references(() => households.id, CASCADE),
    writeId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.householdId, table.writeId] })],
);
