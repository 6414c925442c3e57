import { nothingSchema } from '@pencilled/core/fields';
import { subscriptionSchema } from '@pencilled/core/subscription';
import type { Routes } from '@pencilled/server/http/server';
import {
  extendSubscription,
  setSubscriptionEnd,
} from '@pencilled/server/subscription/subscription';

const PURCHASED_DAYS = 30;

/** Stands in for a store that tells the server of a purchase or a lapse. */
export const billingRoutes: Routes = (server, context) => {
  server.put('/dev/subscription', {
    config: { action: 'useOwnAccount' },
    schema: { body: subscriptionSchema, response: { 200: nothingSchema } },
    handler: ({ member, body }) =>
      body.status === 'active'
        ? extendSubscription(context, member.householdId, PURCHASED_DAYS)
        : setSubscriptionEnd(context, member.householdId, context.clock.now()),
  });
};
