import type { Day } from '@pencilled/core/days';
import { findDetached } from '@pencilled/core/detached-events';
import type { EventEdit } from '@pencilled/core/event-edits';
import {
  type CalendarEvent,
  type EventFields,
  fieldsOf,
  haveSameFields,
} from '@pencilled/core/events';
import { changesTo, differsFrom, type Fields } from '@pencilled/core/record-edits';
import { isSameEvent } from '@pencilled/core/same-event';
import { repeatOf, toRrule } from '@pencilled/core/series';
import { refreshMove, undoesAnEdit } from '@pencilled/core/stale-moves';

import { isEventEdit, type RecordWrite, type Write, writeSchema } from './writes';

/** No link is stored between the parts of a split series: the later one is known by its looks. */
function findLaterPart(
  series: CalendarEvent,
  date: Day,
  events: readonly CalendarEvent[],
): CalendarEvent | undefined {
  const end = series.rrule && repeatOf(series.rrule).until;
  if (!end) return undefined;
  const lesson = { ...series, date, startTime: null, rrule: null };
  return events.find(
    (each) => each.rrule && each.date > end && isSameEvent({ ...each, skippedDates: [] }, lesson),
  );
}

/** Where the date of a write has gone, if someone else has since split it off or edited it alone. */
export function newTargetOf(
  write: Write,
  events: readonly CalendarEvent[],
): CalendarEvent | undefined {
  if (write.kind !== 'editEvent' && write.kind !== 'deleteEvent') return undefined;
  const { scope, occurrenceDate } = write.body;
  if (scope === 'all') return undefined;

  const series = events.find(({ id }) => id === write.id);
  const laterPart = series && findLaterPart(series, occurrenceDate, events);
  const lesson = scope === 'one' && findDetached(laterPart?.id ?? write.id, occurrenceDate, events);
  return lesson || laterPart;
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
