import { ERROR_STATUS, errorBodySchema } from '@pencilled/core/errors';
import { type CalendarEvent, fieldsOf, haveSameFields } from '@pencilled/core/events';
import { refreshMove, undoesAnEdit } from '@pencilled/core/stale-moves';

import type { Failure } from '@/utils/failure';

import type { OutboxEntry } from './outbox-entries';
import { isEventEdit, type Write, writeSchema } from './writes';

const SERVER_FAULTS_BEFORE_SETTING_ASIDE = 3;

export function isWaiting({ state }: OutboxEntry): boolean {
  return state === 'waiting';
}

/** Whether the screen shows the write as done. */
export function isUnderWay({ state }: OutboxEntry): boolean {
  return state === 'waiting' || state === 'sent';
}

/** What becomes of an entry whose sending failed. */
export function afterFailure(entry: OutboxEntry, { code, details }: Failure): OutboxEntry {
  const reason = errorBodySchema.safeParse({ code, details }).data;
  if (!reason || code === 'signedOut') return entry;

  const status = ERROR_STATUS[reason.code];
  if (status === ERROR_STATUS.tooManyRequests) return entry;
  const needsChoice = code === 'editConflict' || code === 'alreadyAdded';
  if (needsChoice) return { ...entry, state: 'setAside', reason };
  if (status < ERROR_STATUS.serverFault) return { ...entry, state: 'refused', reason };

  const serverFaults = entry.serverFaults + 1;
  if (serverFaults < SERVER_FAULTS_BEFORE_SETTING_ASIDE) return { ...entry, serverFaults };
  return { ...entry, serverFaults, state: 'setAside', reason };
}

/** The saved event that a write edits, deletes, moves or cancels. */
export function alteredEventIdOf(write: Write): string | undefined {
  if (isEventEdit(write)) return write.id;
  return write.kind === 'approve' && 'eventId' in write.body ? write.body.eventId : undefined;
}

/** The id of the event that a write adds, or splits off a series. */
function newEventIdOf(write: Write): string {
  return isEventEdit(write) ? write.body.writeId : write.id;
}

/**
 * Sets aside the edits that were made on top of a write that did not go through. Sent, they might
 * find no event at all, and would be dropped with their text.
 */
export function heldBackBy(failed: OutboxEntry, entries: readonly OutboxEntry[]): OutboxEntry[] {
  const eventIds = [alteredEventIdOf(failed.write), newEventIdOf(failed.write)];
  const heldBack: OutboxEntry[] = [];
  for (const entry of entries) {
    const isLater = entry.position > failed.position && isWaiting(entry);
    if (!isLater || !isEventEdit(entry.write) || !eventIds.includes(entry.write.id)) continue;
    eventIds.push(newEventIdOf(entry.write));
    heldBack.push({ ...entry, state: 'setAside', reason: failed.reason });
  }
  return heldBack;
}

/** The write made anew against an event that has changed since, or nothing if it still fits. */
export function madeAgainst(event: CalendarEvent, write: Write): Write | undefined {
  if (write.kind === 'approve' && write.body.kind === 'moveEvent') {
    const body = { ...write.body, ...refreshMove(write.body, event) };
    return undoesAnEdit(write.body, event) ? { ...write, body } : undefined;
  }
  if (!isEventEdit(write) || haveSameFields(write.body.before, event)) return undefined;
  return writeSchema.parse({ ...write, body: { ...write.body, before: fieldsOf(event) } });
}
