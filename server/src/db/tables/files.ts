import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { bytes, CASCADE } from '../columns';
import { documents } from './documents';
import { familyColumns } from './households';
import { inboxItems } from './inbox';

/** Each file belongs to one inbox item or one document, and is deleted with it. */
export const files = pgTable(
  'files',
  {
    ...familyColumns,
    inboxItemId: uuid().references(() => inboxItems.id, CASCADE),
    documentId: uuid().references(() => documents.id, CASCADE),
    /** From 1, for the picture of a page. Null for the PDF or the recording itself. */
    page: integer(),
    mediaType: text().notNull(),
    sealed: bytes().notNull(),
    /** The text that a PDF holds for this page. */
    sealedText: bytes().notNull(),
    hasPicture: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.inboxItemId),
    index().on(table.documentId),
    index().on(table.householdId),
  ],
);
