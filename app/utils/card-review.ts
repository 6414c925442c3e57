import { cancelWithDetached, isDetachedFrom } from '@pencilled/core/detached-events';
import { documentFieldsSchema } from '@pencilled/core/documents';
import { problemsOf } from '@pencilled/core/event-rules';
import { type CalendarEvent, type EventAudience, hasAudience } from '@pencilled/core/events';
import { startsOn } from '@pencilled/core/occurrences';
import type { Approval, Change, ChangeOf, Proposal } from '@pencilled/core/proposals';
import type { Flag } from '@pencilled/core/remarks';
import { isSameChange } from '@pencilled/core/same-event';
import type { Snapshot } from '@pencilled/core/snapshot';
import { refreshMove, undoesAnEdit } from '@pencilled/core/stale-moves';
import { validTripSchema } from '@pencilled/core/trips';

import { withoutFormerMembers } from './event-form';
import { findTwin } from './twin-event';

/** The server's flags, and those that only the passing of time can raise. */
export type CardFlag =
  | Flag
  | { readonly kind: 'editedSince' | 'eventGone' }
  | { readonly kind: 'eventWaiting'; readonly itemId: string | null };

/** A waiting card, held against the calendar as it stands now. */
export interface Review {
  readonly change: Change;
  readonly flags: readonly CardFlag[];
}

export type Present = Pick<Snapshot, 'events' | 'members' | 'proposals' | 'window'>;

function knowsDay({ window }: Present, day: string): boolean {
  return window.from <= day && day <= window.to;
}

/** The event that the card doubled when it was made is still its twin after a move. */
function findFlaggedTwin(flags: Flag[], { events }: Present): CalendarEvent | undefined {
  const flag = flags.find((each) => each.kind === 'alreadyInCalendar');
  return flag && events.find(({ id }) => id === flag.eventId);
}

function reviewAddition(change: ChangeOf<'addEvent'>, flags: Flag[], present: Present): Review {
  const event = withoutFormerMembers(change.event, present.members);
  const current = { ...change, event };
  if (!knowsDay(present, event.date)) return { change: current, flags };

  const twin = findTwin(present.events, event) ?? findFlaggedTwin(flags, present);
  const others = flags.filter(({ kind }) => kind !== 'alreadyInCalendar');
  if (!twin) return { change: current, flags: others };
  return { change: current, flags: [{ kind: 'alreadyInCalendar', eventId: twin.id }, ...others] };
}

function findsOccurrence(
  change: ChangeOf<'moveEvent' | 'cancelEvent'>,
  event: CalendarEvent,
  { events }: Present,
): boolean {
  if (change.kind === 'moveEvent') return startsOn(event, change.before.date);
  const detached = events.filter((each) => isDetachedFrom(event, each));
  return cancelWithDetached(event, change.dates, detached) !== undefined;
}

function reviewAlteration(
  change: ChangeOf<'moveEvent' | 'cancelEvent'>,
  flags: Flag[],
  present: Present,
): Review {
  const waiting = present.proposals.find(({ id }) => id === change.eventId);
  if (waiting) return { change, flags: [{ kind: 'eventWaiting', itemId: waiting.sourceItemId }] };

  const days = change.kind === 'moveEvent' ? [change.before.date] : change.dates;
  const event = present.events.find(({ id }) => id === change.eventId);
  if (!event && !days.some((day) => knowsDay(present, day))) return { change, flags };
  if (!event || !findsOccurrence(change, event, present)) {
    return { change, flags: [{ kind: 'eventGone' }] };
  }
  if (change.kind === 'cancelEvent') return { change, flags };
  return {
    change: { ...change, ...refreshMove(change, event) },
    flags: undoesAnEdit(change, event) ? [{ kind: 'editedSince' }, ...flags] : flags,
  };
}

function withAudience(change: Change, audience: EventAudience | undefined): Change {
  if (change.kind !== 'addEvent' || !audience) return change;
  return { ...change, event: { ...change.event, ...audience } };
}

/** `audience` is the answer to "Who is this for?", once there is one. */
export function reviewCard(card: Proposal, present: Present, audience?: EventAudience): Review {
  const { id, remarks } = card;
  const change = withAudience(card.change, audience);
  const hasWaitingTwin = (): boolean =>
    present.proposals.some((other) => other.id !== id && isSameChange(other.change, change));
  const flags = remarks.flags.filter(({ kind }) => kind !== 'alreadyPending' || hasWaitingTwin());

  if (change.kind === 'addEvent') return reviewAddition(change, flags, present);
  return 'eventId' in change ? reviewAlteration(change, flags, present) : { change, flags };
}

export function hasFlag({ flags }: Review, wanted: CardFlag['kind']): boolean {
  return flags.some(({ kind }) => kind === wanted);
}

export function lacksAudience(change: Change): boolean {
  return change.kind === 'addEvent' && !hasAudience(change.event);
}

/** Only someone who was shown the event's twin may double it. */
export function approvalOf(review: Review): Approval {
  return { ...review.change, addAnyway: hasFlag(review, 'alreadyInCalendar') };
}

/** Whether the server would take the change as it stands. */
export function isComplete(change: Change): boolean {
  if ('event' in change) return problemsOf(change.event).length === 0;
  if (change.kind === 'addTrip') return validTripSchema.safeParse(change.trip).success;
  if (change.kind === 'addDocument') return documentFieldsSchema.safeParse(change.document).success;
  return true;
}
