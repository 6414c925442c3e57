import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';

import { CASCADE } from '../columns';
import { familyColumns } from './households';
import { members } from './members';

/** One hour's count. Its id is that of the household, member or private login that it counts. */
export const modelCalls = pgTable(
  'model_calls',
  {
    ...familyColumns,
    memberId: uuid().references(() => members.id, CASCADE),
    count: integer().notNull(),
  },
  (table) => [index().on(table.householdId), index().on(table.memberId)],
);
