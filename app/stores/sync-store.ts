import type { Snapshot } from '@pencilled/core/snapshot';
import { create } from 'zustand';

import { reachability } from '@/services/api';
import { services } from '@/services/device/services';
import { refetchTopic } from '@/services/queries';
import { waitBeforeRetry } from '@/utils/backoff';
import { createEmitter, type Stop, stopAll } from '@/utils/emitter';
import { type Failure, toFailure } from '@/utils/failure';
import { oneAtATime } from '@/utils/one-at-a-time';

import { fetchSnapshot, replaceSnapshot } from './household-store';
import { forgetSentEntries, sendOutbox, startOutbox, waitingEntries } from './outbox-queue';
import { useSession } from './session-store';

interface SyncState {
  readonly isOnline: boolean;
  /** Why the last sync did not finish. */
  readonly failure?: Failure;
}

export const useSync = create<SyncState>(() => ({ isOnline: true }));

/** The server's snapshot, after each sync that reached it. The sync waits for the listeners. */
export const syncs = createEmitter<Snapshot>();

let failuresInARow = 0;
let retry: ReturnType<typeof setTimeout> | undefined;

async function sendAndFetch(loginId: string): Promise<void> {
  const holdUp = await sendOutbox();
  // With no answer the write may have gone through, and a snapshot could then show it twice.
  if (holdUp?.code === 'offline' || holdUp?.code === 'signedOut') throw holdUp;

  const fetched = await fetchSnapshot();
  // A week outside the snapshot must hold the sent writes too before they are forgotten.
  await refetchTopic('events');
  await Promise.all([replaceSnapshot(loginId, fetched, waitingEntries()), forgetSentEntries()]);
  if (useSession.getState().credentials?.loginId === loginId) await syncs.emit(fetched.served);
  if (holdUp) throw holdUp;
}

/** One sync runs at a time, and one that fails is tried again. It never rejects. */
export const sync = oneAtATime(async () => {
  clearTimeout(retry);
  const { credentials } = useSession.getState();
  if (!credentials) return;

  const failure = await sendAndFetch(credentials.loginId).then(() => undefined, toFailure);
  if (useSession.getState().credentials !== credentials) return;
  useSync.setState({ failure });
  failuresInARow = failure ? failuresInARow + 1 : 0;
  if (failure) retry = setTimeout(sync, waitBeforeRetry(failuresInARow));
});

export async function startSync(): Promise<Stop> {
  const setOnline = (isOnline: boolean): void => useSync.setState({ isOnline });
  useSync.setState({ isOnline: true }, true);
  failuresInARow = 0;
  return stopAll([
    await startOutbox(),
    reachability.on(setOnline),
    services().appEvents.onConnection(setOnline),
    () => clearTimeout(retry),
  ]);
}
