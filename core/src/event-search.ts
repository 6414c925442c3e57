import { z } from 'zod';

import type { Day } from './days';
import type { CalendarEvent } from './events';
import { lineSchema } from './fields';
import { byStart, type Occurrence, occurrenceNear } from './occurrences';

const MAX_SEARCH_RESULTS = 50;

export const eventSearchSchema = z.object({ text: lineSchema.min(1) });

function fold(text: string): string {
  return text.normalize('NFKC').toLowerCase().replaceAll('ё', 'е').replaceAll('’', "'");
}

/** Events that hold every word, each once: coming ones soonest first, then past ones latest first. */
export function searchEvents(
  events: readonly CalendarEvent[],
  text: string,
  today: Day,
): Occurrence[] {
  const words = fold(text).match(/\S+/g);
  if (!words) return [];

  const found = events
    .filter(({ title, place, note, sourcePhrase }) => {
      const written = fold([title, place, note, sourcePhrase].join(' '));
      return words.every((word) => written.includes(word));
    })
    .map((event) => occurrenceNear(event, today))
    .sort(byStart);
  const coming = found.filter(({ lastDate }) => lastDate >= today);
  const past = found.filter(({ lastDate }) => lastDate < today).reverse();
  return [...coming, ...past].slice(0, MAX_SEARCH_RESULTS);
}
