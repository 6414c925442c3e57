import {
  isBornBy,
  isChild,
  MAX_NAMES_IN_A_LIST,
  type NameAndColour,
  type Profile,
} from '@pencilled/core/members';
import type { Edit } from '@pencilled/core/record-edits';
import { eq } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { members } from '../db/tables/members';
import { changeHousehold } from '../household/changes';
import { refuseOverwrite } from '../household/stale-edits';
import { Refusal } from '../refusal';
import { findChild, findMember, insertMember, toProfile, updateProfile } from './members';

/** Adds a child, who needs no phone, or rewrites the profile of one who is there. */
export function saveChild(
  outer: Context,
  { householdId, today }: Viewer,
  id: string,
  profile: Edit<Profile>,
): Promise<void> {
  return changeHousehold(outer, householdId, async (context) => {
    if (!isBornBy(profile, today)) throw new Refusal('invalidInput');
    const isNew = !profile.before && (await context.db.$count(members, eq(members.id, id))) === 0;
    if (isNew) return insertMember(context, { id, householdId, role: 'child', profile });

    const child = await findChild(context, householdId, id);
    refuseOverwrite(toProfile(context, child), profile, 'changedMeanwhile');
    return updateProfile(context, child, profile);
  });
}

/** Letters go on using the name that a child had before they took a nickname. */
function namesAfterRenaming({ displayName, otherNames }: Profile, newName: string): string[] {
  const names = new Set([...otherNames, displayName]);
  names.delete(newName);
  return [...names].slice(0, MAX_NAMES_IN_A_LIST);
}

/** Runs inside `changeHousehold`. */
export async function setNameAndColour(
  context: Context,
  householdId: string,
  memberId: string,
  chosen: Edit<NameAndColour>,
): Promise<void> {
  const member = await findMember(context, householdId, memberId);
  const profile = toProfile(context, member);
  refuseOverwrite(profile, chosen, 'changedMeanwhile');
  const otherNames = isChild(member)
    ? namesAfterRenaming(profile, chosen.displayName)
    : profile.otherNames;
  await updateProfile(context, member, { ...profile, ...chosen, otherNames });
}

export function editProfile(
  outer: Context,
  { householdId }: Viewer,
  memberId: string,
  chosen: Edit<NameAndColour>,
): Promise<void> {
  return changeHousehold(outer, householdId, (context) =>
    setNameAndColour(context, householdId, memberId, chosen),
  );
}
