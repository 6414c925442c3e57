import { addDays, type Day } from './days';
import type { CalendarEvent, EventFields } from './events';
import type { DayRange } from './fields';
import { extraDaysOf, mayTouch, type Occurrence, occurrencesIn, startDaysIn } from './occurrences';

/** Another event that needs the same people at the same time. */
export interface Clash {
  readonly other: Occurrence;
  /** Who would be in two places. Empty when both events are for the whole family. */
  readonly memberIds: readonly string[];
}

/** With no end time only the start is known, so nothing is guessed about its length. */
function periodOf(event: EventFields, date: Day): { start: string; end: string } {
  const start = `${date} ${event.startTime}`;
  const lastDate = addDays(date, extraDaysOf(event));
  if (event.endTime) return { start, end: `${lastDate} ${event.endTime}` };
  return { start, end: lastDate === date ? start : `${lastDate} 24:00` };
}

function overlaps(event: EventFields, date: Day, other: Occurrence): boolean {
  const first = periodOf(event, date);
  const second = periodOf(other.event, other.date);
  return first.start === second.start || (first.start < second.end && second.start < first.end);
}

function sharedChildren(event: EventFields, other: EventFields): string[] {
  if (event.wholeFamily) return other.wholeFamily ? [] : other.childIds;
  return event.childIds.filter((id) => other.wholeFamily || other.childIds.includes(id));
}

/** One adult can take two children to the same place. */
function sharedTakers(event: EventFields, other: EventFields): string[] {
  const isSamePlace = event.place !== '' && event.place.toLowerCase() === other.place.toLowerCase();
  return event.takerId && event.takerId === other.takerId && !isSamePlace ? [event.takerId] : [];
}

function sharedMembers(event: EventFields, other: EventFields): string[] {
  return [...sharedChildren(event, other), ...sharedTakers(event, other)];
}

/** Whether they would clash if they met. An all-day event clashes with nothing. */
function areRivals(event: EventFields, other: EventFields): boolean {
  if (!event.startTime || !other.startTime) return false;
  return (event.wholeFamily && other.wholeFamily) || sharedMembers(event, other).length > 0;
}

/** An event's clashes within a range, in order. */
export function clashesOf(
  event: EventFields,
  others: readonly CalendarEvent[],
  range: DayRange,
): Clash[] {
  const dates = startDaysIn(event, range);
  const [from, ...later] = dates;
  if (!from) return [];
  const span = { from, to: addDays(later.at(-1) ?? from, extraDaysOf(event)) };
  const rivals = others.filter((other) => mayTouch(other, span) && areRivals(event, other));

  return dates.flatMap((date) =>
    occurrencesIn(rivals, { from: date, to: addDays(date, extraDaysOf(event)) })
      .filter((other) => overlaps(event, date, other))
      .map((other) => ({ other, memberIds: sharedMembers(event, other.event) })),
  );
}

export function hasClash(occurrence: Occurrence, schedule: readonly Occurrence[]): boolean {
  const { event, date, lastDate } = occurrence;
  const sameDays = schedule.filter((other) => other.date <= lastDate && date <= other.lastDate);
  return sameDays.some(
    (other) =>
      other.event.id !== event.id && areRivals(event, other.event) && overlaps(event, date, other),
  );
}
