import { eq } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { members } from '../db/tables/members';
import { requireMembers } from '../family/require-members';
import { changeHousehold } from '../household/changes';

export function setConsent(outer: Context, viewer: Viewer, agreed: boolean): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async (context) => {
    await context.db
      .update(members)
      .set({ aiConsentAt: agreed ? context.clock.now() : null })
      .where(eq(members.id, viewer.id));
  });
}

export function setAiPermission(
  outer: Context,
  viewer: Viewer,
  childId: string,
  allowed: boolean,
): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async (context) => {
    await requireMembers(context, viewer.householdId, [childId], ['child']);
    await context.db
      .update(members)
      .set({ aiPermittedAt: allowed ? context.clock.now() : null })
      .where(eq(members.id, childId));
  });
}
