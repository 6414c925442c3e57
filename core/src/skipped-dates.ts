import type { z } from 'zod';

import type { Day } from './days';
import { findDetached } from './detached-events';
import { eventDeletionSchema } from './event-edits';
import type { CalendarEvent, EventFields } from './events';
import { fieldsOfOccurrence, occurrenceOn, ruleFallsOn } from './occurrences';
import { isSameEvent } from './same-event';

/** Asks for `occurrenceDate` back. Nothing else takes a date off a series' skipped ones. */
export const restorationSchema = eventDeletionSchema.omit({ scope: true });
export type Restoration = z.infer<typeof restorationSchema>;

/** After a split or a new weekday, a series still lists days on which it would not fall anyway. */
export function skipsDate(series: CalendarEvent, date: Day): boolean {
  if (!series.rrule || !series.skippedDates.includes(date)) return false;
  return ruleFallsOn(series, date);
}

export function comingSkippedDates(series: CalendarEvent, from: Day): Day[] {
  const dates = [...new Set(series.skippedDates)].sort();
  return dates.filter((date) => date >= from && skipsDate(series, date));
}

/** Another series' lesson counts only at the same time: a child may train morning and evening. */
function isCopyOf(lesson: EventFields, event: CalendarEvent): boolean {
  const startTime = event.rrule || event.detachedFrom ? lesson.startTime : null;
  return event.title === lesson.title && isSameEvent(event, { ...lesson, startTime });
}

/**
 * The event that restoring a skipped date would double: the lesson itself, edited or moved alone,
 * or a copy of it on that day.
 */
export function findReplacement(
  series: CalendarEvent,
  date: Day,
  events: readonly CalendarEvent[],
): CalendarEvent | undefined {
  const lesson = fieldsOfOccurrence(occurrenceOn(series, date));
  return findDetached(series.id, date, events) ?? events.find((event) => isCopyOf(lesson, event));
}

export function applyRestoration(series: CalendarEvent, date: Day): CalendarEvent {
  const skippedDates = series.skippedDates.filter((day) => day !== date);
  return { ...series, skippedDates, version: series.version + 1 };
}
