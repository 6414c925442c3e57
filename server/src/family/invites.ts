import type { CodeKind, IssuedCode, NewCode, NewInvite } from '@pencilled/core/invites';
import { and, desc, eq, gt, isNotNull, or } from 'drizzle-orm';

import type { Viewer } from '../access';
import { issueCode, revokeUnusedCodes } from '../accounts/codes';
import type { Context } from '../context';
import { codes } from '../db/tables/codes';
import type { MemberRow } from '../db/tables/members';
import { changeHousehold } from '../household/changes';
import { Refusal } from '../refusal';
import { findChild, isUnder16, requireRoomForMember } from './members';
import { changeMembership } from './membership';

/** A child has one open code at a time, so a new one cancels the last. */
async function issueCodeForChild(
  context: Context,
  parent: Viewer,
  kind: CodeKind,
  child: MemberRow,
): Promise<NewCode> {
  await revokeUnusedCodes(context, parent.householdId, eq(codes.memberId, child.id));
  return issueCode(context, parent, { kind, role: child.role, memberId: child.id });
}

export function makeInvite(outer: Context, caller: Viewer, invite: NewInvite): Promise<NewCode> {
  return changeMembership(outer, caller, 'manageFamily', async (context, parent) => {
    if (invite.role !== 'child') {
      await requireRoomForMember(context, parent.householdId);
      return issueCode(context, parent, { kind: 'invite', role: invite.role, memberId: null });
    }
    const child = await findChild(context, parent.householdId, invite.memberId);
    if (isUnder16(child, parent.today)) throw new Refusal('invalidInput');
    return issueCodeForChild(context, parent, 'invite', child);
  });
}

export function makeChildCode(outer: Context, caller: Viewer, childId: string): Promise<NewCode> {
  return changeMembership(outer, caller, 'manageFamily', async (context, parent) => {
    const child = await findChild(context, parent.householdId, childId);
    return issueCodeForChild(context, parent, 'childCode', child);
  });
}

/** Those that still work, and those that were used. */
export async function listCodes({ db, clock }: Context, parent: Viewer): Promise<IssuedCode[]> {
  const isWorthShowing = or(gt(codes.expiresAt, clock.now()), isNotNull(codes.usedAt));
  const rows = await db
    .select()
    .from(codes)
    .where(and(eq(codes.householdId, parent.householdId), isWorthShowing))
    .orderBy(desc(codes.createdAt), codes.id);
  return rows.map((row) => ({
    ...row,
    expiresAt: row.expiresAt.toISOString(),
    usedAt: row.usedAt?.toISOString() ?? null,
  }));
}

export function revokeCode(outer: Context, { householdId }: Viewer, id: string): Promise<void> {
  return changeHousehold(outer, householdId, (context) =>
    revokeUnusedCodes(context, householdId, eq(codes.id, id)),
  );
}
