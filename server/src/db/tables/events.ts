import { boolean, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bytes, SET_NULL } from '../columns';
import { familyColumns } from './households';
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
    /** No foreign key: a detached event outlives a series whose other dates went one by one. */
    detachedFromId: uuid(),
    detachedFromDate: date(),
    childIds: uuid().array().notNull(),
    wholeFamily: boolean().notNull(),
    takerId: uuid().references(() => members.id, SET_NULL),
    sourceItemId: uuid().references(() => inboxItems.id, SET_NULL),
    version: integer().notNull().default(1),
  },
  (table) => [
    index().on(table.householdId, table.lastDate),
    index().on(table.detachedFromId),
    index().on(table.sourceItemId),
    index().on(table.takerId),
  ],
);
export type EventRow = typeof events.$inferSelect;
