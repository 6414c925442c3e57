import { signInKey } from '@pencilled/core/notices';
import { addDays } from 'date-fns';
import { eq } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { logins, sessions } from '../db/tables/accounts';
import { loadViewer } from '../family/members';
import { enqueue } from '../jobs/queue';
import { DELIVERY_JOB } from './delivery';
import { loadFamily, membersIn } from './families';
import { type Draft, recordNotices } from './records';
import { WORDING } from './wording';

interface ReadLetter {
  readonly id: string;
  readonly submittedBy: string | null;
}

const SIGN_IN_FRESH_DAYS = 14;

/** Tells of what has just happened. Inside a transaction, it goes out only if that commits. */
export async function announce(context: Context, draft: Omit<Draft, 'at'>): Promise<void> {
  if (draft.to.length === 0) return;
  await recordNotices(context, [{ ...draft, at: context.clock.now(), isAnnouncement: true }]);
  await enqueue(context, DELIVERY_JOB, {});
}

/** The letter's title stays out of it, since that may be a phrase of the letter. */
export async function announceCards(
  context: Context,
  viewer: Viewer,
  { id, submittedBy }: ReadLetter,
  count: number,
): Promise<void> {
  if (count === 0) return;
  const family = await loadFamily(context, viewer);
  await announce(context, {
    key: `cards:${id}`,
    to: membersIn(family, [{ action: 'decideProposals' }]),
    staleAt: addDays(context.clock.now(), 1),
    title: family.words.newCards(count),
    body: family.words.sentBy(family.nameOf(submittedBy ?? viewer.id)),
    link: `pencilled://inbox/${id}`,
  });
}

/** For a session that has just been saved. A member's first device has nobody to tell. */
export async function announceSignIn(
  context: Context,
  memberId: string,
  sessionId: string,
): Promise<void> {
  const devices = await context.db
    .select({ id: sessions.id })
    .from(sessions)
    .innerJoin(logins, eq(logins.id, sessions.loginId))
    .where(eq(logins.memberId, memberId));
  if (devices.every(({ id }) => id === sessionId)) return;

  const member = await loadViewer(context, memberId);
  const words = WORDING[member.household.language];
  await announce(context, {
    key: signInKey(sessionId),
    to: [member],
    staleAt: addDays(context.clock.now(), SIGN_IN_FRESH_DAYS),
    title: words.signIn,
    body: words.signInHint,
    link: 'pencilled://today',
  });
}
