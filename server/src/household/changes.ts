import { eq, sql } from 'drizzle-orm';

import { WHOLE_HOUSEHOLD } from '../access';
import { type Context, inTransaction } from '../context';
import { households } from '../db/tables/households';
import { publish } from '../live/publish';

/**
 * Runs a write that the family can see: in one transaction, with a new snapshot revision and a
 * frame to every phone. The household's row is locked first, so such writes take turns.
 * Nothing in a private space may go through here.
 */
export function changeHousehold<Result>(
  outer: Context,
  householdId: string,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  return inTransaction(outer, async (context) => {
    await context.db
      .update(households)
      .set({ revision: sql`${households.revision} + 1` })
      .where(eq(households.id, householdId));
    const result = await work(context);
    await publish(context, householdId, WHOLE_HOUSEHOLD, {
      type: 'household.changed',
      id: householdId,
    });
    return result;
  });
}
