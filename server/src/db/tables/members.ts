import { MEMBER_COLOURS, ROLES } from '@pencilled/core/members';
import { bigserial, boolean, date, index, pgTable, text, timestamp } from 'drizzle-orm/pg-core';

import { bytes, WITH_ZONE } from '../columns';
import { familyColumns } from './households';

/** Deleting a member deletes their logins and their private space with it. */
export const members = pgTable(
  'members',
  {
    ...familyColumns,
    position: bigserial({ mode: 'number' }),
    sealed: bytes().notNull(),
    role: text({ enum: ROLES }).notNull(),
    colour: text({ enum: MEMBER_COLOURS }).notNull(),
    birthDate: date(),
    aiConsentAt: timestamp(WITH_ZONE),
    /** The model provider that the member was told of when they agreed. */
    aiConsentTo: text(),
    /** When a parent let this under-16 use the assistant. */
    aiPermittedAt: timestamp(WITH_ZONE),
    wantsMorningBrief: boolean().notNull().default(true),
    wantsWeeklyReview: boolean().notNull().default(true),
  },
  (table) => [index().on(table.householdId)],
);
export type MemberRow = typeof members.$inferSelect;
