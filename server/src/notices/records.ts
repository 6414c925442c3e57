import { type Notice, noticeSchema } from '@pencilled/core/notices';
import { subDays } from 'date-fns';
import { and, isNull, lt, sql } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { type NoticeRow, notices } from '../db/tables/notices';

/** A notice, with who is to get it. */
export interface Draft extends Omit<Notice, 'at'> {
  readonly to: readonly Pick<Viewer, 'id' | 'householdId'>[];
  readonly at: Date;
  /** From then on it is not worth showing. */
  readonly staleAt: Date;
  readonly documentId?: string;
  readonly isAnnouncement?: boolean;
}

const sealedNoticeSchema = noticeSchema.pick({ title: true, body: true, link: true });

/** A move to another time zone can bring a date back, so a key outlives its notice by this much. */
const KEY_KEPT_DAYS = 2;

export function toNotice({ sealer }: Context, { key, createdAt, sealed }: NoticeRow): Notice {
  return { key, at: createdAt.toISOString(), ...sealer.open(sealedNoticeSchema, sealed) };
}

/** Stores notices for sending, all or none, except where the member has had that key before. */
export async function recordNotices(
  { db, sealer, clock }: Context,
  drafts: readonly Draft[],
): Promise<void> {
  const rows = drafts.flatMap((draft) => {
    const sealed = sealer.seal(sealedNoticeSchema, draft);
    return draft.to.map((member) => ({ draft, member, sealed }));
  });
  if (rows.length === 0) return;

  // An array for each column keeps any number of rows within one statement.
  await db.execute(sql`
    insert into ${notices}
      (household_id, member_id, key, sealed, document_id, is_announcement, stale_at, created_at)
    select *, ${clock.now()}::timestamptz from unnest(
      ${sql.param(rows.map(({ member }) => member.householdId))}::uuid[],
      ${sql.param(rows.map(({ member }) => member.id))}::uuid[],
      ${sql.param(rows.map(({ draft }) => draft.key))}::text[],
      ${sql.param(rows.map(({ sealed }) => sealed))}::bytea[],
      ${sql.param(rows.map(({ draft }) => draft.documentId))}::uuid[],
      ${sql.param(rows.map(({ draft }) => draft.isAnnouncement ?? false))}::boolean[],
      ${sql.param(rows.map(({ draft }) => draft.staleAt))}::timestamptz[]
    )
    on conflict do nothing`);
}

export async function forgetStaleNotices({ db, clock }: Context): Promise<void> {
  const isOld = lt(notices.staleAt, subDays(clock.now(), KEY_KEPT_DAYS));
  await db.delete(notices).where(and(isOld, isNull(notices.documentId)));
}
