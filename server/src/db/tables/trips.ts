import { BUILT_ITEM_KINDS } from '@pencilled/core/trips';
import {
  bigserial,
  boolean,
  date,
  index,
  integer,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { bytes, CASCADE, SET_NULL } from '../columns';
import { documents } from './documents';
import { familyColumns } from './households';
import { members } from './members';

export const trips = pgTable(
  'trips',
  {
    ...familyColumns,
    sealed: bytes().notNull(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [index().on(table.householdId, table.startDate)],
);

export const travellers = pgTable(
  'travellers',
  {
    ...familyColumns,
    tripId: uuid()
      .notNull()
      .references(() => trips.id, CASCADE),
    memberId: uuid()
      .notNull()
      .references(() => members.id, CASCADE),
  },
  (table) => [
    unique().on(table.tripId, table.memberId),
    index().on(table.householdId),
    index().on(table.memberId),
  ],
);

export const checklistItems = pgTable(
  'checklist_items',
  {
    ...familyColumns,
    position: bigserial({ mode: 'number' }),
    travellerId: uuid()
      .notNull()
      .references(() => travellers.id, CASCADE),
    /** A built item has a kind, whose words follow the household's language. */
    kind: text({ enum: BUILT_ITEM_KINDS }),
    /** An item that a parent added has its own words. */
    sealed: bytes(),
    done: boolean().notNull().default(false),
    documentId: uuid().references(() => documents.id, SET_NULL),
  },
  (table) => [
    index().on(table.travellerId),
    index().on(table.householdId),
    index().on(table.documentId),
  ],
);
export type ChecklistItemRow = typeof checklistItems.$inferSelect;
