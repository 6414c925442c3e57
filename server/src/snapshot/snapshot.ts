import { addMonths } from '@pencilled/core/days';
import type { Snapshot } from '@pencilled/core/snapshot';

import type { Caller } from '../access';
import { listEvents } from '../calendar/read-events';
import { assistantBlockFor, hasConsented } from '../consent/assistant-block';
import type { Context } from '../context';
import type { MemberRow } from '../db/tables/members';
import { listContacts } from '../family/contacts';
import { listMemberRows, membersSeenBy } from '../family/members';
import { isSubscribed, toHousehold } from '../household/households';
import { listPendingProposals } from '../proposals/read-proposals';
import { listSharedReminders } from '../reminders/read-reminders';
import { listExpiries } from '../vault/expiries';

const MONTHS_BACK = 1;
const MONTHS_AHEAD = 13;

/** Changes whenever the caller's snapshot would, and costs no query. */
export function snapshotTag({ clock, modelProvider }: Context, caller: Caller): string {
  const { loginId, household, today, hasSavedRecoveryCode } = caller;
  const isActive = isSubscribed(household, clock.now());
  const provider = encodeURIComponent(modelProvider ?? '');
  const parts = [loginId, household.revision, today, isActive, hasSavedRecoveryCode, provider];
  return `"${parts.join('.')}"`;
}

function describeCaller(context: Context, caller: Caller, family: MemberRow[]): Snapshot['me'] {
  const self = family.find((member) => member.id === caller.id);
  return {
    id: caller.id,
    can: [...caller.actions],
    hasConsented: hasConsented(context, self),
    assistantBlock: assistantBlockFor(context, caller, family),
    hasSavedRecoveryCode: caller.hasSavedRecoveryCode,
    wantsMorningBrief: Boolean(self?.wantsMorningBrief),
    wantsWeeklyReview: Boolean(self?.wantsWeeklyReview),
  };
}

export async function loadSnapshot(context: Context, caller: Caller): Promise<Snapshot> {
  const window = {
    from: addMonths(caller.today, -MONTHS_BACK),
    to: addMonths(caller.today, MONTHS_AHEAD),
  };
  const [family, contacts, reminders, proposals, expiries, events] = await Promise.all([
    listMemberRows(context, caller.householdId),
    listContacts(context, caller),
    listSharedReminders(context, caller),
    listPendingProposals(context, caller),
    listExpiries(context, caller),
    listEvents(context, caller, window),
  ]);
  const me = describeCaller(context, caller, family);
  const members = membersSeenBy(context, caller, family);
  const household = toHousehold(context, caller.household);
  return { me, household, members, contacts, reminders, proposals, expiries, window, events };
}
