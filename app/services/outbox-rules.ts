import { ERROR_STATUS, errorBodySchema } from '@pencilled/core/errors';

import type { Failure } from '@/utils/failure';

import type { OutboxEntry } from './outbox-entries';
import { isEventEdit, isRecordWrite, type Write } from './writes';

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

/** The id of the record that a write saves, or splits off a series. */
function savedIdOf(write: Write): string {
  return isEventEdit(write) ? write.body.writeId : write.id;
}

/**
 * Sets aside the edits that were made on top of a write that did not go through. Sent, they might
 * find no record at all, and would be dropped with their text.
 */
export function heldBackBy(failed: OutboxEntry, entries: readonly OutboxEntry[]): OutboxEntry[] {
  const ids = [alteredEventIdOf(failed.write), savedIdOf(failed.write)];
  const heldBack: OutboxEntry[] = [];
  for (const entry of entries) {
    const isLater = entry.position > failed.position && isWaiting(entry);
    const isEdit = isEventEdit(entry.write) || isRecordWrite(entry.write);
    if (!isLater || !isEdit || !ids.includes(entry.write.id)) continue;
    ids.push(savedIdOf(entry.write));
    heldBack.push({ ...entry, state: 'setAside', reason: failed.reason });
  }
  return heldBack;
}
