import { randomUUID } from 'node:crypto';

import type { CodeSignIn, NewLogin } from '@pencilled/core/accounts';
import type { Invitation, Joining } from '@pencilled/core/invites';
import { firstFreeColour, type NameAndColour, NO_SCHOOL_DETAILS } from '@pencilled/core/members';
import { eq } from 'drizzle-orm';

import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import type { CodeRow } from '../db/tables/codes';
import { households } from '../db/tables/households';
import { insertMember, listMemberRows, toProfile } from '../family/members';
import { setNameAndColour } from '../family/profiles';
import { changeHousehold } from '../household/changes';
import { toHousehold } from '../household/households';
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

export async function joinByInvite(
  outer: Context,
  address: string,
  { code, deviceName, ...chosen }: Joining,
): Promise<NewLogin> {
  const invite = await tryShortCode(outer, address, () => findCode(outer, 'invite', code));
  const { householdId } = invite;

  return changeHousehold(outer, householdId, async (context) => {
    const memberId = await admit(context, invite, chosen);
    await spendCode(context, invite, memberId);
    return startLogin(context, { householdId, memberId }, deviceName);
  });
}

export async function signInByChildCode(
  outer: Context,
  address: string,
  { code, deviceName }: CodeSignIn,
): Promise<NewLogin> {
  const childCode = await tryShortCode(outer, address, () => findCode(outer, 'childCode', code));
  const { householdId, memberId } = childCode;
  if (!memberId) throw new Error('A child code names no child');

  return changeHousehold(outer, householdId, async (context) => {
    await spendCode(context, childCode, memberId);
    return startLogin(context, { householdId, memberId }, deviceName);
  });
}
