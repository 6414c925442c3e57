import type { CalendarEvent } from '@pencilled/core/events';
import { useShallow } from 'zustand/react/shallow';

import type { OutboxEntry } from '@/services/outbox-entries';
import { isUnderWay, isWaiting } from '@/services/outbox-rules';
import { withQueued } from '@/services/queued-view';
import { useHousehold } from '@/stores/household-store';
import { useOutbox } from '@/stores/outbox-queue';
import { useSync } from '@/stores/sync-store';

export function useOutboxEntries(state: OutboxEntry['state']): OutboxEntry[] {
  return useOutbox(useShallow(({ entries }) => entries.filter((entry) => entry.state === state)));
}

/** How many changes a sign-out would lose. */
export function useUnsentCount(): number {
  return useOutboxEntries('waiting').length + useOutboxEntries('setAside').length;
}

/** A write on its way over a good connection is not worth a word. */
function useIsHeldUp(): boolean {
  return useSync(({ isOnline, failure }) => !isOnline || failure !== undefined);
}

export function useWaitingCount(): number {
  const isHeldUp = useIsHeldUp();
  return useOutbox(({ entries }) => (isHeldUp ? entries.filter(isWaiting).length : 0));
}

export function useIsWaitingToSync(recordId: string): boolean {
  const isHeldUp = useIsHeldUp();
  return useOutbox(
    ({ entries }) => isHeldUp && entries.some((it) => isWaiting(it) && it.write.id === recordId),
  );
}

/** Lays the queued writes over events that were loaded on demand. With none it follows no store. */
export function useWithQueued(events: CalendarEvent[] | undefined): CalendarEvent[] | undefined {
  const served = useHousehold((household) => events && household.served);
  const entries = useOutbox((outbox) => events && outbox.entries);
  if (!events || !served || !entries) return undefined;
  return entries.filter(isUnderWay).reduce(withQueued, { ...served, events }).events;
}
