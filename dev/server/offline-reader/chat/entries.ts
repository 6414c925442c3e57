import type { ChatEvent, ChatInput, ChatOccurrence } from '@pencilled/server/chat/chat-model';

import { concerns, type Question } from './question';
import { bestMatches } from './terms';

export interface Entry extends ChatOccurrence {
  readonly event: ChatEvent;
}

function startOf({ date, event }: Entry): string {
  return date + (event.startTime ?? '');
}

/** The occurrences of those events that concern the people asked about, in order. */
export function entriesOf(question: Question, events: readonly ChatEvent[]): Entry[] {
  return events
    .filter(
      ({ children, takenBy }) =>
        children.length === 0 || concerns(question, [...children, takenBy]),
    )
    .flatMap((event) => event.occurrences.map((occurrence) => ({ ...occurrence, event })))
    .sort((first, second) => startOf(first).localeCompare(startOf(second)));
}

export function entriesAbout(question: Question): Entry[] {
  const { subject, input } = question;
  const entries = entriesOf(question, input.events);
  const byTitle = bestMatches(subject, entries, ({ event }) => event.title);
  if (byTitle.length > 0 || subject.length < 2) return byTitle;
  return bestMatches(subject, entries, ({ event }) => `${event.title} ${event.place}`);
}

export function isToCome({ lastDate, event }: Entry, { today, time }: ChatInput): boolean {
  return lastDate + (event.endTime ?? event.startTime ?? '24:00') >= today + time;
}
