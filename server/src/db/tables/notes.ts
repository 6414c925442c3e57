import { bigserial, boolean, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { bytes, CASCADE, SET_NULL } from '../columns';
import { familyColumns } from './households';
import { members } from './members';

export const notes = pgTable(
  'notes',
  {
    ...familyColumns,
    position: bigserial({ mode: 'number' }),
    sealed: bytes().notNull(),
    childId: uuid().references(() => members.id, CASCADE),
    authorId: uuid().references(() => members.id, SET_NULL),
    remembered: boolean().notNull(),
    version: integer().notNull().default(1),
  },
  (table) => [index().on(table.householdId), index().on(table.childId), index().on(table.authorId)],
);
