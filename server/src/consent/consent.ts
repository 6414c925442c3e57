import { eq } from 'drizzle-orm';

import type { Viewer } from '../access';
import { cancelAnswers } from '../chat/fail-messages';
import type { Context } from '../context';
import { members } from '../db/tables/members';
import { requireMembers } from '../family/require-members';
import { changeHousehold } from '../household/changes';
import { cancelReading } from '../inbox/attempts';

/** The last consenting parent's withdrawal stops everyone, so the whole household is gone through. */
export async function cancelWhatIsNoLongerAllowed(
  context: Context,
  householdId: string,
): Promise<void> {
  await cancelReading(context, householdId);
  await cancelAnswers(context, householdId);
}

export function setConsent(outer: Context, viewer: Viewer, agreed: boolean): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async (context) => {
    await context.db
      .update(members)
      .set({ aiConsentAt: agreed ? context.clock.now() : null, aiConsentTo: context.modelProvider })
      .where(eq(members.id, viewer.id));
    if (!agreed) await cancelWhatIsNoLongerAllowed(context, viewer.householdId);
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
    if (!allowed) await cancelWhatIsNoLongerAllowed(context, viewer.householdId);
  });
}
