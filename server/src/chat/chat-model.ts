import type { ContactFields } from '@pencilled/core/contacts';
import type { Day, Time } from '@pencilled/core/days';
import type { Expiry } from '@pencilled/core/documents';
import {
  type DayRange,
  dayRangeSchema,
  daySchema,
  type Language,
  timeSchema,
} from '@pencilled/core/fields';
import type { Role } from '@pencilled/core/members';
import type { Reminder } from '@pencilled/core/reminders';
import { z } from 'zod';

import { findingSchema, type KnownChild, type KnownEvent } from '../reading/letter-model';

/** What an answer names a record by. */
interface Citable {
  readonly ref: string;
}

export interface ChatMember extends Citable, KnownChild {
  readonly role: Role;
}

export interface ChatOccurrence extends Citable {
  readonly date: Day;
  readonly lastDate: Day;
  readonly weekday: string;
}

export interface ChatEvent extends KnownEvent {
  readonly endTime: Time | null;
  readonly place: string;
  readonly note: string;
  /** Empty for an event of the whole family. */
  readonly children: readonly string[];
  readonly takenBy: string | null;
  readonly occurrences: readonly ChatOccurrence[];
}

interface ChatReminder extends Citable, Omit<Reminder, 'id'> {
  readonly weekday: string;
  readonly isPrivate: boolean;
}

interface ChatNote extends Citable {
  readonly text: string;
  readonly about: string | null;
}

interface ChatTrip extends Citable {
  readonly destination: string;
  readonly startDate: Day;
  readonly endDate: Day;
  readonly travellers: readonly string[];
}

interface ChatDocument extends Citable, Pick<Expiry, 'type' | 'expiresOn'> {
  readonly owner: string | null;
}

interface EarlierMessage extends Citable {
  readonly author: string | null;
  readonly date: Day;
  readonly text: string;
  readonly answer: string | null;
}

/** All that a model sees when it answers a message. */
export interface ChatInput {
  readonly text: string;
  readonly author: string | null;
  readonly isPrivate: boolean;
  readonly language: Language;
  readonly today: Day;
  readonly time: Time;
  /** Today and the seven days after it. */
  readonly weekdays: Record<Day, string>;
  readonly isMonthFirst: boolean;
  /** The days that the text names. */
  readonly askedDays: readonly DayRange[];
  /** Whether those days hold more events than are given. */
  readonly hasMoreEvents: boolean;
  readonly members: readonly ChatMember[];
  readonly events: readonly ChatEvent[];
  readonly contacts: readonly (Citable & ContactFields)[];
  readonly reminders: readonly ChatReminder[];
  readonly notes: readonly ChatNote[];
  readonly trips: readonly ChatTrip[];
  readonly documents: readonly ChatDocument[];
  readonly history: readonly EarlierMessage[];
}

export const chatReplySchema = z.object({
  /** Only an `answer` is in the model's own words. The server words the other kinds. */
  kind: z.enum(['answer', 'noAnswer', 'nothingOn', 'proposal', 'greeting']),
  text: z.string(),
  refs: z.array(z.string()),
  /** The days on which nothing is on. */
  freeDays: dayRangeSchema.nullable(),
  findings: z.array(findingSchema),
  reminders: z.array(
    z.object({
      quote: z.string(),
      text: z.string(),
      date: daySchema.nullable(),
      time: timeSchema.nullable(),
    }),
  ),
  notes: z.array(z.object({ quote: z.string(), text: z.string() })),
});
export type ChatReply = z.infer<typeof chatReplySchema>;

/** A reply that says and proposes nothing, overlaid with what is known. */
export function replyWith(known: Pick<ChatReply, 'kind'> & Partial<ChatReply>): ChatReply {
  return { text: '', refs: [], freeDays: null, findings: [], reminders: [], notes: [], ...known };
}

export interface ChatModel {
  replyInChat(input: ChatInput, signal: AbortSignal): Promise<ChatReply>;
}
