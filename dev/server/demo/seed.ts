import { normaliseCode } from '@pencilled/core/codes';
import type { Language } from '@pencilled/core/fields';
import { buildServer } from '@pencilled/server/app';
import type { Context, Dependencies } from '@pencilled/server/context';
import { logins } from '@pencilled/server/db/tables/accounts';
import { loadViewer } from '@pencilled/server/family/members';
import { hashSecret } from '@pencilled/server/secrets';
import { subHours } from 'date-fns';
import { eq } from 'drizzle-orm';

import { DEMO_LOGINS, DEMO_PARTS, type DemoPart } from '../../demo-logins';
import { createFamily, type Family } from '../families';
import { createOfflineModel } from '../offline-reader/offline-model';
import { runQueuedJobs } from '../queued-jobs';
import { seedCalendar } from './calendar';
import { seedChats } from './chats';
import { type Demo, toDemoPerson } from './demo';
import { seedFamilyRecords } from './family-records';
import { seedLetters } from './letters';
import { seedVault } from './vault';

const STEPS = [seedFamilyRecords, seedCalendar, seedVault, seedLetters, seedChats];

function recoveryHashOf(language: Language, part: DemoPart): Buffer {
  return hashSecret(normaliseCode(DEMO_LOGINS[language][part].code));
}

export async function hasDemoFamily({ db }: Context, language: Language): Promise<boolean> {
  return (await db.$count(logins, eq(logins.recoveryHash, recoveryHashOf(language, 'parent')))) > 0;
}

/** Always reads with the offline reader, so seeding sends nothing to a hosted model. */
export async function seedDemoFamily(given: Dependencies, language: Language): Promise<Family> {
  let hoursBack = 0;
  const clock = { now: () => subHours(given.clock.now(), hoursBack) };
  const dependencies = { ...given, clock, model: createOfflineModel() };
  const server = await buildServer(dependencies);
  const family = await createFamily(dependencies, { cast: language });
  const demo: Demo = {
    language,
    today: (await loadViewer(dependencies, family.logins.parent.credentials.memberId)).today,
    person: (part) => toDemoPerson(server, family.logins[part].credentials),
    turnClockBack(hours) {
      hoursBack = hours;
    },
    runQueuedJobs: () => runQueuedJobs(dependencies),
  };
  try {
    for (const step of STEPS) await step(demo);
  } finally {
    await server.close();
  }

  // The codes come last, so a family that has them is whole.
  for (const part of DEMO_PARTS) {
    await dependencies.db
      .update(logins)
      .set({ recoveryHash: recoveryHashOf(language, part), recoverySavedAt: given.clock.now() })
      .where(eq(logins.id, family.logins[part].credentials.loginId));
  }
  return family;
}
