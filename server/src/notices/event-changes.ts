import { addDays, instantOf } from '@pencilled/core/days';
import type { CalendarEvent } from '@pencilled/core/events';
import { type Occurrence, occurrencesIn } from '@pencilled/core/occurrences';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { announce } from './announcements';
import { loadFamily } from './families';
import { occurrenceLine } from './schedule-lines';

interface Change {
  readonly kind: 'eventAdded' | 'eventChanged' | 'eventGone';
  readonly occurrence: Occurrence;
}

/** What someone on their way there would need to hear of. A new note is not among it. */
function essentialsOf({ event, date, lastDate }: Occurrence): string {
  const { title, startTime, endTime, place, childIds, takerId } = event;
  return JSON.stringify([date, lastDate, title, startTime, endTime, place, childIds, takerId]);
}

function firstMissingFrom(others: Occurrence[], occurrences: Occurrence[]): Occurrence | undefined {
  const known = others.map(essentialsOf);
  return occurrences.find((occurrence) => !known.includes(essentialsOf(occurrence)));
}

function changeBetween(before: Occurrence[], after: Occurrence[]): Change | undefined {
  const gone = firstMissingFrom(after, before);
  const come = firstMissingFrom(before, after);
  if (come) return { kind: gone ? 'eventChanged' : 'eventAdded', occurrence: come };
  return gone && { kind: 'eventGone', occurrence: gone };
}

function linkTo({ kind, occurrence }: Change): string {
  if (kind === 'eventGone') return 'pencilled://today';
  return `pencilled://today/event:${occurrence.event.id}:${occurrence.date}`;
}

/**
 * Tells everyone but its author of a write that changes today or tomorrow. `after` is what stands
 * in the place of `before`, which is empty for a new event.
 */
export async function announceEventChange(
  context: Context,
  author: Viewer,
  before: readonly CalendarEvent[],
  after: readonly CalendarEvent[],
): Promise<void> {
  const soon = { from: author.today, to: addDays(author.today, 1) };
  const change = changeBetween(occurrencesIn(before, soon), occurrencesIn(after, soon));
  if (!change) return;

  const { kind, occurrence } = change;
  const target = before.find((event) => !after.includes(event));
  const family = await loadFamily(context, author);
  const isToday = occurrence.date <= author.today;
  const day = isToday ? soon.from : soon.to;
  await announce(context, {
    key: `event:${(target ?? occurrence.event).id}:${target?.version ?? 0}`,
    to: family.members.filter(({ id }) => id !== author.id),
    // After midnight its "today" or "tomorrow" would name the wrong day.
    staleAt: instantOf({ day: soon.to, time: '00:00' }, author.household.timeZone),
    title: family.words[kind](isToday ? family.words.today : family.words.tomorrow),
    body: occurrenceLine(family, occurrence, day),
    link: linkTo(change),
  });
}
