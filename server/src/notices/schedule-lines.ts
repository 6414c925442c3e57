import { capitalise, formatDay } from '@pencilled/core/day-words';
import { type Day, eachDay } from '@pencilled/core/days';
import type { DayRange } from '@pencilled/core/fields';
import { type Occurrence, touchesDay } from '@pencilled/core/occurrences';
import { clashesAmong } from '@pencilled/core/week-clashes';

import type { Family } from './families';

const MOST_EVENTS_A_DAY = 8;
const MOST_TITLES_A_LINE = 4;
const MOST_CLASHES = 3;

/** A notification has little room, so a long list ends in a count. */
function firstFew<Item>(
  { words }: Family,
  items: readonly Item[],
  most: number,
  describe: (item: Item) => string,
): string[] {
  const named = items.slice(0, most).map(describe);
  return items.length > most ? [...named, words.more(items.length - most)] : named;
}

/** "17:00 Swimming · Masha · Anna takes". A span has its time on its first day only. */
export function occurrenceLine(family: Family, { event, date }: Occurrence, day: Day): string {
  const time = [event.startTime, !event.endDate && event.endTime].filter(Boolean).join('–');
  const parts = [
    time && date === day ? `${time} ${event.title}` : event.title,
    event.childIds.map(family.nameOf).join(', '),
    event.takerId && family.words.takenBy(family.nameOf(event.takerId)),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function dayLines(family: Family, occurrences: readonly Occurrence[], day: Day): string[] {
  return firstFew(family, occurrences, MOST_EVENTS_A_DAY, (occurrence) =>
    occurrenceLine(family, occurrence, day),
  );
}

export function clashLines(family: Family, occurrences: readonly Occurrence[]): string[] {
  return firstFew(family, clashesAmong(occurrences), MOST_CLASHES, ({ first, other }) =>
    family.words.clash(other.date, first.title, other.event.title),
  );
}

/** "Tue: Piano, Swimming", for each day that has something on. */
export function weekLines(
  family: Family,
  occurrences: readonly Occurrence[],
  week: DayRange,
): string[] {
  return eachDay(week.from, week.to).flatMap((day) => {
    const ofDay = occurrences.filter((occurrence) => touchesDay(occurrence, day));
    if (ofDay.length === 0) return [];
    const weekday = capitalise(formatDay(day, 'shortWeekday', family.household.language));
    const titles = firstFew(family, ofDay, MOST_TITLES_A_LINE, ({ event }) => event.title);
    return `${weekday}: ${titles.join(', ')}`;
  });
}
