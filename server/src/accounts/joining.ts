import { randomUUID } from 'node:crypto';

import type { NewLogin } from '@pencilled/core/accounts';
import type { Invitation, Joining, Redemption } from '@pencilled/core/invites';
import { firstFreeColour, type NameAndColour, NO_SCHOOL_DETAILS } from '@pencilled/core/members';
import { and, eq } from 'drizzle-orm';

import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { logins } from '../db/tables/accounts';
import type { CodeRow } from '../db/tables/codes';
import { households } from '../db/tables/households';
import { insertMember, listMemberRows, toProfile } from '../family/members';
import { setNameAndColour } from '../family/profiles';
import { changeHousehold } from '../household/changes';
import { toHousehold } from '../household/households';
import { Refusal } from '../refusal';
import { hashSecret } from '../secrets';
import { findCode, spendCode } from './codes';
import { tryShortCode } from './failed-tries';
import { startLogin } from './logins';

/** Does not spend the invite, so one who turns back at Profile can still use it. */
export async function describeInvite(
  context: Context,
  address: string,
  code: string,
): Promise<Invitation> {
  const invite = await tryShortCode(context, address, () => findCode(context, 'invite', code));
  if (invite.usedAt) throw new Refusal('usedCode');
  const { householdId, memberId, role } = invite;
  const rows = await context.db.select().from(households).where(eq(households.id, householdId));
  const family = await listMemberRows(context, householdId);
  const child = family.find(({ id }) => id === memberId);

  return {
    householdName: toHousehold(context, onlyRow(rows)).name,
    role,
    displayName: child ? toProfile(context, child).displayName : '',
    colour: child?.colour ?? firstFreeColour(family.map(({ colour }) => colour)),
  };
}

async function admit(context: Context, invite: CodeRow, chosen: NameAndColour): Promise<string> {
  const { householdId, memberId, role } = invite;
  if (memberId) {
    await setNameAndColour(context, householdId, memberId, chosen);
    return memberId;
  }
  const id = randomUUID();
  const profile = { ...NO_SCHOOL_DETAILS, ...chosen };
  await insertMember(context, { id, householdId, role, profile });
  return id;
}

/** A code is spent once. The phone that spent it can swap the login it never heard of for another. */
async function redeem(
  context: Context,
  code: CodeRow,
  memberId: string,
  { claim = randomUUID(), deviceName }: Redemption,
): Promise<NewLogin> {
  const { householdId, createdBy: admittedBy } = code;
  const claimHash = hashSecret(code.id + claim);
  const lost = await context.db
    .delete(logins)
    .where(and(eq(logins.memberId, memberId), eq(logins.claimHash, claimHash)));
  if (lost.rowCount === 0) await spendCode(context, code, memberId);
  return startLogin(context, { householdId, memberId, admittedBy, claimHash }, deviceName);
}

export async function joinByInvite(
  outer: Context,
  address: string,
  joining: Joining,
): Promise<NewLogin> {
  const { code, displayName, colour } = joining;
  const invite = await tryShortCode(outer, address, () => findCode(outer, 'invite', code));

  return changeHousehold(outer, invite.householdId, async (context) => {
    const memberId = await admit(context, invite, { displayName, colour });
    return redeem(context, invite, memberId, joining);
  });
}

export async function signInByChildCode(
  outer: Context,
  address: string,
  redemption: Redemption,
): Promise<NewLogin> {
  const { code } = redemption;
  const childCode = await tryShortCode(outer, address, () => findCode(outer, 'childCode', code));
  const { householdId, memberId } = childCode;
  if (!memberId) throw new Error('A child code names no child');

  return changeHousehold(outer, householdId, (context) =>
    redeem(context, childCode, memberId, redemption),
  );
}
