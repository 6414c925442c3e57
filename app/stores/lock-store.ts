import { nothingSchema } from '@pencilled/core/fields';
import { unlockSchema } from '@pencilled/core/unlock';
import { millisecondsInMinute } from 'date-fns/constants';
import type { AppStateStatus } from 'react-native';
import { create } from 'zustand';

import { api, refusals, tokens, unlockedApi } from '@/services/api';
import { services } from '@/services/device/services';
import { askForOwner, forgetFailedPrompts } from '@/services/owner-prompt';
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
let appState: AppStateStatus = 'active';
let timesLocked = 0;
let isGuardUp = false;
let unlocking: Promise<UnlockOutcome> | undefined;

/** The guard stays up while the app is away: the system may still picture what was last drawn. */
function setUnlocked(isUnlocked: boolean): void {
  useLock.setState({ isUnlocked, isCovered: isUnlocked && appState !== 'active' });

  const needsGuard = isUnlocked || (isGuardUp && appState !== 'active');
  if (needsGuard === isGuardUp) return;
  isGuardUp = needsGuard;
  const { screenGuard, crashReports } = services();
  (needsGuard ? screenGuard.raise() : screenGuard.lower()).catch(crashReports.report);
}

/** Locking forgets: the token, what it loaded, and any answer still on its way. */
export function lock(): void {
  timesLocked += 1;
  tokens.unlock = undefined;
  clearTimeout(idleTimer);
  clearInterval(renewalTimer);
  setUnlocked(false);
  forgetUnlockedQueries();
}

/** A touch or a keystroke starts the idle time afresh. */
export function noteActivity(): void {
  if (!useLock.getState().isUnlocked) return;
  clearTimeout(idleTimer);
  idleTimer = setTimeout(lock, IDLE_MS);
}

/** A token that comes after its owner has left the app is not for whoever holds the phone next. */
async function fetchUnlockToken(): Promise<void> {
  const timesLockedBefore = timesLocked;
  const vaultKey = useSession.getState().credentials?.vaultKey;
  const { unlockToken } = await api.post('/unlock', unlockSchema, { vaultKey });
  if (timesLocked !== timesLockedBefore || appState === 'background') throw new Failure('locked');
  tokens.unlock = unlockToken;
}

function renewUnlockToken(): void {
  // One that fails is tried again a minute later, well before the token lapses.
  unlockedApi.post('/unlock/renewal', nothingSchema).catch(() => undefined);
}

async function promptAndUnlock(): Promise<UnlockOutcome> {
  const answer = await askForOwner();
  if (answer !== 'passed') return answer;

  await fetchUnlockToken();
  setUnlocked(true);
  renewalTimer = setInterval(renewUnlockToken, RENEWAL_MS);
  noteActivity();
  return 'unlocked';
}

/** All who ask at once share one prompt, since a second token would void the first. */
export async function unlock(): Promise<UnlockOutcome> {
  if (useLock.getState().isUnlocked) return 'unlocked';
  unlocking ??= promptAndUnlock().finally(() => (unlocking = undefined));
  return unlocking;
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
  appState = state;
  if (state === 'background') lock();
  else setUnlocked(useLock.getState().isUnlocked);
}

export function startLock(): Stop {
  appState = 'active';
  isGuardUp = false;
  forgetFailedPrompts();
  return stopAll([
    services().appEvents.onAppState(followAppState),
    refusals.on(({ code }) => code === 'needsUnlock' && lock()),
    signOuts.on(lock),
    lock,
  ]);
}
