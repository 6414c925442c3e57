import { z } from 'zod';

/** Parents are told this long before the subscription ends. */
export const SUBSCRIPTION_WARNING_DAYS = 7;

export const subscriptionSchema = z.object({ status: z.enum(['active', 'expired']) });
export type Subscription = z.infer<typeof subscriptionSchema>;
export type SubscriptionStatus = Subscription['status'];
