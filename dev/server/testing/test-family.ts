import type { NewLogin } from '@pencilled/core/accounts';
import type { HouseholdFields } from '@pencilled/core/households';
import { createHousehold } from '@pencilled/server/accounts/create-household';
import type { Context } from '@pencilled/server/context';
import { loadViewer } from '@pencilled/server/family/members';

import { addSignedInMember, consentForEveryone, type Person } from '../families';

export interface TestFamily {
  readonly householdId: string;
  readonly logins: Record<
    'parent' | 'otherParent' | 'child' | 'sibling' | 'nanny' | 'driver',
    NewLogin
  >;
}

export type TestFamilyOptions = Partial<HouseholdFields> & { readonly consent?: boolean };

const TOM: Person = { role: 'parent', displayName: 'Tom', colour: '#4db6ac' };
const ANNA: Person = { role: 'nanny', displayName: 'Anna', colour: '#ba68c8' };
const VIKTOR: Person = { role: 'driver', displayName: 'Viktor', colour: '#ffb74d' };
const MASHA: Person = {
  role: 'child',
  displayName: 'Masha',
  otherNames: ['Маша'],
  classes: ['Year 3'],
  birthDate: '2019-03-10',
  colour: '#f06292',
};
const LEO: Person = {
  role: 'child',
  displayName: 'Leo',
  otherNames: ['Лев'],
  classes: ['Year 6'],
  birthDate: '2016-06-02',
  colour: '#4fc3f7',
};

/** Elena's household in London: one of each role, a second parent and a second child. */
export async function createTestFamily(
  context: Context,
  { consent = true, ...household }: TestFamilyOptions = {},
): Promise<TestFamily> {
  const parent = await createHousehold(context, {
    name: 'The Volkovs',
    language: 'en',
    timeZone: 'Europe/London',
    displayName: 'Elena',
    deviceName: 'iPhone',
    ...household,
  });
  const { householdId } = await loadViewer(context, parent.credentials.memberId);
  const add = (person: Person): Promise<NewLogin> =>
    addSignedInMember(context, householdId, person);
  const logins = {
    parent,
    otherParent: await add(TOM),
    child: await add(MASHA),
    sibling: await add(LEO),
    nanny: await add(ANNA),
    driver: await add(VIKTOR),
  };
  if (consent) await consentForEveryone(context, householdId);
  return { householdId, logins };
}
