import { eq } from 'drizzle-orm';

import type { Database } from '../db/connect';
import { members } from '../db/tables/members';
import { publish } from '../live/publish';

export interface PushPayload {
  readonly key: string;
  readonly title: string;
  readonly body: string;
}

export interface Push {
  send(memberId: string, payload: PushPayload): Promise<void>;
}

/** Nudges the member's phones to sync, which fetches the notice and shows it. */
export function createSocketPush(db: Database): Push {
  return {
    async send(memberId) {
      const [member] = await db.select().from(members).where(eq(members.id, memberId));
      if (!member) return;
      const frame = { type: 'household.changed', id: member.householdId } as const;
      await publish({ db }, member.householdId, [{ memberId }], frame);
    },
  };
}
