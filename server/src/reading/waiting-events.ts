import { newEvent } from '@pencilled/core/event-edits';
import type { CalendarEvent } from '@pencilled/core/events';
import { nextStartDay } from '@pencilled/core/occurrences';
import type { Proposal } from '@pencilled/core/proposals';

import type { Viewer } from '../access';
import type { Context } from '../context';
import { listPendingProposals } from '../proposals/read-proposals';
import { type Letter, MOST_EVENTS_SHOWN } from './letter';

/** Only what a model has itself read from a letter, for this family, and said once. */
function isExpected({ sourceItemId, remarks }: Proposal): boolean {
  if (!sourceItemId || remarks.concerns === 'otherClasses') return false;
  return !remarks.flags.some(
    ({ kind }) => kind === 'alreadyPending' || kind === 'alreadyInCalendar',
  );
}

/** A letter may change an event whose card still waits: approval gives the event its card's id. */
export async function withWaitingEvents(
  context: Context,
  viewer: Viewer,
  letter: Letter,
): Promise<Letter> {
  const cards = await listPendingProposals(context, viewer);
  const waiting = cards
    .filter(isExpected)
    .flatMap((card): CalendarEvent | [] =>
      card.change.kind === 'addEvent' ? newEvent(card.change.event, card) : [],
    )
    .filter((event) => nextStartDay(event, letter.today));
  return { ...letter, events: [...letter.events, ...waiting].slice(0, MOST_EVENTS_SHOWN) };
}
