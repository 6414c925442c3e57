import type { Day, Time } from '@pencilled/core/days';
import type { DayRange } from '@pencilled/core/fields';
import { type Occurrence, occurrencesIn } from '@pencilled/core/occurrences';
import type { Snapshot } from '@pencilled/core/snapshot';

interface EntryWords {
  readonly title: string;
  readonly place: string;
  /** The children's names, then the mark. */
  readonly notes: string;
}

/** One occurrence, as the device calendar is given it. */
export interface CalendarEntry extends EntryWords {
  readonly date: Day;
  readonly lastDate: Day;
  readonly startTime: Time | null;
  readonly endTime: Time | null;
  readonly timeZone: string;
}

export interface FoundEntry extends EntryWords {
  readonly id: string;
}

interface MirrorPlan {
  readonly toRemove: FoundEntry[];
  readonly toAdd: CalendarEntry[];
}

const MARK = /pencilled:\/\/week\/event:[\w-]+:([\d-]{10})\?to=([\d-]{10})/;

/**
 * A link to the occurrence. It repeats the entry's times, because each system hands those back in
 * a form of its own, while words come back as they were written.
 */
function markOf({ event, date, lastDate }: Occurrence, timeZone: string): string {
  const times = [event.startTime, event.endTime, timeZone].filter(Boolean).join(',');
  return `pencilled://week/event:${event.id}:${date}?to=${lastDate}&at=${times}`;
}

function toEntry({ household, members }: Snapshot, occurrence: Occurrence): CalendarEntry {
  const { event, date, lastDate } = occurrence;
  const { title, place, startTime, endTime, childIds } = event;
  const { timeZone } = household;
  const names = members.filter(({ id }) => childIds.includes(id)).map((each) => each.displayName);
  const notes = `${names.join(', ')}\n${markOf(occurrence, timeZone)}`.trim();
  return { title, place, notes, date, lastDate, startTime, endTime, timeZone };
}

/** An entry with no mark was added by hand, and is never touched. */
function isOursWithin(window: DayRange, { notes }: FoundEntry): boolean {
  const [, date, lastDate] = MARK.exec(notes) ?? [];
  if (!date || !lastDate) return false;
  return date <= window.to && lastDate >= window.from;
}

function wordsOf({ title, place, notes }: EntryWords): string {
  return [title, place, notes].join('\n');
}

/** What brings the device calendar in step. It compares only inside the snapshot's window. */
export function planMirror(snapshot: Snapshot, found: readonly FoundEntry[]): MirrorPlan {
  const { events, window } = snapshot;
  const wanted = occurrencesIn(events, window).map((occurrence) => toEntry(snapshot, occurrence));
  const missing = new Map(wanted.map((entry) => [wordsOf(entry), entry]));

  const toRemove: FoundEntry[] = [];
  for (const entry of found.filter((each) => isOursWithin(window, each))) {
    const isWanted = missing.delete(wordsOf(entry));
    if (!isWanted) toRemove.push(entry);
  }
  return { toRemove, toAdd: [...missing.values()] };
}
