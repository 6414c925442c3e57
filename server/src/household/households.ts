import {
  type Household,
  type HouseholdFields,
  householdFieldsSchema,
} from '@pencilled/core/households';
import { eq } from 'drizzle-orm';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { onlyRow } from '../db/rows';
import { type HouseholdRow, households } from '../db/tables/households';
import { changeHousehold } from './changes';

export const sealedHouseholdSchema = householdFieldsSchema.pick({ name: true });

export function isSubscribed(household: HouseholdRow, now: Date): boolean {
  return household.subscriptionExpiresAt > now;
}

export function toHousehold(
  { sealer, clock, modelProvider }: Context,
  row: HouseholdRow,
): Household {
  return {
    ...sealer.open(sealedHouseholdSchema, row.sealed),
    id: row.id,
    language: row.language,
    timeZone: row.timeZone,
    ownerId: row.ownerId,
    subscriptionActive: isSubscribed(row, clock.now()),
    subscriptionExpiresAt: row.subscriptionExpiresAt.toISOString(),
    modelProvider,
  };
}

export async function loadHousehold({ db }: Context, id: string): Promise<HouseholdRow> {
  return onlyRow(await db.select().from(households).where(eq(households.id, id)));
}

/** Events hold wall-clock times, so in a new zone 17:00 is still 17:00. */
export function editHousehold(
  outer: Context,
  viewer: Viewer,
  changes: Partial<HouseholdFields>,
): Promise<void> {
  return changeHousehold(outer, viewer.householdId, async (context) => {
    const present = toHousehold(context, await loadHousehold(context, viewer.householdId));
    const { name, language, timeZone } = { ...present, ...changes };
    await context.db
      .update(households)
      .set({ sealed: context.sealer.seal(sealedHouseholdSchema, { name }), language, timeZone })
      .where(eq(households.id, viewer.householdId));
  });
}
