import { randomUUID } from 'node:crypto';

import type { NewLogin } from '@pencilled/core/accounts';
import type { Profile, Role } from '@pencilled/core/members';
import { startLogin } from '@pencilled/server/accounts/logins';
import type { Context } from '@pencilled/server/context';
import { members } from '@pencilled/server/db/tables/members';
import { insertMember } from '@pencilled/server/family/members';
import { eq } from 'drizzle-orm';

export type Person = Partial<Profile> & Pick<Profile, 'displayName' | 'colour'> & { role: Role };

/** Adds a member who is already signed in on one phone, with no invite. */
export async function addSignedInMember(
  context: Context,
  householdId: string,
  { role, ...known }: Person,
): Promise<NewLogin> {
  const id = randomUUID();
  const profile = { otherNames: [], classes: [], birthDate: null, ...known };
  await insertMember(context, { id, householdId, role, profile });
  return startLogin(context, { householdId, memberId: id }, 'Pixel 9');
}

export async function consentForEveryone(
  { db, clock }: Context,
  householdId: string,
): Promise<void> {
  await db
    .update(members)
    .set({ aiConsentAt: clock.now(), aiPermittedAt: clock.now() })
    .where(eq(members.householdId, householdId));
}
