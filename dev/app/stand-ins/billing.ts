export type BillingStandIn = object;

export const createBillingStandIn = (): BillingStandIn => ({});
