import { newEvent } from '@pencilled/core/event-edits';
import type { CalendarEvent } from '@pencilled/core/events';
import { nextStartDay } from '@pencilled/core/occurrences';
import type { Proposal } from '@pencilled/core/proposals';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { listPendingProposals } from '../proposals/read-proposals';

const MOST_WAITING_EVENTS = 100;

/** Only what a model has itself read from a letter, for this family, and said once. */
function isExpected({ sourceItemId, remarks }: Proposal): boolean {
  if (!sourceItemId || remarks.concerns === 'otherClasses') return false;
  return !remarks.flags.some(
    ({ kind }) => kind === 'alreadyPending' || kind === 'alreadyInCalendar',
  );
}

/** A letter may change an event whose card still waits: approval gives the event its card's id. */
export async function listWaitingEvents(
  context: Context,
  viewer: Viewer,
): Promise<CalendarEvent[]> {
  const cards = await listPendingProposals(context, viewer);
  return cards
    .filter(isExpected)
    .flatMap((card): CalendarEvent | [] =>
      card.change.kind === 'addEvent' ? newEvent(card.change.event, card) : [],
    )
    .filter((event) => nextStartDay(event, viewer.today))
    .slice(-MOST_WAITING_EVENTS);
}
