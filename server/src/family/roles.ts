import { type AdultRole, isChild } from '@pencilled/core/members';
import { eq } from 'drizzle-orm';

import type { Viewer } from '../access';
import { revokeUnusedCodes } from '../accounts/codes';
import { cancelWhatIsNoLongerAllowed } from '../consent/consent';
import type { Context } from '../context';
import { codes } from '../db/tables/codes';
import { households } from '../db/tables/households';
import { members } from '../db/tables/members';
import { closeSockets } from '../live/publish';
import { Refusal } from '../refusal';
import { findMember } from './members';
import { changeMembership } from './membership';
import { requireMembers } from './require-members';

/**
 * Only between the adult roles. Parents read a child's reminders, and can hold a login as a child,
 * so a change into that role or out of it would open an adult's reminders to them.
 */
export function changeRole(
  outer: Context,
  caller: Viewer,
  memberId: string,
  role: AdultRole,
): Promise<void> {
  return changeMembership(outer, caller, 'manageFamily', async (context, { household }) => {
    const member = await findMember(context, household.id, memberId);
    if (member.role === role) return;
    if (member.id === household.ownerId) throw new Refusal('ownerMustStay');
    if (isChild(member)) throw new Refusal('invalidInput');

    await context.db.update(members).set({ role }).where(eq(members.id, member.id));
    await revokeUnusedCodes(context, household.id, eq(codes.createdBy, member.id));
    await cancelWhatIsNoLongerAllowed(context, household.id);
    await closeSockets(context, household.id, [{ memberId: member.id }]);
  });
}

export function handOverHousehold(outer: Context, caller: Viewer, ownerId: string): Promise<void> {
  return changeMembership(outer, caller, 'ownHousehold', async (context, { householdId }) => {
    await requireMembers(context, householdId, [ownerId], ['parent']);
    await context.db.update(households).set({ ownerId }).where(eq(households.id, householdId));
  });
}
