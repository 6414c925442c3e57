import { services } from '@/services/device/services';
import type { OutboxEntry } from '@/services/outbox-entries';
import { titleOfWrite } from '@/services/write-titles';
import type { Write } from '@/services/writes';
import { Failure } from '@/utils/failure';
import { nextPaint } from '@/utils/next-paint';

import { useHousehold } from './household-store';
import { appendEntries, discardEntries, showOutbox } from './outbox-queue';
import { useSession } from './session-store';
import { sync } from './sync-store';

/** Resolves once the writes are stored and shown. They are sent as soon as they can be. */
export async function queueWrite(...writes: Write[]): Promise<void> {
  const loginId = useSession.getState().credentials?.loginId;
  const { snapshot } = useHousehold.getState();
  if (!loginId || !snapshot) throw new Failure('signedOut');

  const queuedAt = services().phone.now().toISOString();
  await appendEntries(
    writes.map((write) => ({ loginId, queuedAt, write, title: titleOfWrite(write, snapshot) })),
  );
  // A tapped card answers first. Today and Week, which may hold thousands of events, follow.
  await nextPaint();
  showOutbox();
  void sync();
}

/** Puts a write that was set aside back at the end of the queue. */
export async function retryEntry(entry: OutboxEntry, write: Write): Promise<void> {
  await appendEntries([{ ...entry, write }]);
  await discardEntries([entry]);
  showOutbox();
  void sync();
}
