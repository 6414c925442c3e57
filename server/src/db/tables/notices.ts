import { isNotNull, isNull } from 'drizzle-orm';
import {
  bigserial,
  boolean,
  index,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { bytes, CASCADE, WITH_ZONE } from '../columns';
import { sessions } from './accounts';
import { documents } from './documents';
import { familyColumns } from './households';
import { members } from './members';

const { householdId, createdAt } = familyColumns;
const memberId = uuid()
  .notNull()
  .references(() => members.id, CASCADE);

/** A notice that has come due. Its one row for a member and a key is what sends it once. */
export const notices = pgTable(
  'notices',
  {
    position: bigserial({ mode: 'number' }).primaryKey(),
    householdId,
    memberId,
    key: text().notNull(),
    sealed: bytes().notNull(),
    /** An expiry reminder is kept as long as its document. Any other goes once it is stale. */
    documentId: uuid().references(() => documents.id, CASCADE),
    /** It tells of something that happened. Any other holds only while it is still planned. */
    isAnnouncement: boolean().notNull(),
    createdAt,
    staleAt: timestamp(WITH_ZONE).notNull(),
    sentAt: timestamp(WITH_ZONE),
  },
  (table) => [
    unique('notices_member_key_unique').on(table.memberId, table.key),
    index().on(table.householdId, table.key),
    index().on(table.documentId).where(isNotNull(table.documentId)),
    index('notices_unsent_index').on(table.position).where(isNull(table.sentAt)),
  ],
);
export type NoticeRow = typeof notices.$inferSelect;

/** A device that shows notices. Its push token is its session's id. */
export const pushDevices = pgTable(
  'push_devices',
  {
    token: uuid()
      .primaryKey()
      .references(() => sessions.id, CASCADE),
    householdId,
    memberId,
  },
  (table) => [index().on(table.memberId), index().on(table.householdId)],
);
