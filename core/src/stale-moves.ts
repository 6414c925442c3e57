import { applyMove, type Move } from './event-edits';
import { type CalendarEvent, changedFields, fieldsOf } from './events';
import { fieldsOfOccurrence, occurrenceOn } from './occurrences';

/** The same move, made against the event as it stands now. */
export function refreshMove(move: Move, event: CalendarEvent): Move {
  const before = fieldsOfOccurrence(occurrenceOn(event, move.before.date));
  const moved = applyMove(event, move, event).at(-1) ?? event;
  return { before, event: fieldsOf(moved) };
}

/** Whether a move would write over something that was edited after its card was made. */
export function undoesAnEdit(move: Move, event: CalendarEvent): boolean {
  const fresh = refreshMove(move, event);
  const edited = changedFields(move.before, fresh.before);
  return changedFields(fresh.before, fresh.event).some((name) => edited.includes(name));
}
