import { randomUUID } from 'node:crypto';

import type { NewHousehold, NewLogin } from '@pencilled/core/accounts';
import { type MemberColour, NO_SCHOOL_DETAILS } from '@pencilled/core/members';
import { addHours } from 'date-fns';

import { type Context, inTransaction } from '../context';
import { households } from '../db/tables/households';
import { insertMember } from '../family/members';
import { sealedHouseholdSchema } from '../household/households';
import { startLogin } from './logins';

/** From the end of the palette, which leaves its brightest colours for the children. */
const OWNER_COLOUR: MemberColour = '#7986cb';

export function createHousehold(outer: Context, input: NewHousehold): Promise<NewLogin> {
  const { language, timeZone, displayName, deviceName } = input;
  const householdId = randomUUID();
  const ownerId = randomUUID();

  return inTransaction(outer, async (context) => {
    const now = context.clock.now();
    await context.db.insert(households).values({
      id: householdId,
      sealed: context.sealer.seal(sealedHouseholdSchema, input),
      language,
      timeZone,
      ownerId,
      subscriptionExpiresAt: addHours(now, context.trialDays * 24),
      createdAt: now,
    });
    await insertMember(context, {
      id: ownerId,
      householdId,
      role: 'parent',
      profile: { ...NO_SCHOOL_DETAILS, displayName, colour: OWNER_COLOUR },
    });
    return startLogin(context, { householdId, memberId: ownerId }, deviceName);
  });
}
