import { type Day, hasReachedAge } from '@pencilled/core/days';
import {
  isChild,
  type Member,
  type Profile,
  profileSchema,
  type Role,
} from '@pencilled/core/members';
import { eq } from 'drizzle-orm';

import { memberAsSeenBy, toViewer, type Viewer } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { households } from '../db/tables/households';
import { type MemberRow, members } from '../db/tables/members';

const AGE_OF_OWN_CONSENT = 16;

const sealedMemberSchema = profileSchema.pick({
  displayName: true,
  otherNames: true,
  classes: true,
});

interface NewMember {
  readonly id: string;
  readonly householdId: string;
  readonly role: Role;
  readonly profile: Profile;
}

/** A child whose birth date is unknown counts as under 16, which is the safer mistake. */
export function isUnder16(row: MemberRow, today: Day): boolean {
  if (!isChild(row)) return false;
  return row.birthDate === null || !hasReachedAge(row.birthDate, AGE_OF_OWN_CONSENT, today);
}

function toMember({ sealer }: Context, row: MemberRow, today: Day): Member {
  return {
    ...sealer.open(sealedMemberSchema, row.sealed),
    id: row.id,
    role: row.role,
    colour: row.colour,
    birthDate: row.birthDate,
    isUnder16: isUnder16(row, today),
    hasAiPermission: row.aiPermittedAt !== null,
    createdAt: row.createdAt.toISOString(),
  };
}

export function listMemberRows({ db }: Context, householdId: string): Promise<MemberRow[]> {
  return db
    .select()
    .from(members)
    .where(eq(members.householdId, householdId))
    .orderBy(members.position);
}

export async function listMembers(context: Context, viewer: Viewer): Promise<Member[]> {
  const rows = await listMemberRows(context, viewer.householdId);
  return rows.map((row) => memberAsSeenBy(viewer, toMember(context, row, viewer.today)));
}

/** For a job that acts on a member's behalf, with no request behind it. */
export async function loadViewer({ db, clock }: Context, memberId: string): Promise<Viewer> {
  const rows = await db
    .select({ member: members, household: households })
    .from(members)
    .innerJoin(households, eq(households.id, members.householdId))
    .where(eq(members.id, memberId));
  const { member, household } = onlyRow(rows);
  return toViewer(member, household, clock.now());
}

export async function insertMember(
  { db, sealer, clock }: Context,
  { profile, ...member }: NewMember,
): Promise<void> {
  await db.insert(members).values({
    ...member,
    sealed: sealer.seal(sealedMemberSchema, profile),
    colour: profile.colour,
    birthDate: profile.birthDate,
    createdAt: clock.now(),
  });
}
