import { findDetached } from '@pencilled/core/detached-events';
import type { EventEdit } from '@pencilled/core/event-edits';
import {
  type CalendarEvent,
  type EventFields,
  fieldsOf,
  haveSameFields,
} from '@pencilled/core/events';
import { changesTo, differsFrom, type Fields } from '@pencilled/core/record-edits';
import { repeatOf, toRrule } from '@pencilled/core/series';
import { partHolding } from '@pencilled/core/series-parts';
import { refreshMove, undoesAnEdit } from '@pencilled/core/stale-moves';

import { isEventEdit, type RecordWrite, type Write, writeSchema } from './writes';

/** The event that holds a write's date, which someone else may have split off or edited alone. */
export function presentTargetOf(
  write: Write,
  events: readonly CalendarEvent[],
): CalendarEvent | undefined {
  if (write.kind !== 'editEvent' && write.kind !== 'deleteEvent') return undefined;
  const { scope, occurrenceDate } = write.body;
  if (scope === 'all') return undefined;

  const series = events.find(({ id }) => id === write.id);
  const part = series && partHolding(occurrenceDate, series, events);
  const lesson = scope === 'one' && findDetached(part?.id ?? write.id, occurrenceDate, events);
  return lesson || part;
}

/** The series may have been split since, and its old end would then double every later lesson. */
function withLatestEnd({ before, fields }: EventEdit, event: CalendarEvent): EventFields {
  if (!before.rrule || !fields.rrule || !event.rrule) return fields;
  const repeat = repeatOf(fields.rrule);
  if (repeat.until !== repeatOf(before.rrule).until) return fields;
  return { ...fields, rrule: toRrule({ ...repeat, until: repeatOf(event.rrule).until }) };
}

/** The write made anew against an event that has changed since, or nothing if it still fits. */
export function madeAgainst(event: CalendarEvent, write: Write): Write | undefined {
  if (write.kind === 'approve' && write.body.kind === 'moveEvent') {
    const body = { ...write.body, ...refreshMove(write.body, event) };
    return undoesAnEdit(write.body, event) ? { ...write, body } : undefined;
  }
  if (!isEventEdit(write) || haveSameFields(write.body.before, event)) return undefined;

  const edit = write.kind === 'editEvent' && { fields: withLatestEnd(write.body, event) };
  const isLoneLesson = event.id !== write.id && !event.rrule;
  const occurrenceDate = isLoneLesson ? event.date : write.body.occurrenceDate;
  const body = { ...write.body, ...edit, occurrenceDate, before: fieldsOf(event) };
  return writeSchema.parse({ ...write, id: event.id, body });
}

/**
 * The same for a reminder or a contact. Only what the person changed is sent again, so a tick keeps
 * the other parent's new text. A record that the phone no longer has is saved whole.
 */
export function madeAgainstRecord(
  record: Fields | undefined,
  write: RecordWrite,
): Write | undefined {
  if (!write.body?.before) return undefined;
  const { before, ...fields } = write.body;
  if (!record) return writeSchema.parse({ ...write, body: fields });
  if (!differsFrom(record, before)) return undefined;
  const body = { ...record, ...changesTo(before, fields), before: record };
  return writeSchema.parse({ ...write, body });
}
