import { index, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';

import { bytes, CASCADE, SET_NULL, WITH_ZONE } from '../columns';
import { familyColumns } from './households';
import { members } from './members';

/** One person's way in. A member has several when a parent has made several codes for them. */
export const logins = pgTable(
  'logins',
  {
    ...familyColumns,
    memberId: uuid()
      .notNull()
      .references(() => members.id, CASCADE),
    recoveryHash: bytes().notNull().unique('logins_recovery_hash_unique'),
    recoverySavedAt: timestamp(WITH_ZONE),
    /** The parent who made the code that started it. */
    admittedBy: uuid().references(() => members.id, SET_NULL),
    /** Of that code together with the claim of the phone that used it. */
    claimHash: bytes(),
  },
  (table) => [
    index().on(table.householdId),
    index().on(table.memberId),
    index().on(table.admittedBy),
  ],
);

/** A login on one device. */
export const sessions = pgTable(
  'sessions',
  {
    ...familyColumns,
    loginId: uuid()
      .notNull()
      .references(() => logins.id, CASCADE),
    sealed: bytes().notNull(),
    tokenHash: bytes().notNull().unique('sessions_token_hash_unique'),
    vaultKeyHash: bytes().notNull(),
    unlockHash: bytes(),
    unlockExpiresAt: timestamp(WITH_ZONE),
  },
  (table) => [index().on(table.householdId), index().on(table.loginId)],
);
