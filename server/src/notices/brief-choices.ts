import type { BriefChoices } from '@pencilled/core/notices';
import { eq } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { members } from '../db/tables/members';
import { changeHousehold } from '../household/changes';

export function chooseBriefs(outer: Context, viewer: Viewer, choices: BriefChoices): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async ({ db }) => {
    await db.update(members).set(choices).where(eq(members.id, viewer.id));
  });
}
