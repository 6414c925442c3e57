import { nothingSchema } from '@pencilled/core/fields';
import { unlockSchema } from '@pencilled/core/unlock';
import { millisecondsInMinute } from 'date-fns/constants';
import type { AppStateStatus } from 'react-native';
import { create } from 'zustand';

import { api, refusals, tokens, unlockedApi } from '@/services/api';
import { services } from '@/services/device/services';
import { askForOwner } from '@/services/owner-prompt';
import { forgetUnlockedQueries } from '@/services/queries';
import { type Stop, stopAll } from '@/utils/emitter';
import { Failure } from '@/utils/failure';

import { signOuts, useSession } from './session-store';

export type UnlockOutcome = 'unlocked' | 'refused' | 'noScreenLock';

const IDLE_MS = 2 * millisecondsInMinute;
const RENEWAL_MS = millisecondsInMinute;

/** `isCovered` hides an unlocked screen while the app switcher or a system prompt is over it. */
export const useLock = create(() => ({ isUnlocked: false, isCovered: false }));

let idleTimer: ReturnType<typeof setTimeout> | undefined;
let renewalTimer: ReturnType<typeof setInterval> | undefined;

/** Locking forgets: the token, what it loaded, and any answer still on its way. */
export function lock(): void {
  tokens.unlock = undefined;
  clearTimeout(idleTimer);
  clearInterval(renewalTimer);
  if (!useLock.getState().isUnlocked) return;
  useLock.setState({ isUnlocked: false, isCovered: false });
  forgetUnlockedQueries();
  void services().screenGuard.lower();
}

/** A touch or a keystroke starts the idle time afresh. */
export function noteActivity(): void {
  if (!useLock.getState().isUnlocked) return;
  clearTimeout(idleTimer);
  idleTimer = setTimeout(lock, IDLE_MS);
}

async function fetchUnlockToken(): Promise<void> {
  const vaultKey = useSession.getState().credentials?.vaultKey;
  tokens.unlock = (await api.post('/unlock', unlockSchema, { vaultKey })).unlockToken;
}

function renewUnlockToken(): void {
  // One that fails is tried again a minute later, well before the token lapses.
  unlockedApi.post('/unlock/renewal', nothingSchema).catch(() => undefined);
}

export async function unlock(): Promise<UnlockOutcome> {
  if (useLock.getState().isUnlocked) return 'unlocked';
  const answer = await askForOwner();
  if (answer !== 'passed') return answer;

  await fetchUnlockToken();
  useLock.setState({ isUnlocked: true });
  void services().screenGuard.raise();
  renewalTimer = setInterval(renewUnlockToken, RENEWAL_MS);
  noteActivity();
  return 'unlocked';
}

/**
 * Asks for the phone's owner, then does one thing that needs unlock, such as making a code. On a
 * phone with no screen lock the caller's own confirmation has to do, and the vault stays shut.
 */
export async function withUnlock<Result>(work: () => Promise<Result>): Promise<Result> {
  if (useLock.getState().isUnlocked) return work();
  if ((await askForOwner()) === 'refused') throw new Failure('locked');
  await fetchUnlockToken();
  return work().finally(lock);
}

/** Face ID itself makes the app inactive, so that state only covers the screen. */
function followAppState(state: AppStateStatus): void {
  if (state === 'background') return lock();
  useLock.setState(({ isUnlocked }) => ({ isCovered: isUnlocked && state === 'inactive' }));
}

export function startLock(): Stop {
  return stopAll([
    services().appEvents.onAppState(followAppState),
    refusals.on(({ code }) => code === 'needsUnlock' && lock()),
    signOuts.on(lock),
    lock,
  ]);
}
