import type { ReminderFields } from '@pencilled/core/reminders';

import { joinDetails } from '@/utils/names';

import { useFormatDay, useToday } from './use-days';

/** When a reminder is due: "16:15" for today, else "Sat 9 Jan · 11:00". */
export function useDueWords(): (reminder: ReminderFields) => string {
  const today = useToday();
  const formatDay = useFormatDay();

  return ({ date, time }) => {
    const isThisYear = date.slice(0, 4) === today.slice(0, 4);
    return joinDetails(date !== today && formatDay(date, isThisYear ? 'short' : 'full'), time);
  };
}
