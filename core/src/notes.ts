import { z } from 'zod';

import { idSchema, instantSchema } from './fields';
import { MAX_NOTE_CHARACTERS } from './limits';

export const noteFieldsSchema = z.object({
  text: z.string().trim().min(1).max(MAX_NOTE_CHARACTERS),
  /** Null for something remembered about the family as a whole. */
  childId: idSchema.nullable(),
  /** Whether the family chat may use it. */
  remembered: z.boolean(),
});
export type NoteFields = z.infer<typeof noteFieldsSchema>;

/** An edit names the version that it was made on. A new note names none. */
export const noteEditSchema = noteFieldsSchema.extend({ version: z.int().optional() });
export type NoteEdit = z.infer<typeof noteEditSchema>;

export const noteSchema = noteFieldsSchema.extend({
  id: idSchema,
  authorId: idSchema.nullable(),
  version: z.int(),
  createdAt: instantSchema,
});
export type Note = z.infer<typeof noteSchema>;
