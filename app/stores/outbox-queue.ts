import { create } from 'zustand';

import { api } from '@/services/api';
import {
  loadEntries,
  type OutboxEntry,
  removeAllEntries,
  removeEntries,
  saveEntries,
} from '@/services/outbox-entries';
import { afterFailure, heldBackBy, isUnderWay, isWaiting } from '@/services/outbox-rules';
import { requestFor } from '@/services/writes';
import type { Stop } from '@/utils/emitter';
import { type Failure, toFailure } from '@/utils/failure';

import { showQueued } from './household-store';
import { signOuts, useSession } from './session-store';

export interface OutboxState {
  /** The signed-in login's entries, oldest first. */
  readonly entries: readonly OutboxEntry[];
  /** What has left the outbox since the app started. A page that loads on demand may lag behind. */
  readonly delivered: readonly OutboxEntry[];
}

type NewEntry = Pick<OutboxEntry, 'loginId' | 'queuedAt' | 'write' | 'title'>;

const EMPTY: OutboxState = { entries: [], delivered: [] };

export const useOutbox = create<OutboxState>(() => EMPTY);

let lastPosition = 0;

export function showOutbox(): void {
  showQueued(useOutbox.getState().entries.filter(isUnderWay));
}

export function waitingEntries(): OutboxEntry[] {
  return useOutbox.getState().entries.filter(isWaiting);
}

function isOwn({ loginId }: OutboxEntry): boolean {
  return loginId === useSession.getState().credentials?.loginId;
}

/** Entries are stored before anything shows them. */
export async function appendEntries(added: readonly NewEntry[]): Promise<void> {
  const stored = added.map((entry): OutboxEntry => {
    lastPosition += 1;
    return { ...entry, position: lastPosition, state: 'waiting', serverFaults: 0, reason: null };
  });
  await saveEntries(stored);
  useOutbox.setState(({ entries }) => ({ entries: [...entries, ...stored.filter(isOwn)] }));
}

async function updateEntries(changed: readonly OutboxEntry[]): Promise<void> {
  const entries = useOutbox
    .getState()
    .entries.map((entry) => changed.find(({ position }) => position === entry.position) ?? entry);
  useOutbox.setState({ entries });
  // A sign-out may have erased an entry while it was being sent.
  await saveEntries(entries.filter((entry) => changed.includes(entry)));
}

export async function discardEntries(discarded: readonly OutboxEntry[]): Promise<void> {
  const isKept = (entry: OutboxEntry): boolean => !discarded.includes(entry);
  useOutbox.setState(({ entries }) => ({ entries: entries.filter(isKept) }));
  await removeEntries(discarded);
}

/** For when a snapshot that holds them has arrived. */
export async function forgetSentEntries(): Promise<void> {
  const { entries, delivered } = useOutbox.getState();
  const sent = entries.filter(({ state }) => state === 'sent');
  if (sent.length === 0) return;
  useOutbox.setState({ delivered: [...delivered, ...sent] });
  await discardEntries(sent);
}

/** Gives the failure if the entry has to wait, since all behind it then wait too. */
async function sendEntry(entry: OutboxEntry): Promise<Failure | undefined> {
  const failure = await api.send(requestFor(entry.write)).then(() => undefined, toFailure);
  const next: OutboxEntry = failure ? afterFailure(entry, failure) : { ...entry, state: 'sent' };
  if (isUnderWay(next)) {
    if (next !== entry) await updateEntries([next]);
    return failure;
  }
  await updateEntries([next, ...heldBackBy(next, useOutbox.getState().entries)]);
  showOutbox();
  return undefined;
}

/** Sends what is waiting, first in, first out. Gives the failure that stopped it, if any. */
export async function sendOutbox(): Promise<Failure | undefined> {
  const [first] = waitingEntries();
  return first && ((await sendEntry(first)) ?? sendOutbox());
}

function forgetOutbox(): Promise<void> {
  useOutbox.setState(EMPTY);
  return removeAllEntries();
}

export async function startOutbox(): Promise<Stop> {
  const stored = await loadEntries();
  lastPosition = Math.max(lastPosition, stored.lastPosition);
  useOutbox.setState({ ...EMPTY, entries: stored.entries.filter(isOwn) });
  showOutbox();
  return signOuts.on(forgetOutbox);
}
