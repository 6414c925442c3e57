import { index, pgTable, uuid } from 'drizzle-orm/pg-core';

import { bytes, SET_NULL } from '../columns';
import { familyColumns } from './households';
import { members } from './members';

export const inboxItems = pgTable(
  'inbox_items',
  {
    ...familyColumns,
    sealed: bytes().notNull(),
    submittedBy: uuid().references(() => members.id, SET_NULL),
  },
  (table) => [index().on(table.householdId)],
);
