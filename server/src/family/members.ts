import { type Day, hasReachedAge } from '@pencilled/core/days';
import { MAX_MEMBERS } from '@pencilled/core/limits';
import {
  isChild,
  type Member,
  type Profile,
  profileSchema,
  type Role,
} from '@pencilled/core/members';
import { and, eq } from 'drizzle-orm';

import { memberAsSeenBy, toViewer, type Viewer } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { households } from '../db/tables/households';
import { type MemberRow, members } from '../db/tables/members';
import { Refusal } from '../refusal';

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

export function toProfile({ sealer }: Context, { sealed, colour, birthDate }: MemberRow): Profile {
  return { ...sealer.open(sealedMemberSchema, sealed), colour, birthDate };
}

function toProfileColumns(
  { sealer }: Context,
  profile: Profile,
): Pick<MemberRow, 'sealed' | 'colour' | 'birthDate'> {
  const { colour, birthDate } = profile;
  return { sealed: sealer.seal(sealedMemberSchema, profile), colour, birthDate };
}

function toMember(context: Context, row: MemberRow, today: Day): Member {
  return {
    ...toProfile(context, row),
    id: row.id,
    role: row.role,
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

export function membersSeenBy(context: Context, viewer: Viewer, rows: MemberRow[]): Member[] {
  return rows.map((row) => memberAsSeenBy(viewer, toMember(context, row, viewer.today)));
}

export async function listMembers(context: Context, viewer: Viewer): Promise<Member[]> {
  return membersSeenBy(context, viewer, await listMemberRows(context, viewer.householdId));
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

export async function findMember(
  { db }: Context,
  householdId: string,
  id: string,
): Promise<MemberRow> {
  const isThem = and(eq(members.householdId, householdId), eq(members.id, id));
  return onlyRow(await db.select().from(members).where(isThem));
}

export async function findChild(
  context: Context,
  householdId: string,
  id: string,
): Promise<MemberRow> {
  const member = await findMember(context, householdId, id);
  if (!isChild(member)) throw new Refusal('notFound');
  return member;
}

export async function requireRoomForMember({ db }: Context, householdId: string): Promise<void> {
  const count = await db.$count(members, eq(members.householdId, householdId));
  if (count >= MAX_MEMBERS) throw new Refusal('tooManyMembers');
}

export async function insertMember(
  context: Context,
  { profile, ...member }: NewMember,
): Promise<void> {
  await requireRoomForMember(context, member.householdId);
  await context.db
    .insert(members)
    .values({ ...member, ...toProfileColumns(context, profile), createdAt: context.clock.now() });
}

export async function updateProfile(
  context: Context,
  { id }: MemberRow,
  profile: Profile,
): Promise<void> {
  await context.db
    .update(members)
    .set(toProfileColumns(context, profile))
    .where(eq(members.id, id));
}
