import type { Snapshot } from '@pencilled/core/snapshot';
import { create } from 'zustand';

import { reachability } from '@/services/api';
import { services } from '@/services/device/services';
import { createEmitter, type Stop, stopAll } from '@/utils/emitter';
import { type Failure, toFailure } from '@/utils/failure';

import { refreshSnapshot } from './household-store';
import { useSession } from './session-store';

interface SyncState {
  readonly isOnline: boolean;
  /** Why the last sync did not finish. */
  readonly failure?: Failure;
}

export const useSync = create<SyncState>(() => ({ isOnline: true }));

/** The server's snapshot, after each sync that reached it. The sync waits for the listeners. */
export const syncs = createEmitter<Snapshot>();

let latest = Promise.resolve();
let isOneWaiting = false;

async function syncOnce(): Promise<void> {
  isOneWaiting = false;
  const { credentials } = useSession.getState();
  if (!credentials) return;
  try {
    await syncs.emit(await refreshSnapshot(credentials.loginId));
    useSync.setState({ failure: undefined });
  } catch (error) {
    useSync.setState({ failure: toFailure(error) });
  }
}

/** One sync runs at a time, and all who ask meanwhile share the next. It never rejects. */
export function sync(): Promise<void> {
  if (!isOneWaiting) latest = latest.then(syncOnce);
  isOneWaiting = true;
  return latest;
}

export function startSync(): Stop {
  const setOnline = (isOnline: boolean): void => useSync.setState({ isOnline });
  useSync.setState({ isOnline: true }, true);
  return stopAll([reachability.on(setOnline), services().appEvents.onConnection(setOnline)]);
}
