import type { Subscription } from '@pencilled/core/subscription';
import { addHours, max } from 'date-fns';
import { eq } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { households } from '../db/tables/households';
import { changeHousehold } from '../household/changes';
import { isSubscribed, loadHousehold } from '../household/households';

export function subscriptionOf({ clock }: Context, { household }: Viewer): Subscription {
  return { status: isSubscribed(household, clock.now()) ? 'active' : 'expired' };
}

/** No production route leads here: the server never takes a phone's word for a purchase. */
export function setSubscriptionEnd(outer: Context, householdId: string, end: Date): Promise<void> {
  return changeHousehold(outer, householdId, async ({ db }) => {
    await db
      .update(households)
      .set({ subscriptionExpiresAt: end })
      .where(eq(households.id, householdId));
  });
}

/** Adds days to a running subscription, or counts them from now if it has ended. */
export function extendSubscription(
  outer: Context,
  householdId: string,
  days: number,
): Promise<void> {
  return changeHousehold(outer, householdId, async (context) => {
    const { subscriptionExpiresAt } = await loadHousehold(context, householdId);
    const start = max([subscriptionExpiresAt, context.clock.now()]);
    await setSubscriptionEnd(context, householdId, addHours(start, days * 24));
  });
}
