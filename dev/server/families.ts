import { randomUUID } from 'node:crypto';

import type { NewLogin } from '@pencilled/core/accounts';
import type { Language } from '@pencilled/core/fields';
import type { HouseholdFields } from '@pencilled/core/households';
import type { MemberColour, Profile, Role } from '@pencilled/core/members';
import { createHousehold } from '@pencilled/server/accounts/create-household';
import { startLogin } from '@pencilled/server/accounts/logins';
import type { Context } from '@pencilled/server/context';
import { members } from '@pencilled/server/db/tables/members';
import { insertMember, loadViewer } from '@pencilled/server/family/members';
import { eq } from 'drizzle-orm';

import { DEMO_LOGINS, type DemoPart } from '../demo-logins';

export interface Family {
  readonly householdId: string;
  readonly logins: Record<DemoPart, NewLogin>;
}

export interface FamilyOptions extends Partial<HouseholdFields> {
  /** Which demo family lends its names. */
  readonly cast?: Language;
  readonly consent?: boolean;
}

const CASTS = {
  en: {
    household: { name: 'The Volkovs', timeZone: 'Europe/London' },
    child: { otherNames: ['Маша'], classes: ['Year 3'], birthDate: '2019-03-10' },
    sibling: { otherNames: ['Лев'], classes: ['Year 6'], birthDate: '2016-06-02' },
  },
  ru: {
    household: { name: 'Семья Соколовых', timeZone: 'Europe/Moscow' },
    child: { otherNames: ['София', 'Sofiia'], classes: ['2А'], birthDate: '2018-09-21' },
    sibling: { otherNames: ['Artem'], classes: ['5Б'], birthDate: '2015-04-14' },
  },
};

/** Two parents, two children, a nanny and a driver, each signed in on one phone. */
export async function createFamily(
  context: Context,
  { cast = 'en', consent = true, ...household }: FamilyOptions = {},
): Promise<Family> {
  const parent = await createHousehold(context, {
    ...CASTS[cast].household,
    language: cast,
    displayName: DEMO_LOGINS[cast].parent.name,
    deviceName: 'iPhone',
    ...household,
  });
  const { householdId } = await loadViewer(context, parent.credentials.memberId);

  async function add(
    part: DemoPart,
    role: Role,
    colour: MemberColour,
    known: Partial<Profile> = {},
  ): Promise<NewLogin> {
    const id = randomUUID();
    const displayName = DEMO_LOGINS[cast][part].name;
    const profile = { displayName, colour, otherNames: [], classes: [], birthDate: null, ...known };
    await insertMember(context, { id, householdId, role, profile });
    const admittedBy = parent.credentials.memberId;
    return startLogin(context, { householdId, memberId: id, admittedBy }, 'Pixel 9');
  }

  const logins = {
    parent,
    otherParent: await add('otherParent', 'parent', '#4db6ac'),
    child: await add('child', 'child', '#f06292', CASTS[cast].child),
    sibling: await add('sibling', 'child', '#4fc3f7', CASTS[cast].sibling),
    nanny: await add('nanny', 'nanny', '#ba68c8'),
    driver: await add('driver', 'driver', '#ffb74d'),
  };
  if (consent) await consentForEveryone(context, householdId);
  return { householdId, logins };
}

async function consentForEveryone(
  { db, clock, modelProvider }: Context,
  householdId: string,
): Promise<void> {
  await db
    .update(members)
    .set({ aiConsentAt: clock.now(), aiConsentTo: modelProvider, aiPermittedAt: clock.now() })
    .where(eq(members.householdId, householdId));
}
