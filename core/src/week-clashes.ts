import { type Clash, clashesOf } from './clashes';
import type { CalendarEvent } from './events';
import { fieldsOfOccurrence, type Occurrence } from './occurrences';

export interface ClashingPair extends Clash {
  readonly first: CalendarEvent;
}

/** Every clash among occurrences that are in order, each pair once. */
export function clashesAmong(occurrences: readonly Occurrence[]): ClashingPair[] {
  const singles = occurrences.map((each) => ({ ...each.event, ...fieldsOfOccurrence(each) }));
  return singles.flatMap((first, index) => {
    const days = { from: first.date, to: first.endDate ?? first.date };
    const later = singles.slice(index + 1).filter(({ date }) => date <= days.to);
    return clashesOf(first, later, days).map((clash) => ({ ...clash, first }));
  });
}
