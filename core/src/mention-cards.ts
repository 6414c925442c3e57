import { z } from 'zod';

import { idSchema } from './fields';
import type { Card } from './proposals';
import { type Mention, mentionSchema } from './remarks';

/** Picks out one of a letter's mentions. Its words are the server's own, never the request's. */
export const chosenMentionSchema = z.object({
  ...mentionSchema.pick({ date: true, phraseStart: true }).shape,
  itemId: idSchema,
});
export type ChosenMention = z.infer<typeof chosenMentionSchema>;

export function isCardOfMention({ change, phraseStart }: Card, mention: Mention): boolean {
  if (change.kind !== 'addEvent') return false;
  return phraseStart === mention.phraseStart && change.event.date === mention.date;
}
