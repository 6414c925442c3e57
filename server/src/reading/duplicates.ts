import type { CalendarEvent } from '@pencilled/core/events';
import { firstYearOf } from '@pencilled/core/occurrences';
import type { Card } from '@pencilled/core/proposals';
import type { Flag } from '@pencilled/core/remarks';
import { isSameEvent } from '@pencilled/core/same-event';

import type { Viewer } from '../access';
import { listEventsInAny } from '../calendar/read-events';
import type { Context } from '../context';
import { listLatestAlterations, flagIfOldNews } from '../proposals/old-news';
import { listPendingProposals } from '../proposals/read-proposals';
import { mayDouble } from './checks/repeats';

function duplicateFlagOf(
  card: Card,
  events: readonly CalendarEvent[],
  pending: readonly Card[],
): Flag | undefined {
  const { change } = card;
  const known = change.kind === 'addEvent' && events.find((it) => isSameEvent(it, change.event));
  if (known) return { kind: 'alreadyInCalendar', eventId: known.id };
  if (pending.some((earlier) => mayDouble(earlier, card))) return { kind: 'alreadyPending' };
  return undefined;
}

/**
 * Flags the cards that the calendar or an earlier card covers, or has overtaken. Call it in the
 * transaction that saves them, so that two copies of a letter read at once still meet.
 */
export async function flagDuplicates(
  context: Context,
  viewer: Viewer,
  cards: readonly Card[],
): Promise<Card[]> {
  if (cards.length === 0) return [];
  const ranges = cards.flatMap(({ change }) =>
    change.kind === 'addEvent' ? firstYearOf(change.event) : [],
  );
  const events = await listEventsInAny(context, viewer, ranges);
  const pending = await listPendingProposals(context, viewer);
  const alterations = await listLatestAlterations(context, viewer);
  const checked = cards.map((card) => flagIfOldNews(card, alterations));

  return checked.map((card, index) => {
    const flag = duplicateFlagOf(card, events, [...pending, ...cards.slice(0, index)]);
    if (!flag) return card;
    return { ...card, remarks: { ...card.remarks, flags: [...card.remarks.flags, flag] } };
  });
}
