import type { Day, Time } from '@pencilled/core/days';
import { en, type ParsedComponents, ru } from 'chrono-node';
import { format } from 'date-fns';

import { overlap, type Span } from '../text/spans';

export interface DateSettings {
  readonly today: Day;
  readonly isMonthFirst: boolean;
}

export interface FoundDate extends Span {
  readonly date: Day;
  readonly endDate: Day | null;
  readonly startTime: Time | null;
  readonly endTime: Time | null;
}

function timeOf(parts: ParsedComponents | null | undefined): Time | null {
  return parts?.isCertain('hour') ? format(parts.date(), 'HH:mm') : null;
}

export function findDates(text: string, { today, isMonthFirst }: DateSettings): FoundDate[] {
  const now = new Date(`${today}T00:00`);
  return [isMonthFirst ? en.casual : en.GB, ru.casual]
    .flatMap((chrono) => chrono.parse(text, now, { forwardDate: true }))
    .map((result) => ({
      start: result.index,
      end: result.index + result.text.length,
      date: format(result.start.date(), 'yyyy-MM-dd'),
      endDate: result.end ? format(result.end.date(), 'yyyy-MM-dd') : null,
      startTime: timeOf(result.start),
      endTime: timeOf(result.end),
    }))
    .filter((found, index, all) => all.findIndex((other) => overlap(found, other)) === index);
}
