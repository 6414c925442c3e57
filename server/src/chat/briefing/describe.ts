import type { Citation } from '@pencilled/core/chat';
import { formatDay } from '@pencilled/core/day-words';
import { type Day, wallClockAt } from '@pencilled/core/days';
import type { CalendarEvent } from '@pencilled/core/events';
import type { Language } from '@pencilled/core/fields';
import type { Member } from '@pencilled/core/members';
import type { Occurrence } from '@pencilled/core/occurrences';

import type { ChatEvent, ChatInput } from '../chat-model';
import type { Earlier } from './history';
import type { Records } from './records';
import { mostRelevant, type Topic } from './relevance';

const MAX_LABEL_CHARACTERS = 40;
const MAX_BACKGROUND_CHARACTERS = 600;

/** Gives each record the ref that a model cites it by, and keeps what each ref stands for. */
interface Register {
  readonly citations: Map<string, Citation>;
  refOf(citation: Pick<Citation, 'kind' | 'id' | 'label'> & Partial<Citation>): string;
  nameOf(memberId: string | null): string | null;
  weekdayOf(day: Day): string;
}

function shorten(text: string, length: number): string {
  const characters = [...text];
  return characters.length > length ? `${characters.slice(0, length).join('').trim()}…` : text;
}

export function createRegister(members: readonly Member[], language: Language): Register {
  const citations = new Map<string, Citation>();
  return {
    citations,
    refOf(citation) {
      const ref = `${citation.kind}-${citations.size + 1}`;
      const label = shorten(citation.label, MAX_LABEL_CHARACTERS);
      citations.set(ref, { day: null, memberId: null, ...citation, label });
      return ref;
    },
    nameOf: (memberId) => members.find(({ id }) => id === memberId)?.displayName ?? null,
    weekdayOf: (day) => formatDay(day, 'weekday', language),
  };
}

function describeEvent(
  { refOf, nameOf, weekdayOf }: Register,
  event: CalendarEvent,
  occurrences: readonly Occurrence[],
): ChatEvent {
  const { id, title, date, endDate, startTime, endTime, place, rrule, childIds } = event;
  const memberId = childIds.length === 1 ? childIds[0] : null;
  const lastDates = new Map(occurrences.map((each) => [each.date, each.lastDate]));
  return {
    id,
    title,
    date,
    endDate,
    startTime,
    endTime,
    place,
    rrule,
    note: shorten(event.note, MAX_BACKGROUND_CHARACTERS),
    children: childIds.flatMap((childId) => nameOf(childId) ?? []),
    takenBy: nameOf(event.takerId),
    occurrences: [...lastDates].sort().map(([day, lastDate]) => ({
      ref: refOf({ kind: 'event', id, label: title, day, memberId }),
      date: day,
      lastDate,
      weekday: weekdayOf(day),
    })),
  };
}

export function describeEvents(register: Register, occurrences: Occurrence[]): ChatEvent[] {
  return [...new Set(occurrences.map(({ event }) => event))].map((event) => {
    const own = occurrences.filter((occurrence) => occurrence.event === event);
    return describeEvent(register, event, own);
  });
}

/** Each field is named, so that one added to a record does not reach a model unnoticed. */
export function describeRecords(
  { refOf, nameOf, weekdayOf }: Register,
  records: Records,
  topic: Topic,
): Pick<ChatInput, 'members' | 'contacts' | 'reminders' | 'notes' | 'trips' | 'documents'> {
  const { privateReminders, sharedReminders } = records;
  const contacts = mostRelevant(topic, records.contacts, (it) => `${it.name} ${it.relation}`);
  const reminders = mostRelevant(topic, [...privateReminders, ...sharedReminders], (it) => it.text);
  const notes = mostRelevant(topic, records.notes, (it) => `${nameOf(it.childId)} ${it.text}`);
  const trips = mostRelevant(topic, records.trips, (it) => it.destination);
  const documents = mostRelevant(topic, records.documents, (it) => nameOf(it.memberId) ?? '');

  return {
    members: records.members.map(({ id, displayName, otherNames, classes, role }) => {
      const ref = refOf({ kind: 'member', id, label: displayName, memberId: id });
      return { ref, displayName, otherNames, classes, role };
    }),
    contacts: contacts.map(({ id, name, phone, relation }) => {
      const ref = refOf({ kind: 'contact', id, label: name });
      return { ref, name, phone, relation };
    }),
    reminders: reminders.map(({ id, text, date, time, done }) => {
      const isPrivate = privateReminders.some((reminder) => reminder.id === id);
      const ref = refOf({ kind: isPrivate ? 'privateReminder' : 'reminder', id, label: text });
      return { ref, text, date, weekday: weekdayOf(date), time, done, isPrivate };
    }),
    notes: notes.map(({ id, text, childId, remembered }) => {
      const ref = refOf({ kind: 'note', id, label: text, memberId: remembered ? null : childId });
      return { ref, text, about: nameOf(childId) };
    }),
    trips: trips.map(({ id, destination, startDate, endDate, travellerIds }) => {
      const ref = refOf({ kind: 'trip', id, label: destination });
      const travellers = travellerIds.flatMap((travellerId) => nameOf(travellerId) ?? []);
      return { ref, destination, startDate, endDate, travellers };
    }),
    documents: documents.map(({ id, type, memberId, expiresOn }) => {
      const owner = nameOf(memberId);
      const ref = refOf({ kind: 'document', id, label: owner ?? '', day: expiresOn, memberId });
      return { ref, type, owner, expiresOn };
    }),
  };
}

export function describeHistory(
  { refOf, nameOf }: Register,
  history: readonly Earlier[],
  timeZone: string,
): ChatInput['history'] {
  return history.map(({ id, authorId, createdAt, text, answer }) => ({
    ref: refOf({ kind: 'message', id, label: '' }),
    author: nameOf(authorId),
    date: wallClockAt(createdAt, timeZone).day,
    text: shorten(text, MAX_BACKGROUND_CHARACTERS),
    answer: answer && shorten(answer.text, MAX_BACKGROUND_CHARACTERS),
  }));
}
