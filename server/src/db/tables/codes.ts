import { CODE_KINDS } from '@pencilled/core/invites';
import { ROLES } from '@pencilled/core/members';
import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { bytes, CASCADE, SET_NULL, WITH_ZONE } from '../columns';
import { familyColumns } from './households';
import { members } from './members';

/** Invites and child codes: made by a parent, and good for one sign-in. */
export const codes = pgTable(
  'codes',
  {
    ...familyColumns,
    kind: text({ enum: CODE_KINDS }).notNull(),
    hash: bytes().notNull().unique('codes_hash_unique'),
    role: text({ enum: ROLES }).notNull(),
    /** The child that it is for, or the adult who joined with it. */
    memberId: uuid().references(() => members.id, CASCADE),
    createdBy: uuid().references(() => members.id, SET_NULL),
    expiresAt: timestamp(WITH_ZONE).notNull(),
    usedAt: timestamp(WITH_ZONE),
  },
  (table) => [
    index().on(table.householdId),
    index().on(table.memberId),
    index().on(table.createdBy),
  ],
);
export type CodeRow = typeof codes.$inferSelect;

/** How many wrong codes were typed lately, by one address or by everyone. */
export const failedTries = pgTable('failed_tries', {
  /** Hashed, so that no address is stored. */
  key: bytes().primaryKey(),
  count: integer().notNull(),
  forgottenAt: timestamp(WITH_ZONE).notNull(),
});
