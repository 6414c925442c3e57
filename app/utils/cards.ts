import type { Day } from '@pencilled/core/days';
import type { EventAudience } from '@pencilled/core/events';
import type { Change, Proposal } from '@pencilled/core/proposals';

export type CardKind = Pick<Proposal, 'isPrivate' | 'change'>;

export function needsUnlock({ isPrivate, change }: CardKind): boolean {
  return isPrivate || change.kind === 'addDocument';
}

/** What a card is about, in the words that it holds. A document's are not for showing. */
export function subjectOf(change: Change): string {
  switch (change.kind) {
    case 'addEvent':
    case 'moveEvent':
      return change.event.title;
    case 'cancelEvent':
      return change.before.title;
    case 'addReminder':
      return change.reminder.text;
    case 'addNote':
      return change.note.text;
    case 'addTrip':
      return change.trip.destination;
    case 'addDocument':
      return '';
  }
}

/** Whom a card is for, in the form that an event's chips take. */
export function peopleOf(change: Change): EventAudience {
  const only = (...ids: (string | null)[]): EventAudience => ({
    wholeFamily: false,
    childIds: ids.filter((id) => id !== null),
  });
  switch (change.kind) {
    case 'addEvent':
    case 'moveEvent':
      return change.event;
    case 'cancelEvent':
      return change.before;
    case 'addReminder':
      return only();
    case 'addNote':
      return only(change.note.childId);
    case 'addTrip':
      return only(...change.trip.travellerIds);
    case 'addDocument':
      return only(change.document.memberId);
  }
}

/** The day that the checks of a letter's date speak of. */
export function firstDayOf(change: Change): Day | undefined {
  if ('event' in change) return change.event.date;
  if (change.kind === 'cancelEvent') return change.dates[0];
  if (change.kind === 'addReminder') return change.reminder.date;
  return change.kind === 'addTrip' ? change.trip.startDate : undefined;
}
