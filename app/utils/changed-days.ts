import type { CalendarEvent } from '@pencilled/core/events';
import type { DayRange } from '@pencilled/core/fields';
import { occurrencesIn } from '@pencilled/core/occurrences';
import type { Snapshot } from '@pencilled/core/snapshot';

/** A change in one of these may change any entry of the device calendar. */
const SHARED_PARTS = ['window', 'members', 'household'] as const;

function eventsOnlyIn(snapshot: Snapshot, other: Snapshot): CalendarEvent[] {
  const shared = new Set(other.events);
  return snapshot.events.filter((event) => !shared.has(event));
}

/**
 * A part of the window that touches every occurrence in which two snapshots differ, if any does.
 * It counts on unchanged parts keeping their identity.
 */
export function changedDays(before: Snapshot | undefined, after: Snapshot): DayRange | undefined {
  const { window } = after;
  if (!before || SHARED_PARTS.some((part) => before[part] !== after[part])) return window;

  const changed = [...eventsOnlyIn(before, after), ...eventsOnlyIn(after, before)];
  const [from, ...later] = occurrencesIn(changed, window).map(({ date }) =>
    date < window.from ? window.from : date,
  );
  return from ? { from, to: later.at(-1) ?? from } : undefined;
}
