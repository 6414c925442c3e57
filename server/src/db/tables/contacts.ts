import { index, pgTable } from 'drizzle-orm/pg-core';

import { bytes } from '../columns';
import { familyColumns } from './households';

export const contacts = pgTable(
  'contacts',
  { ...familyColumns, sealed: bytes().notNull() },
  (table) => [index().on(table.householdId)],
);
