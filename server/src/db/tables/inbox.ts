import type { ErrorCode } from '@pencilled/core/errors';
import { LANGUAGES } from '@pencilled/core/fields';
import { ITEM_KINDS, ITEM_SUBJECTS } from '@pencilled/core/inbox';
import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  bigserial,
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { bytes, SET_NULL, WITH_ZONE } from '../columns';
import { familyColumns } from './households';
import { members } from './members';

export const inboxItems = pgTable(
  'inbox_items',
  {
    ...familyColumns,
    position: bigserial({ mode: 'number' }),
    sealed: bytes().notNull(),
    /** Apart from the text, so that a list opens no long letter. */
    sealedTitle: bytes().notNull(),
    submittedBy: uuid().references(() => members.id, SET_NULL),
    kind: text({ enum: ITEM_KINDS }).notNull(),
    subject: text({ enum: ITEM_SUBJECTS }).notNull().default('letter'),
    language: text({ enum: LANGUAGES }),
    /** A read item shows as proposed or done, by whether any of its cards is pending. */
    status: text({ enum: ['new', 'processing', 'read', 'failed'] })
      .notNull()
      .default('new'),
    error: text().$type<ErrorCode>(),
    contentHash: bytes().notNull(),
    earlierCopyId: uuid().references((): AnyPgColumn => inboxItems.id, SET_NULL),
    /** Counts the readings begun. Only the latest may save its result. */
    attempt: integer().notNull().default(0),
    /** The member whose consent covers the reading. */
    readerId: uuid().references(() => members.id, SET_NULL),
    readingSince: timestamp(WITH_ZONE),
    /** When the reading last showed that it was alive. */
    progressAt: timestamp(WITH_ZONE),
    wasStranded: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.householdId, table.position),
    index().on(table.submittedBy, table.position),
    index().on(table.householdId, table.contentHash),
    index().on(table.earlierCopyId),
    index().on(table.readerId),
    index()
      .on(table.progressAt)
      .where(sql`${table.status} = 'processing'`),
  ],
);
export type InboxItemRow = typeof inboxItems.$inferSelect;
