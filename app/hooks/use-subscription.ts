import { daysBetween, wallClockAt } from '@pencilled/core/days';
import { useMutation } from '@tanstack/react-query';

import type { PurchaseOutcome } from '@/services/device/billing';
import { services } from '@/services/device/services';
import { sync } from '@/stores/sync-store';

import { useFormatDay, useToday } from './use-days';
import { useSnapshot } from './use-snapshot';

interface SubscriptionTerm {
  readonly isActive: boolean;
  /** In words. */
  readonly lastDay: string;
  readonly daysLeft: number;
}

interface Purchase {
  readonly start: () => void;
  readonly isBusy: boolean;
  readonly isUnavailable: boolean;
  readonly error: unknown;
}

export function useSubscription(): SubscriptionTerm {
  const household = useSnapshot((snapshot) => snapshot.household);
  const today = useToday();
  const formatDay = useFormatDay();
  const { day } = wallClockAt(new Date(household.subscriptionExpiresAt), household.timeZone);
  return {
    isActive: household.subscriptionActive,
    lastDay: formatDay(day, 'date'),
    daysLeft: daysBetween(today, day),
  };
}

export function usePurchase(onPurchased: () => void): Purchase {
  const { isActive } = useSubscription();

  async function purchase(): Promise<PurchaseOutcome> {
    const { billing } = services();
    // The other parent may have renewed it a moment ago, and one covers the family.
    const isRenewed = !isActive && (await billing.getStatus()) === 'active';
    const outcome = isRenewed ? 'purchased' : await billing.purchase();
    await sync();
    return outcome;
  }

  const purchasing = useMutation({ mutationFn: purchase });
  return {
    start: () =>
      purchasing.mutate(undefined, {
        onSuccess: (outcome) => outcome === 'purchased' && onPurchased(),
      }),
    isBusy: purchasing.isPending,
    isUnavailable: purchasing.data === 'unavailable',
    error: purchasing.error,
  };
}
