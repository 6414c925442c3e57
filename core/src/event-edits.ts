import { z } from 'zod';

import { eventFieldsSchema } from './events';
import { daySchema, idSchema } from './fields';

export const eventDeletionSchema = z.object({
  /** Made by the phone, so that a replay is harmless. A part split off a series takes it as its id. */
  writeId: idSchema,
  /** The version that the person was looking at. */
  version: z.int32(),
  scope: z.enum(['one', 'following', 'all']),
  /** The first day of the occurrence that they had open. */
  occurrenceDate: daySchema,
});
export type EventDeletion = z.infer<typeof eventDeletionSchema>;

export const eventEditSchema = eventDeletionSchema.extend({ fields: eventFieldsSchema });
export type EventEdit = z.infer<typeof eventEditSchema>;
