import { type Change, PROPOSAL_STATUSES } from '@pencilled/core/proposals';
import { bigserial, index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { bytes, CASCADE, SET_NULL, WITH_ZONE } from '../columns';
import { logins } from './accounts';
import { chatMessages } from './chat';
import { familyColumns } from './households';
import { inboxItems } from './inbox';
import { members } from './members';

export const proposals = pgTable(
  'proposals',
  {
    ...familyColumns,
    /** Orders cards. It is never sent out: its gaps would show that a private card was made. */
    position: bigserial({ mode: 'number' }),
    sealed: bytes().notNull(),
    kind: text().$type<Change['kind']>().notNull(),
    sourceItemId: uuid().references(() => inboxItems.id, CASCADE),
    chatMessageId: uuid().references(() => chatMessages.id, CASCADE),
    /** The login whose private chat made the card, or null for a family card. */
    privateLoginId: uuid().references(() => logins.id, CASCADE),
    createdBy: text({ enum: ['assistant', 'member'] }).notNull(),
    authorId: uuid().references(() => members.id, SET_NULL),
    status: text({ enum: PROPOSAL_STATUSES }).notNull().default('pending'),
    decidedBy: uuid().references(() => members.id, SET_NULL),
    decidedAt: timestamp(WITH_ZONE),
  },
  (table) => [
    index().on(table.householdId, table.status, table.kind),
    index().on(table.householdId, table.decidedAt),
    index().on(table.sourceItemId),
    index().on(table.chatMessageId),
    index().on(table.privateLoginId),
    index().on(table.authorId),
    index().on(table.decidedBy),
  ],
);
export type ProposalRow = typeof proposals.$inferSelect;
