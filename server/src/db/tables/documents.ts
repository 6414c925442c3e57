import { DOCUMENT_TYPES } from '@pencilled/core/documents';
import { date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bytes, CASCADE } from '../columns';
import { familyColumns } from './households';
import { members } from './members';

export const documents = pgTable(
  'documents',
  {
    ...familyColumns,
    sealed: bytes().notNull(),
    memberId: uuid()
      .notNull()
      .references(() => members.id, CASCADE),
    type: text({ enum: DOCUMENT_TYPES }).notNull(),
    /** Null for a document that never expires. */
    expiresOn: date(),
    version: integer().notNull().default(1),
  },
  (table) => [index().on(table.householdId), index().on(table.memberId)],
);
