import { subscriptionSchema, type SubscriptionStatus } from '@pencilled/core/subscription';

import { api } from '../api';

export type PurchaseOutcome = 'purchased' | 'unavailable';

export interface Billing {
  getStatus(): Promise<SubscriptionStatus>;
  purchase(): Promise<PurchaseOutcome>;
}

/** There is no store to ask, so the server's operator extends a subscription. */
export const billing: Billing = {
  getStatus: async () => (await api.get('/subscription', subscriptionSchema)).status,
  purchase: async () => 'unavailable',
};
