import { z } from 'zod';

import { daysBetween } from './days';
import { dayRangeSchema, daySchema, idSchema, lineSchema, timeSchema } from './fields';
import { MAX_MEMBERS, MAX_NOTE_CHARACTERS, MAX_SKIPPED_DATES } from './limits';

/** Days and times are wall-clock values in the household's zone. No start time means all-day. */
export const eventFieldsSchema = z.object({
  title: lineSchema.min(1),
  date: daySchema,
  endDate: daySchema.nullable(),
  startTime: timeSchema.nullable(),
  endTime: timeSchema.nullable(),
  place: lineSchema,
  note: z.string().trim().max(MAX_NOTE_CHARACTERS),
  childIds: z.array(idSchema).max(MAX_MEMBERS),
  wholeFamily: z.boolean(),
  /** The adult who takes the children there. */
  takerId: idSchema.nullable(),
  /** Such as `FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270323`. UNTIL includes its day. */
  rrule: lineSchema.nullable(),
  skippedDates: z.array(daySchema).max(MAX_SKIPPED_DATES),
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const eventSchema = eventFieldsSchema.extend({
  id: idSchema,
  version: z.int32(),
  sourcePhrase: z.string(),
  sourceItemId: idSchema.nullable(),
  /** For an occurrence that was edited or moved alone: its series, and the date that it had there. */
  detachedFrom: z.object({ seriesId: idSchema, date: daySchema }).nullable().default(null),
});
export type CalendarEvent = z.infer<typeof eventSchema>;

const MAX_RANGE_DAYS = 62;

/** The days that one request may ask for. */
export const eventRangeSchema = dayRangeSchema.refine(
  ({ from, to }) => from <= to && daysBetween(from, to) < MAX_RANGE_DAYS,
);

/** An all-day event that is not yet for anyone, overlaid with what is known. */
export function eventWith(
  known: Pick<EventFields, 'title' | 'date'> & Partial<EventFields>,
): EventFields {
  return {
    endDate: null,
    startTime: null,
    endTime: null,
    place: '',
    note: '',
    childIds: [],
    wholeFamily: false,
    takerId: null,
    rrule: null,
    skippedDates: [],
    ...known,
  };
}

export function fieldsOf(event: CalendarEvent): EventFields {
  const { id, version, sourcePhrase, sourceItemId, detachedFrom, ...fields } = event;
  return fields;
}

const FIELD_NAMES = eventFieldsSchema.keyof().options;

export function changedFields(from: EventFields, to: EventFields): (keyof EventFields)[] {
  return FIELD_NAMES.filter((name) => String(from[name]) !== String(to[name]));
}

export function haveSameFields(first: EventFields, second: EventFields): boolean {
  return changedFields(first, second).length === 0;
}

/** Who an event is for. */
export type EventAudience = Pick<EventFields, 'childIds' | 'wholeFamily'>;

export function hasAudience(event: EventAudience): boolean {
  return event.wholeFamily || event.childIds.length > 0;
}
