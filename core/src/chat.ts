import { z } from 'zod';

import { errorCodeSchema } from './errors';
import { daySchema, idSchema, instantSchema } from './fields';
import { proposalSchema } from './proposals';

/** A record that an answer was drawn from, as it was named at the time. */
const citationSchema = z.object({
  kind: z.enum([
    'event',
    'contact',
    'member',
    'reminder',
    'privateReminder',
    'note',
    'trip',
    'document',
    'message',
  ]),
  id: idSchema,
  label: z.string(),
  /** Which occurrence of an event, or when a document expires. */
  day: daySchema.nullable(),
  /** The one member whom it is about. A remembered note is the whole family's. */
  memberId: idSchema.nullable(),
});
export type Citation = z.infer<typeof citationSchema>;

const answerSchema = z.object({ text: z.string(), citations: z.array(citationSchema) });
export type Answer = z.infer<typeof answerSchema>;

export const MESSAGE_STATUSES = ['waiting', 'answered', 'failed'] as const;

/** What a member said, together with what the assistant made of it. */
export const messageSchema = z.object({
  id: idSchema,
  authorId: idSchema.nullable(),
  text: z.string(),
  /** The letter that was sent in place of text. */
  inboxItemId: idSchema.nullable(),
  status: z.enum(MESSAGE_STATUSES),
  error: errorCodeSchema.nullable(),
  answer: answerSchema.nullable(),
  cards: z.array(proposalSchema),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;

export const newMessageSchema = z.object({ text: z.string().trim().min(1) });

export const messagePageQuery = z.object({ before: idSchema.optional() });

/** Newest first. `next` is the `before` of the page after it. */
export const messagePageSchema = z.object({
  messages: z.array(messageSchema),
  next: idSchema.nullable(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

const LETTER_CHARACTERS = 500;
const LETTER_LINES = 4;
const GREETING = /^\s*(dear\s+(parent|carer|famil)|(уважаемые|дорогие)\s+родители)/i;

/** Tells a pasted letter, which the Inbox reads, from something that a person typed. */
export function isPastedLetter(text: string): boolean {
  const lines = text.split('\n').filter((line) => line.trim());
  return text.length >= LETTER_CHARACTERS || lines.length >= LETTER_LINES || GREETING.test(text);
}
