import { z } from 'zod';

import { addDays, type Day } from './days';
import { type CalendarEvent, changedFields, type EventFields, eventFieldsSchema } from './events';
import { daySchema, idSchema } from './fields';
import { nextStartDay, type Occurrence, ruleFallsOn, startsOn } from './occurrences';
import { repeatOf, toRrule } from './series';

const SCOPES = ['one', 'following', 'all'] as const;
export type Scope = (typeof SCOPES)[number];

export const eventDeletionSchema = z.object({
  /** Made by the phone, so that a replay is harmless. A part split off a series takes it as its id. */
  writeId: idSchema,
  /**
   * The event as the person saw it. A version number would not do: a phone counts its unsent edits
   * too, and the other parent's edit may take the same number.
   */
  before: eventFieldsSchema,
  scope: z.enum(SCOPES),
  /** The first day of the occurrence that they had open. */
  occurrenceDate: daySchema,
});
export type EventDeletion = z.infer<typeof eventDeletionSchema>;

/** The dates of a series that an edit or a deletion is meant for. */
export type Reach = Pick<EventDeletion, 'scope' | 'occurrenceDate'>;

export const eventEditSchema = eventDeletionSchema.extend({ fields: eventFieldsSchema });
export type EventEdit = z.infer<typeof eventEditSchema>;

/** A new event's id and where it came from. An approved card has all three. */
export type EventOrigin = Pick<CalendarEvent, 'id' | 'sourcePhrase' | 'sourceItemId'>;

/** One occurrence as a card found it, and as the card would have it. */
export interface Move {
  readonly before: EventFields;
  readonly event: EventFields;
}

/** The one way in which these fields are stored, so that a phone can foresee it exactly. */
function tidy(fields: EventFields): EventFields {
  return {
    ...fields,
    endDate: fields.endDate === fields.date ? null : fields.endDate,
    childIds: fields.wholeFamily ? [] : [...new Set(fields.childIds)],
  };
}

export function newEvent(fields: EventFields, origin: EventOrigin): CalendarEvent {
  const { id, sourcePhrase, sourceItemId } = origin;
  return { ...tidy(fields), id, sourcePhrase, sourceItemId, detachedFrom: null, version: 1 };
}

/** From a series' first date, "this and following" would be all of it. */
export function scopesFor({ event, date }: Occurrence): readonly Scope[] {
  // An earlier date counts though it is skipped, since it may live on as a detached event.
  const firstDate = nextStartDay({ ...event, skippedDates: [] }, event.date);
  return firstDate === date ? ['one', 'all'] : SCOPES;
}

/** "This and following" can start from a date that has since been skipped. */
export function holdsDate(event: CalendarEvent, { scope, occurrenceDate }: Reach): boolean {
  if (scope === 'all') return true;
  return scope === 'one' ? startsOn(event, occurrenceDate) : ruleFallsOn(event, occurrenceDate);
}

/** The next version of an event, or nothing if the change leaves it no occurrence. */
function revise(event: CalendarEvent, changes: Partial<EventFields>): CalendarEvent[] {
  const revised = { ...event, ...changes, version: event.version + 1 };
  return nextStartDay(revised, revised.date) ? [revised] : [];
}

/** What is left of an event without the occurrences that start on these days. */
export function applyCancellation(event: CalendarEvent, dates: readonly Day[]): CalendarEvent[] {
  const cancelled = [...new Set(dates)].filter((date) => startsOn(event, date));
  if (cancelled.length === 0) return [event];
  if (!event.rrule) return [];
  return revise(event, { skippedDates: [...event.skippedDates, ...cancelled].sort() });
}

/** What is left of an event after a deletion: a shorter series, or nothing. */
export function applyEventDeletion(
  event: CalendarEvent,
  { scope, occurrenceDate }: Reach,
): CalendarEvent[] {
  if (!event.rrule || scope === 'all') return [];
  if (scope === 'one') return applyCancellation(event, [occurrenceDate]);

  const repeat = repeatOf(event.rrule);
  if (repeat.until && repeat.until < occurrenceDate) return [event];
  return revise(event, {
    rrule: toRrule({ ...repeat, until: addDays(occurrenceDate, -1) }),
    skippedDates: event.skippedDates.filter((day) => day < occurrenceDate),
  });
}

/** The events that stand in an event's place after an edit. The one that was edited comes last. */
export function applyEventEdit(
  event: CalendarEvent,
  edit: Omit<EventEdit, 'before'>,
): CalendarEvent[] {
  const rrule = event.rrule && edit.scope === 'one' ? null : edit.fields.rrule;
  // Skipped dates are the stored event's, so no edit brings a cancelled lesson back.
  const fields = tidy({ ...edit.fields, rrule, skippedDates: rrule ? event.skippedDates : [] });

  const untouched = applyEventDeletion(event, edit);
  if (untouched.length === 0) {
    const detachedFrom = rrule ? null : event.detachedFrom;
    return [{ ...event, ...fields, detachedFrom, version: event.version + 1 }];
  }

  const part = newEvent(fields, { ...event, id: edit.writeId });
  const detachedFrom = { seriesId: event.id, date: edit.occurrenceDate };
  return [...untouched, edit.scope === 'one' ? { ...part, detachedFrom } : part];
}

/** Like an edit of one occurrence. A detail that the card left alone keeps any later edit. */
export function applyMove(event: CalendarEvent, move: Move, origin: EventOrigin): CalendarEvent[] {
  const changed = changedFields(move.before, move.event);
  function latest<Name extends keyof EventFields>(name: Name): EventFields[Name] {
    return changed.includes(name) ? move.event[name] : event[name];
  }
  const fields = {
    ...move.event,
    title: latest('title'),
    place: latest('place'),
    note: latest('note'),
    childIds: latest('childIds'),
    wholeFamily: latest('wholeFamily'),
    takerId: latest('takerId'),
  };

  const { id: writeId, sourcePhrase, sourceItemId } = origin;
  const occurrenceDate = move.before.date;
  const events = applyEventEdit(event, { writeId, scope: 'one', occurrenceDate, fields });
  const moved = events.at(-1);
  return events.map((each) => (each === moved ? { ...each, sourcePhrase, sourceItemId } : each));
}
