import type { NewLogin } from '@pencilled/core/accounts';
import { z } from 'zod';
import { create } from 'zustand';

import { SETUP_STEPS, type SetupStep } from '@/constants/onboarding';
import { services } from '@/services/device/services';
import { parseStored } from '@/services/storage';
import type { Stop } from '@/utils/emitter';

import { signIn, signOuts, useSession } from './session-store';

const setupSchema = z.object({
  isSettingUp: z.boolean(),
  loginId: z.string(),
  recoveryCode: z.string(),
  steps: z.array(z.enum(SETUP_STEPS)).readonly(),
  stepIndex: z.int(),
});
type Setup = z.infer<typeof setupSchema>;

const SETUP_KEY = 'setup';
const NO_SETUP: Setup = {
  isSettingUp: false,
  loginId: '',
  recoveryCode: '',
  steps: [],
  stepIndex: 0,
};

/** The steps between a new login and the app itself. */
export const useSetup = create<Setup>(() => NO_SETUP);

/** In the secure store, since it holds the recovery code until that has been offered. */
function save(setup: Setup): Promise<void> {
  useSetup.setState(setup);
  return services().secureStore.write(SETUP_KEY, JSON.stringify(setup));
}

export async function beginSetup(
  { credentials, recoveryCode }: NewLogin,
  steps: readonly SetupStep[],
): Promise<void> {
  await save({
    isSettingUp: true,
    loginId: credentials.loginId,
    recoveryCode,
    steps,
    stepIndex: 0,
  });
  await signIn(credentials);
}

export function reachStep(stepIndex: number): Promise<void> {
  return save({ ...useSetup.getState(), stepIndex });
}

export function endSetup(): Promise<void> {
  useSetup.setState(NO_SETUP);
  return services().secureStore.remove(SETUP_KEY);
}

export async function startSetup(): Promise<Stop> {
  const stored = parseStored(setupSchema, await services().secureStore.read(SETUP_KEY));
  const isOurs = stored && stored.loginId === useSession.getState().credentials?.loginId;
  if (isOurs) useSetup.setState(stored);
  else await endSetup();
  return signOuts.on(endSetup);
}
