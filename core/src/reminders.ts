import { z } from 'zod';

import { addDays, type WallClock } from './days';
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

export const remindersSchema = z.array(reminderSchema);

export const reminderContentSchema = reminderSchema.omit({ id: true });
export type ReminderContent = z.infer<typeof reminderContentSchema>;

export const reminderDeletionSchema = z.object({ before: reminderContentSchema.optional() });
export const reminderEditSchema = reminderContentSchema.extend(reminderDeletionSchema.shape);

type Due = Pick<ReminderFields, 'date' | 'time'>;

const MORNING = '09:00';
const END_OF_DAY = '23:59';

function nextFullHour(now: WallClock): string {
  const hour = Number(now.time.slice(0, 2)) + 1;
  return hour < 24 ? `${String(hour).padStart(2, '0')}:00` : END_OF_DAY;
}

/** Fills in whichever of a reminder's day and time nobody gave, so that it is still to come. */
export function dueFrom({ date, time }: Partial<Due>, now: WallClock): Due {
  if (time) return { date: date ?? (time > now.time ? now.day : addDays(now.day, 1)), time };
  if (date && date !== now.day) return { date, time: MORNING };
  return { date: now.day, time: nextFullHour(now) };
}
