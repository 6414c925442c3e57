import type { Change } from '@pencilled/core/proposals';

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
