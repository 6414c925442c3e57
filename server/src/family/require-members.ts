import type { Role } from '@pencilled/core/members';

import type { Context } from '../context';
import { Refusal } from '../refusal';
import { listMemberRows } from './members';

/** Refuses ids from a request unless each is a member of the household in one of the roles. */
export async function requireMembers(
  context: Context,
  householdId: string,
  ids: readonly string[],
  roles: readonly Role[],
): Promise<void> {
  if (ids.length === 0) return;
  const family = await listMemberRows(context, householdId);
  const allowed = family.filter(({ role }) => roles.includes(role)).map(({ id }) => id);
  if (!ids.every((id) => allowed.includes(id))) throw new Refusal('unknownMember');
}
