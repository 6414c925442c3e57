export type Billing = object;

export const billing: Billing = {};
