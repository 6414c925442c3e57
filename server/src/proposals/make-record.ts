import { startsOn } from '@pencilled/core/occurrences';
import type { ChangeOf, Proposal } from '@pencilled/core/proposals';
import { undoesAnEdit } from '@pencilled/core/stale-moves';

import type { Caller } from '../access';
import { addEvent, cancelOccurrences, moveOccurrence } from '../calendar/change-events';
import { findEvent } from '../calendar/read-events';
import type { Context } from '../context';
import { addNote } from '../family/notes';
import { Refusal } from '../refusal';
import { addReminder } from '../reminders/write-reminders';
import { addTrip } from '../trips/write-trips';
import { addDocumentFromItem } from '../vault/write-documents';

async function requireFreshMove(
  context: Context,
  caller: Caller,
  move: ChangeOf<'moveEvent'>,
): Promise<void> {
  const event = await findEvent(context, caller, move.eventId);
  const isStale = event && startsOn(event, move.before.date) && undoesAnEdit(move, event);
  if (isStale) throw new Refusal('editConflict');
}

/** The only way from a card to a record. It runs in the transaction of a person's approval. */
export async function makeRecord(
  context: Context,
  caller: Caller,
  proposal: Proposal,
): Promise<void> {
  const { id, change, authorId, isPrivate } = proposal;
  if (isPrivate && change.kind !== 'addReminder') throw new Refusal('notAllowed');

  switch (change.kind) {
    case 'addEvent':
      return addEvent(context, caller, change.event, proposal);
    case 'moveEvent':
      await requireFreshMove(context, caller, change);
      return moveOccurrence(context, caller, change, proposal);
    case 'cancelEvent':
      return cancelOccurrences(context, caller, change);
    case 'addReminder':
      return addReminder(context, caller, { ...change.reminder, id, isPrivate });
    case 'addNote':
      return addNote(context, caller, { ...change.note, id, authorId });
    case 'addDocument':
      return addDocumentFromItem(context, caller, change.document, proposal);
    case 'addTrip':
      return addTrip(context, caller, change.trip, proposal);
  }
}
