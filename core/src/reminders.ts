import { z } from 'zod';

import { daySchema, idSchema, lineSchema, timeSchema } from './fields';

/** Due at a wall-clock time in the household's zone, like an event. */
export const reminderFieldsSchema = z.object({
  text: lineSchema.min(1),
  date: daySchema,
  time: timeSchema,
});
export type ReminderFields = z.infer<typeof reminderFieldsSchema>;

export const reminderSchema = reminderFieldsSchema.extend({ id: idSchema, done: z.boolean() });
export type Reminder = z.infer<typeof reminderSchema>;
