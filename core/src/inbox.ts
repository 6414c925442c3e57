import { z } from 'zod';

import { errorCodeSchema } from './errors';
import { daySchema, idSchema, instantSchema } from './fields';
import { proposalSchema } from './proposals';
import { mentionSchema } from './remarks';

export const ITEM_KINDS = ['text', 'photo', 'pdf', 'voice'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

/** What an item turned out to be when it was read. */
export const ITEM_SUBJECTS = ['letter', 'booking', 'identityDocument'] as const;

export const newTextItemSchema = z.object({
  id: idSchema,
  text: z.string(),
  inChat: z.boolean().default(false),
});

export const inboxItemSchema = z.object({
  id: idSchema,
  kind: z.enum(ITEM_KINDS),
  subject: z.enum(ITEM_SUBJECTS),
  /** Empty until it is known, and for whoever may see only the status. */
  title: z.string(),
  status: z.enum(['new', 'processing', 'proposed', 'done', 'failed']),
  error: errorCodeSchema.nullable(),
  /** Whether it waits unread because the same letter is in the Inbox already. */
  isAlreadySent: z.boolean(),
  pendingCards: z.int(),
  /** Whether the viewer may see more than its status. An identity document also needs unlock. */
  mayOpen: z.boolean(),
  submittedBy: idSchema.nullable(),
  readingSince: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type InboxItem = z.infer<typeof inboxItemSchema>;

export const inboxPageSchema = z.object({
  items: z.array(inboxItemSchema),
  /** The `before` of the next, older page. */
  next: z.int().nullable(),
});
export type InboxPage = z.infer<typeof inboxPageSchema>;

export const itemTextSchema = z.object({
  text: z.string(),
  writtenOn: daySchema.nullable(),
  mentions: z.array(mentionSchema),
  /** The pages, counted from 1, whose words could not be made out. */
  unreadPages: z.array(z.int()),
});

const itemContentSchema = itemTextSchema.extend({
  pageCount: z.int(),
  proposals: z.array(proposalSchema),
});
export type ItemContent = z.infer<typeof itemContentSchema>;

export const itemDetailSchema = inboxItemSchema.extend({
  /** Null for whoever may see only the status, and for an identity document while locked. */
  content: itemContentSchema.nullable(),
  /** The copy that was sent first, if the viewer may see it. */
  earlier: inboxItemSchema.nullable(),
});
export type ItemDetail = z.infer<typeof itemDetailSchema>;
