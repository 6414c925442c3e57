import { and, eq } from 'drizzle-orm';

import { can, type Viewer, WHOLE_HOUSEHOLD } from '../access';
import { eraseLogins } from '../accounts/child-logins';
import { revokeUnusedCodes } from '../accounts/codes';
import { cancelWhatIsNoLongerAllowed } from '../consent/consent';
import type { Context } from '../context';
import { logins } from '../db/tables/accounts';
import { codes } from '../db/tables/codes';
import { households } from '../db/tables/households';
import { inboxItems } from '../db/tables/inbox';
import { members } from '../db/tables/members';
import { notices } from '../db/tables/notices';
import { reminders } from '../db/tables/reminders';
import { closeSockets } from '../live/publish';
import { Refusal } from '../refusal';
import { forgetMember } from './forget-member';
import { findMember } from './members';
import { changeMembership } from './membership';

type Leaver = Pick<Viewer, 'id' | 'householdId'>;

/** Their logins, private space, documents and the notes about them go with the row. */
async function eraseMember(context: Context, { id, householdId }: Leaver): Promise<void> {
  await revokeUnusedCodes(context, householdId, eq(codes.createdBy, id));
  await forgetMember(context, householdId, id);
  await context.db
    .delete(inboxItems)
    .where(and(eq(inboxItems.submittedBy, id), eq(inboxItems.subject, 'identityDocument')));
  await context.db.delete(members).where(eq(members.id, id));
  await cancelWhatIsNoLongerAllowed(context, householdId);
  await closeSockets(context, householdId, [{ memberId: id }]);
}

/** The profile is the parents' record, so it stays, with the events and documents under it. */
async function eraseChildAccount(context: Context, { id, householdId }: Leaver): Promise<void> {
  const { db } = context;
  await eraseLogins(context, eq(logins.memberId, id));
  await db.delete(reminders).where(eq(reminders.privateOwnerId, id));
  await db.delete(notices).where(eq(notices.memberId, id));
  await db.update(members).set({ aiConsentAt: null }).where(eq(members.id, id));
  await cancelWhatIsNoLongerAllowed(context, householdId);
  await closeSockets(context, householdId, [{ memberId: id }]);
}

export function removeMember(outer: Context, caller: Viewer, memberId: string): Promise<void> {
  return changeMembership(outer, caller, 'manageFamily', async (context, { household }) => {
    const member = await findMember(context, household.id, memberId);
    if (member.id === household.ownerId) throw new Refusal('ownerMustStay');
    await eraseMember(context, member);
  });
}

/** Unlike a removal, this also takes away the letters, photos and voice notes that they sent. */
export function deleteAccount(outer: Context, caller: Viewer): Promise<void> {
  return changeMembership(outer, caller, 'useOwnAccount', async (context, viewer) => {
    if (can(viewer, 'ownHousehold')) throw new Refusal('ownerMustHandOver');
    await context.db.delete(inboxItems).where(eq(inboxItems.submittedBy, viewer.id));
    if (can(viewer, 'leaveHousehold')) await eraseMember(context, viewer);
    else await eraseChildAccount(context, viewer);
  });
}

export function deleteHousehold(outer: Context, caller: Viewer): Promise<void> {
  return changeMembership(outer, caller, 'ownHousehold', async (context, { householdId }) => {
    await context.db.delete(households).where(eq(households.id, householdId));
    await closeSockets(context, householdId, WHOLE_HOUSEHOLD);
  });
}
