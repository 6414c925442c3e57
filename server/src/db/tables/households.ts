import { LANGUAGES } from '@pencilled/core/fields';
import { integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { bytes, CASCADE, WITH_ZONE } from '../columns';

export const households = pgTable('households', {
  id: uuid().primaryKey(),
  sealed: bytes().notNull(),
  language: text({ enum: LANGUAGES }).notNull(),
  timeZone: text().notNull(),
  ownerId: uuid().notNull(),
  subscriptionExpiresAt: timestamp(WITH_ZONE).notNull(),
  /** Counts the changes that the family can see. A private space never moves it. */
  revision: integer().notNull().default(0),
  createdAt: timestamp(WITH_ZONE).notNull(),
});
export type HouseholdRow = typeof households.$inferSelect;

/** What every family table starts with. Deleting a household deletes all of its rows. */
export const familyColumns = {
  id: uuid().primaryKey(),
  householdId: uuid()
    .notNull()
    .references(() => households.id, CASCADE),
  createdAt: timestamp(WITH_ZONE).notNull(),
};
