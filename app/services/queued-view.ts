import type { Contact } from '@pencilled/core/contacts';
import { cancelWithDetached, isDetachedFrom, withDetached } from '@pencilled/core/detached-events';
import {
  applyEventDeletion,
  applyEventEdit,
  applyMove,
  type EventDeletion,
  type EventEdit,
  type EventOrigin,
  holdsDate,
  newEvent,
} from '@pencilled/core/event-edits';
import { type CalendarEvent, haveSameFields } from '@pencilled/core/events';
import { startsOn } from '@pencilled/core/occurrences';
import type { Change, Proposal } from '@pencilled/core/proposals';
import { differsFrom } from '@pencilled/core/record-edits';
import { NO_REMARKS } from '@pencilled/core/remarks';
import type { Reminder } from '@pencilled/core/reminders';
import { applyRestoration, findReplacement, type Restoration } from '@pencilled/core/skipped-dates';
import type { Snapshot } from '@pencilled/core/snapshot';
import { undoesAnEdit } from '@pencilled/core/stale-moves';

import type { OutboxEntry } from './outbox-entries';
import { isRecordWrite, type RecordWrite } from './writes';

const NO_SOURCE = { sourcePhrase: '', sourceItemId: null };

function without<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

function withSaved<Item extends { id: string }>(items: Item[], saved: Item): Item[] {
  if (!items.some(({ id }) => id === saved.id)) return [...items, saved];
  return items.map((item) => (item.id === saved.id ? saved : item));
}

export function findRecord(
  { reminders, contacts }: Snapshot,
  id: string,
): Reminder | Contact | undefined {
  return [...reminders, ...contacts].find((each) => each.id === id);
}

/** Whether a record is gone or has changed since it was seen, so that its write will do nothing. */
function isStale(snapshot: Snapshot, { id, body }: RecordWrite): boolean {
  if (!body?.before) return false;
  const record = findRecord(snapshot, id);
  return !record || differsFrom(record, body.before);
}

function addEvent(snapshot: Snapshot, event: CalendarEvent): Snapshot {
  if (snapshot.events.some(({ id }) => id === event.id)) return snapshot;
  return { ...snapshot, events: [...snapshot.events, event] };
}

/**
 * `change` gives what takes the place of an event and those detached from it, unless the server
 * would refuse.
 */
function changeEvent(
  snapshot: Snapshot,
  id: string,
  change: (event: CalendarEvent, detached: CalendarEvent[]) => CalendarEvent[] | false | undefined,
): Snapshot {
  const event = snapshot.events.find((each) => each.id === id);
  if (!event) return snapshot;
  const detached = snapshot.events.filter((each) => isDetachedFrom(event, each));
  const left = change(event, detached);
  if (!left) return snapshot;

  const replacedIds = new Set([event, ...detached, ...left].map((each) => each.id));
  const others = snapshot.events.filter((each) => !replacedIds.has(each.id));
  return { ...snapshot, events: [...others, ...left] };
}

function changeByHand(
  snapshot: Snapshot,
  id: string,
  request: EventDeletion,
  change: (event: CalendarEvent) => CalendarEvent[],
): Snapshot {
  return changeEvent(snapshot, id, (event, detached) => {
    const stillFits = haveSameFields(request.before, event) && holdsDate(event, request);
    return stillFits && withDetached(event, request, change(event), detached);
  });
}

/** An event that moves in from days that are not loaded is known only from the edit itself. */
function editEvent(snapshot: Snapshot, id: string, edit: EventEdit): Snapshot {
  const withEvent = addEvent(snapshot, newEvent(edit.before, { ...NO_SOURCE, id }));
  return changeByHand(withEvent, id, edit, (event) => applyEventEdit(event, edit));
}

function restoreDate(snapshot: Snapshot, id: string, restoration: Restoration): Snapshot {
  const { before, occurrenceDate: date } = restoration;
  return changeEvent(snapshot, id, (series, detached) => {
    const isFree = !findReplacement(series, date, snapshot.events);
    return (
      haveSameFields(before, series) && isFree && [...detached, applyRestoration(series, date)]
    );
  });
}

function addRecord(snapshot: Snapshot, origin: EventOrigin, change: Change): Snapshot {
  switch (change.kind) {
    case 'addEvent':
      return addEvent(snapshot, newEvent(change.event, origin));
    case 'moveEvent':
      return changeEvent(snapshot, change.eventId, (event, detached) => {
        const stillFits = startsOn(event, change.before.date) && !undoesAnEdit(change, event);
        return stillFits && [...detached, ...applyMove(event, change, origin)];
      });
    case 'cancelEvent':
      return changeEvent(snapshot, change.eventId, (event, detached) =>
        cancelWithDetached(event, change.dates, detached),
      );
    case 'addReminder': {
      const reminder = { ...change.reminder, id: origin.id, done: false };
      return { ...snapshot, reminders: withSaved(snapshot.reminders, reminder) };
    }
    default:
      return snapshot;
  }
}

function ownCard({ me }: Snapshot, id: string, change: Change, createdAt: string): Proposal {
  return {
    ...NO_SOURCE,
    id,
    change,
    createdAt,
    createdBy: 'member',
    authorId: me.id,
    status: 'pending',
    remarks: NO_REMARKS,
    isPrivate: false,
    sourceTitle: '',
    phraseStart: null,
    chatMessageId: null,
    decidedBy: null,
    decidedAt: null,
  };
}

/** The snapshot as it will be once the server has taken a queued write. It is only for showing. */
export function withQueued(snapshot: Snapshot, { write, queuedAt }: OutboxEntry): Snapshot {
  const { id } = write;
  const { proposals, reminders, contacts } = snapshot;
  if (isRecordWrite(write) && isStale(snapshot, write)) return snapshot;

  switch (write.kind) {
    case 'addEvent':
      return addEvent(snapshot, newEvent(write.body, { ...NO_SOURCE, id }));
    case 'editEvent':
      return editEvent(snapshot, id, write.body);
    case 'deleteEvent':
      return changeByHand(snapshot, id, write.body, (event) =>
        applyEventDeletion(event, write.body),
      );
    case 'restoreDate':
      return restoreDate(snapshot, id, write.body);
    case 'propose': {
      const card = ownCard(snapshot, id, write.body, queuedAt);
      return { ...snapshot, proposals: withSaved(proposals, card) };
    }
    case 'approve': {
      const origin = proposals.find((card) => card.id === id) ?? { ...NO_SOURCE, id };
      return addRecord({ ...snapshot, proposals: without(proposals, id) }, origin, write.body);
    }
    case 'reject':
      return { ...snapshot, proposals: without(proposals, id) };
    case 'saveReminder': {
      const { before, ...fields } = write.body;
      return { ...snapshot, reminders: withSaved(reminders, { ...fields, id }) };
    }
    case 'deleteReminder':
      return { ...snapshot, reminders: without(reminders, id) };
    case 'saveContact': {
      const { before, ...fields } = write.body;
      return { ...snapshot, contacts: withSaved(contacts, { ...fields, id }) };
    }
    case 'deleteContact':
      return { ...snapshot, contacts: without(contacts, id) };
  }
}
