import { nothingSchema } from '@pencilled/core/fields';
import type { SubscriptionStatus } from '@pencilled/core/subscription';

import { api } from '@/services/api';
import { type Billing, billing } from '@/services/device/billing';

export interface BillingStandIn extends Billing {
  /** Ends the signed-in household's subscription now, or adds 30 days to it. */
  setStatus(status: SubscriptionStatus): Promise<void>;
}

function setStatus(status: SubscriptionStatus): Promise<void> {
  return api.put('/dev/subscription', nothingSchema, { status });
}

export function createBillingStandIn(): BillingStandIn {
  return {
    ...billing,
    setStatus,
    async purchase() {
      await setStatus('active');
      return 'purchased';
    },
  };
}
