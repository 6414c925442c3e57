import { type Household, householdFieldsSchema } from '@pencilled/core/households';

import type { Context } from '../context';
import type { HouseholdRow } from '../db/tables/households';

export const sealedHouseholdSchema = householdFieldsSchema.pick({ name: true });

export function isSubscribed(household: HouseholdRow, now: Date): boolean {
  return household.subscriptionExpiresAt > now;
}

export function toHousehold({ sealer, clock }: Context, row: HouseholdRow): Household {
  return {
    ...sealer.open(sealedHouseholdSchema, row.sealed),
    id: row.id,
    language: row.language,
    timeZone: row.timeZone,
    ownerId: row.ownerId,
    subscriptionActive: isSubscribed(row, clock.now()),
    subscriptionExpiresAt: row.subscriptionExpiresAt.toISOString(),
  };
}
