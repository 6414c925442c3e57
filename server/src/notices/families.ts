import { profileSchema } from '@pencilled/core/members';
import { inArray } from 'drizzle-orm';

import { type Audience, isInAudience, toViewer, type Viewer } from '../access';
import type { Context } from '../context';
import type { HouseholdRow } from '../db/tables/households';
import { type MemberRow, members } from '../db/tables/members';
import { listMemberRows } from '../family/members';
import { WORDING, type Wording } from './wording';

/** A household with all that writing a notice to it takes. */
export interface Family {
  readonly household: HouseholdRow;
  readonly members: readonly (MemberRow & Viewer)[];
  readonly words: Wording;
  nameOf(memberId: string): string;
}

const sealedNameSchema = profileSchema.pick({ displayName: true });

/** Sorts rows that were loaded for many households at once, and returns the look-up. */
export function byHousehold<Row extends { readonly householdId: string }>(
  rows: readonly Row[],
): (household: HouseholdRow) => Row[] {
  const groups = new Map<string, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.householdId) ?? [];
    group.push(row);
    groups.set(row.householdId, group);
  }
  return ({ id }) => groups.get(id) ?? [];
}

function toFamily(
  { sealer, clock }: Context,
  household: HouseholdRow,
  rows: readonly MemberRow[],
): Family {
  const now = clock.now();
  return {
    household,
    members: rows.map((row) => ({ ...row, ...toViewer(row, household, now) })),
    words: WORDING[household.language],
    nameOf(memberId) {
      const row = rows.find(({ id }) => id === memberId);
      return row ? sealer.open(sealedNameSchema, row.sealed).displayName : '';
    },
  };
}

export async function loadFamily(context: Context, { household }: Viewer): Promise<Family> {
  return toFamily(context, household, await listMemberRows(context, household.id));
}

export async function loadFamilies(
  context: Context,
  households: readonly HouseholdRow[],
): Promise<Family[]> {
  const ids = households.map(({ id }) => id);
  const membersOf = byHousehold(
    await context.db
      .select()
      .from(members)
      .where(inArray(members.householdId, ids))
      .orderBy(members.position),
  );
  return households.map((household) => toFamily(context, household, membersOf(household)));
}

export function idsOf(families: readonly Family[]): string[] {
  return families.map(({ household }) => household.id);
}

export function membersIn(family: Family, audience: Audience): Viewer[] {
  return family.members.filter((member) => isInAudience(member, audience));
}
